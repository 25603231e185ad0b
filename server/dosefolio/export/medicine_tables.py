from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from dosefolio.export.csv_format import render_csv
from dosefolio.export.schedule_text import describe_schedules
from dosefolio.medicines.models import (
    DoseEventModel,
    MedicineModel,
    ScheduleVersionModel,
    StockEntryModel,
)
from dosefolio.members.models import MemberModel
from dosefolio.time_zones import convert_to_local_time

MEDICINE_HEADER = (
    "Medicine",
    "Strength",
    "Form",
    "Status",
    "Applies from",
    "Schedule",
    "Unit",
    "Start date",
    "End date",
    "Doses in course",
    "Meals",
    "Instructions",
)
DOSE_HEADER = ("Date", "Time", "Medicine", "Strength", "Amount", "Unit", "Status", "Taken at")
STOCK_HEADER = ("Date and time", "Medicine", "Added", "Counted")


def render_medicine_tables(session: Session, member: MemberModel) -> dict[str, bytes]:
    """Return CSV content by file name."""
    versions = session.execute(
        select(MedicineModel, ScheduleVersionModel)
        .join_from(MedicineModel, ScheduleVersionModel)
        .where(MedicineModel.member_id == member.id)
        .order_by(
            MedicineModel.name,
            MedicineModel.id,
            ScheduleVersionModel.sequence_number,
            ScheduleVersionModel.created_at,
            ScheduleVersionModel.id,
        )
    )
    history = [
        (medicine.id, _build_medicine_row(medicine, version)) for medicine, version in versions
    ]
    latest_rows_by_medicine_id = dict(history)
    return {
        "medicines.csv": render_csv(MEDICINE_HEADER, latest_rows_by_medicine_id.values()),
        "medicine-history.csv": render_csv(MEDICINE_HEADER, (row for _, row in history)),
        "doses.csv": render_csv(DOSE_HEADER, _list_dose_rows(session, member)),
        "stock.csv": render_csv(STOCK_HEADER, _list_stock_rows(session, member)),
    }


def _build_medicine_row(medicine: MedicineModel, version: ScheduleVersionModel) -> list[object]:
    return [
        medicine.name,
        version.strength,
        version.form,
        version.mode.replace("_", " "),
        version.effective_from.replace("T", " "),
        describe_schedules(version),
        version.dose_unit,
        version.start_date,
        version.end_date,
        version.max_dose_count,
        medicine.meal_relation,
        medicine.instructions,
    ]


def _list_dose_rows(session: Session, member: MemberModel) -> list[list[object]]:
    # Two phones can answer the same dose. It is listed once, with its earliest taken answer.
    deciding_answer_ids = (
        select(DoseEventModel.id)
        .where(DoseEventModel.member_id == member.id)
        .ext(distinct_on(DoseEventModel.dose_id))
        .order_by(
            DoseEventModel.dose_id,
            DoseEventModel.status != "taken",
            DoseEventModel.taken_at,
            DoseEventModel.acted_at,
        )
    )
    doses = session.execute(
        select(
            DoseEventModel.local_date,
            DoseEventModel.time_of_day,
            MedicineModel.name,
            DoseEventModel.strength,
            DoseEventModel.dose_qty,
            DoseEventModel.dose_unit,
            DoseEventModel.status,
            DoseEventModel.taken_at,
        )
        .join_from(DoseEventModel, MedicineModel)
        .where(DoseEventModel.member_id == member.id, DoseEventModel.id.in_(deciding_answer_ids))
        .order_by(DoseEventModel.local_date, DoseEventModel.time_of_day, MedicineModel.name)
    )
    return [[*cells, _format_instant(taken_at, member)] for *cells, taken_at in doses]


def _list_stock_rows(session: Session, member: MemberModel) -> list[list[object]]:
    entries = session.execute(
        select(StockEntryModel, MedicineModel.name)
        .join_from(StockEntryModel, MedicineModel)
        .where(StockEntryModel.member_id == member.id)
        .order_by(StockEntryModel.at)
    )
    return [
        [
            _format_instant(entry.at, member),
            medicine_name,
            entry.quantity if entry.reason == "refill" else None,
            entry.quantity if entry.reason == "correction" else None,
        ]
        for entry, medicine_name in entries
    ]


def _format_instant(epoch_milliseconds: int | None, member: MemberModel) -> str | None:
    if epoch_milliseconds is None:
        return None
    instant = convert_to_local_time(epoch_milliseconds, member.time_zone)
    return instant.isoformat(sep=" ", timespec="minutes")
