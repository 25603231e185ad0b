from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKeyConstraint, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dosefolio.records.models import RecordModel
from dosefolio.sync.models import SyncedRowModel, create_parent_key, create_version_index


class MedicineModel(SyncedRowModel):
    __tablename__ = "medicines"
    __table_args__ = (
        create_version_index(),
        ForeignKeyConstraint(["member_id", "record_id"], [RecordModel.member_id, RecordModel.id]),
    )

    name: Mapped[str]
    record_id: Mapped[UUID | None]
    meal_relation: Mapped[str]
    instructions: Mapped[str | None]
    color: Mapped[str]
    is_stock_tracked: Mapped[bool]
    refill_threshold: Mapped[Decimal]
    created_at: Mapped[int]


class ScheduleVersionModel(SyncedRowModel):
    __tablename__ = "schedule_versions"
    __table_args__ = (create_version_index(), *create_parent_key("medicine_id", "medicines"))

    medicine_id: Mapped[UUID]
    sequence_number: Mapped[int]
    replaced_version_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    effective_from: Mapped[str]
    mode: Mapped[str]
    strength: Mapped[str | None]
    form: Mapped[str]
    dose_unit: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    max_dose_count: Mapped[int | None]
    course_started_at: Mapped[str | None]
    as_needed_dose_qty: Mapped[Decimal | None]
    schedules: Mapped[list[object]] = mapped_column(JSONB)
    created_at: Mapped[int]
    created_by_user_id: Mapped[UUID]


class DoseEventModel(SyncedRowModel):
    __tablename__ = "dose_events"
    __table_args__ = (create_version_index(), *create_parent_key("medicine_id", "medicines"))

    dose_id: Mapped[UUID]
    medicine_id: Mapped[UUID]
    dose_time_id: Mapped[UUID | None]
    status: Mapped[str]
    local_date: Mapped[date]
    time_of_day: Mapped[str]
    scheduled_at: Mapped[int]
    dose_qty: Mapped[Decimal]
    dose_unit: Mapped[str]
    strength: Mapped[str | None]
    form: Mapped[str]
    taken_at: Mapped[int | None]
    acted_at: Mapped[int]
    acted_by_user_id: Mapped[UUID]


class StockEntryModel(SyncedRowModel):
    __tablename__ = "stock_entries"
    __table_args__ = (create_version_index(), *create_parent_key("medicine_id", "medicines"))

    medicine_id: Mapped[UUID]
    reason: Mapped[str]
    quantity: Mapped[Decimal]
    at: Mapped[int]
    created_at: Mapped[int]
