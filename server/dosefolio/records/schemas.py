"""Rows that describe a member's medical records."""

from datetime import date
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, Field

from dosefolio.schemas import ApiModel, EpochMilliseconds, TextSanitizer

MAX_PAGE_BYTES = 20 * 1024 * 1024


class RecordType(StrEnum):
    PRESCRIPTION = "prescription"
    LAB_REPORT = "lab_report"
    DISCHARGE = "discharge"
    BILL = "bill"
    OTHER = "other"


class PageMimeType(StrEnum):
    JPEG = "image/jpeg"
    PNG = "image/png"
    PDF = "application/pdf"


RecordTitle = Annotated[str, Field(min_length=1, max_length=80), TextSanitizer]
ProviderName = Annotated[str, Field(max_length=80), TextSanitizer]
RecordNotes = Annotated[str, Field(max_length=1000), TextSanitizer]
PageOrder = Annotated[int, Field(ge=0, le=10_000)]
ReadingLabel = Annotated[str, Field(min_length=1, max_length=60), TextSanitizer]
ReadingValue = Annotated[float, Field(gt=-1e12, lt=1e12)]
ReadingUnit = Annotated[str, Field(max_length=30), TextSanitizer]


class MedicalRecord(ApiModel):
    id: UUID
    title: RecordTitle
    type: RecordType
    record_date: date
    doctor_name: ProviderName | None
    facility: ProviderName | None
    notes: RecordNotes | None
    source: Literal["manual", "scan"]
    created_at: EpochMilliseconds
    updated_at: EpochMilliseconds


class RecordPage(ApiModel):
    id: UUID
    record_id: UUID
    mime_type: PageMimeType
    size_bytes: int = Field(ge=1, le=MAX_PAGE_BYTES)
    order: PageOrder
    storage_key: UUID | None = Field(
        description="Set by the server once the file is uploaded. Ignored in a mutation."
    )


class LabReading(ApiModel):
    id: UUID
    record_id: UUID
    label: ReadingLabel
    value: ReadingValue
    unit: ReadingUnit
    taken_on: date
    created_at: EpochMilliseconds


class MedicalRecordFields(ApiModel):
    """The changed fields of a record."""

    title: RecordTitle | MISSING = MISSING
    type: RecordType | MISSING = MISSING
    record_date: date | MISSING = MISSING
    doctor_name: ProviderName | MISSING | None = MISSING
    facility: ProviderName | MISSING | None = MISSING
    notes: RecordNotes | MISSING | None = MISSING
    updated_at: EpochMilliseconds | MISSING = MISSING


class RecordPageFields(ApiModel):
    """The changed fields of a page."""

    order: PageOrder | MISSING = MISSING


class LabReadingFields(ApiModel):
    """The changed fields of a reading."""

    label: ReadingLabel | MISSING = MISSING
    value: ReadingValue | MISSING = MISSING
    unit: ReadingUnit | MISSING = MISSING
    taken_on: date | MISSING = MISSING
