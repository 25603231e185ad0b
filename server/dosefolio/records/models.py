from datetime import date
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dosefolio.sync.models import SyncedRowModel, create_parent_key, create_version_index


class RecordModel(SyncedRowModel):
    __tablename__ = "records"
    __table_args__ = (create_version_index(),)

    title: Mapped[str]
    type: Mapped[str]
    record_date: Mapped[date]
    doctor_name: Mapped[str | None]
    facility: Mapped[str | None]
    notes: Mapped[str | None]
    source: Mapped[str]
    created_at: Mapped[int]
    updated_at: Mapped[int]


class RecordPageModel(SyncedRowModel):
    __tablename__ = "record_pages"
    __table_args__ = (create_version_index(), *create_parent_key("record_id", "records"))

    record_id: Mapped[UUID]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    order: Mapped[int]
    storage_key: Mapped[UUID | None] = mapped_column(unique=True)
    # A patient's copy of a page has its own `storage_key` and shares the file.
    file_id: Mapped[UUID | None] = mapped_column(index=True)


class LabReadingModel(SyncedRowModel):
    __tablename__ = "lab_readings"
    __table_args__ = (create_version_index(), *create_parent_key("record_id", "records"))

    record_id: Mapped[UUID]
    label: Mapped[str]
    value: Mapped[float]
    unit: Mapped[str]
    taken_on: Mapped[date]
    created_at: Mapped[int]
