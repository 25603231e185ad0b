import mimetypes
import re
from collections.abc import Iterable, Sequence
from datetime import UTC, datetime
from itertools import groupby
from stat import S_IFREG
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session
from stream_zip import ZIP_AUTO, MemberFile, stream_zip

from dosefolio.export.csv_format import render_csv
from dosefolio.export.medicine_tables import render_medicine_tables
from dosefolio.members.models import MemberModel
from dosefolio.pages.storage import PageStorage
from dosefolio.records.models import LabReadingModel, RecordModel, RecordPageModel

PROFILE_HEADER = ("Name", "Birth year", "Time zone", "Allergies", "Conditions", "Emergency contact")
READING_HEADER = ("Date", "Reading", "Value", "Unit", "Record")
RECORD_HEADER = (
    "Date",
    "Title",
    "Type",
    "Doctor",
    "Facility",
    "Notes",
    "Folder",
    "Pages not backed up yet",
)
# 50 characters of 4 bytes and the prefix fit a file name of 255 bytes.
MAX_DIRECTORY_TITLE_LENGTH = 50
UNSAFE_PATH_CHARACTERS = re.compile(r'[\x00-\x20\x7f/\\:*?"<>|.]+')


def stream_archive(session: Session, storage: PageStorage, member: MemberModel) -> Iterable[bytes]:
    """Query all rows now and read page files lazily, so that the stream needs no connection."""
    tables = {
        "profile.csv": _render_profile(member),
        **render_medicine_tables(session, member),
        "readings.csv": _render_readings(session, member),
    }
    entries = [_create_entry(name, len(content), [content]) for name, content in tables.items()]
    return stream_zip(entries + _create_record_entries(session, storage, member))


def _create_entry(path: str, size_bytes: int, chunks: Iterable[bytes]) -> MemberFile:
    # Level 0 skips compression: pages are most of the archive and are already compressed.
    return path, datetime.now(UTC), S_IFREG | 0o600, ZIP_AUTO(size_bytes, level=0), chunks


def _render_profile(member: MemberModel) -> bytes:
    row = (
        member.name,
        member.birth_year,
        member.time_zone,
        member.allergies,
        member.conditions,
        member.emergency_contact,
    )
    return render_csv(PROFILE_HEADER, [row])


def _render_readings(session: Session, member: MemberModel) -> bytes:
    readings = session.execute(
        select(
            LabReadingModel.taken_on,
            LabReadingModel.label,
            LabReadingModel.value,
            LabReadingModel.unit,
            RecordModel.title,
        )
        .join_from(LabReadingModel, RecordModel)
        .where(LabReadingModel.member_id == member.id)
        .order_by(LabReadingModel.taken_on, LabReadingModel.created_at)
    )
    return render_csv(READING_HEADER, readings)


def _create_record_entries(
    session: Session, storage: PageStorage, member: MemberModel
) -> list[MemberFile]:
    records = session.scalars(
        select(RecordModel)
        .filter_by(member_id=member.id)
        .order_by(RecordModel.record_date, RecordModel.created_at)
    ).all()
    pages_by_record_id = _group_pages(session, member)
    rows = []
    page_entries = []
    for record_number, record in enumerate(records, start=1):
        directory = _build_directory_path(record_number, record)
        pages = pages_by_record_id.get(record.id, [])
        entries = _create_page_entries(storage, directory, pages)
        page_entries += entries
        rows.append(
            (
                record.record_date,
                record.title,
                record.type.replace("_", " "),
                record.doctor_name,
                record.facility,
                record.notes,
                directory if entries else None,
                len(pages) - len(entries),
            )
        )
    content = render_csv(RECORD_HEADER, rows)
    return [_create_entry("records.csv", len(content), [content]), *page_entries]


def _group_pages(session: Session, member: MemberModel) -> dict[UUID, list[RecordPageModel]]:
    pages = session.scalars(
        select(RecordPageModel)
        .filter_by(member_id=member.id)
        .order_by(RecordPageModel.record_id, RecordPageModel.order, RecordPageModel.id)
    )
    groups = groupby(pages, key=lambda page: page.record_id)
    return {record_id: list(group) for record_id, group in groups}


def _build_directory_path(record_number: int, record: RecordModel) -> str:
    title = UNSAFE_PATH_CHARACTERS.sub(" ", record.title).strip()[:MAX_DIRECTORY_TITLE_LENGTH]
    return f"records/{record_number:03} {record.record_date} {title}".rstrip()


def _create_page_entries(
    storage: PageStorage, directory: str, pages: Sequence[RecordPageModel]
) -> list[MemberFile]:
    return [
        _create_entry(
            f"{directory}/page-{page_number:02}{mimetypes.guess_extension(page.mime_type)}",
            page.size_bytes,
            storage.read_file(page.file_id),
        )
        for page_number, page in enumerate(pages, start=1)
        if page.file_id is not None
    ]
