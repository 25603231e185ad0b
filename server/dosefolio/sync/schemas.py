from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator
from pydantic.json_schema import SkipJsonSchema
from typing_extensions import TypeAliasType

from dosefolio.medicines.schemas import (
    DoseEvent,
    Medicine,
    MedicineFields,
    ScheduleVersion,
    StockEntry,
)
from dosefolio.members.schemas import Member, MemberFields
from dosefolio.records.schemas import (
    LabReading,
    LabReadingFields,
    MedicalRecord,
    MedicalRecordFields,
    RecordPage,
    RecordPageFields,
)
from dosefolio.schemas import ApiModel

MAX_MUTATIONS_PER_PUSH = 100

EntityType = TypeAliasType(
    "EntityType",
    Literal[
        "medicines",
        "scheduleVersions",
        "doseEvents",
        "stockEntries",
        "records",
        "recordPages",
        "labReadings",
    ],
)


class CreateMedicine(ApiModel):
    operation: Literal["create"]
    entity_type: Literal["medicines"]
    row: Medicine


class CreateScheduleVersion(ApiModel):
    operation: Literal["create"]
    entity_type: Literal["scheduleVersions"]
    row: ScheduleVersion


class CreateDoseEvent(ApiModel):
    operation: Literal["create"]
    entity_type: Literal["doseEvents"]
    row: DoseEvent


class CreateStockEntry(ApiModel):
    operation: Literal["create"]
    entity_type: Literal["stockEntries"]
    row: StockEntry


class CreateRecord(ApiModel):
    operation: Literal["create"]
    entity_type: Literal["records"]
    row: MedicalRecord


class CreateRecordPage(ApiModel):
    operation: Literal["create"]
    entity_type: Literal["recordPages"]
    row: RecordPage


class CreateLabReading(ApiModel):
    operation: Literal["create"]
    entity_type: Literal["labReadings"]
    row: LabReading


class UpdateMedicine(ApiModel):
    operation: Literal["update"]
    entity_type: Literal["medicines"]
    id: UUID
    fields: MedicineFields


class UpdateRecord(ApiModel):
    operation: Literal["update"]
    entity_type: Literal["records"]
    id: UUID
    fields: MedicalRecordFields


class UpdateRecordPage(ApiModel):
    operation: Literal["update"]
    entity_type: Literal["recordPages"]
    id: UUID
    fields: RecordPageFields


class UpdateLabReading(ApiModel):
    operation: Literal["update"]
    entity_type: Literal["labReadings"]
    id: UUID
    fields: LabReadingFields


class UpdateMember(ApiModel):
    operation: Literal["update"]
    entity_type: Literal["member"]
    fields: MemberFields


class DeleteRow(ApiModel):
    operation: Literal["delete"]
    entity_type: EntityType
    id: UUID


CreateRow = (
    CreateDoseEvent
    | CreateMedicine
    | CreateScheduleVersion
    | CreateStockEntry
    | CreateRecord
    | CreateRecordPage
    | CreateLabReading
)
UpdateRow = UpdateMedicine | UpdateRecord | UpdateRecordPage | UpdateLabReading
Mutation = TypeAliasType(
    "Mutation",
    Annotated[CreateRow | UpdateRow | UpdateMember | DeleteRow, Field(union_mode="left_to_right")],
)


def replace_invalid_with_none(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


class MutationBatch(ApiModel):
    # An invalid mutation becomes None and is rejected alone, so it cannot block a phone's queue.
    mutations: list[
        Annotated[Mutation | SkipJsonSchema[None], WrapValidator(replace_invalid_with_none)]
    ] = Field(max_length=MAX_MUTATIONS_PER_PUSH)


class RejectionReason(StrEnum):
    INVALID = "invalid"
    OWNER_ONLY = "owner_only"
    NOT_FOUND = "not_found"
    LIMIT_EXCEEDED = "limit_exceeded"


class MutationResult(ApiModel):
    status: Literal["applied", "rejected"]
    reason: RejectionReason | None = Field(
        description="`not_found` means that the row or its parent never reached the server."
    )


class PushResult(ApiModel):
    results: list[MutationResult] = Field(description="One per mutation, in the same order.")
    version: int = Field(description="The member's version after the push. Not a pull cursor.")


class RowsByEntityType(ApiModel):
    medicines: list[Medicine]
    schedule_versions: list[ScheduleVersion]
    dose_events: list[DoseEvent]
    stock_entries: list[StockEntry]
    records: list[MedicalRecord]
    record_pages: list[RecordPage]
    lab_readings: list[LabReading]


class Deletion(ApiModel):
    """The deletion of a medicine or a record also stands for its child rows."""

    entity_type: EntityType
    id: UUID


class ChangesPage(ApiModel):
    """Changes in version order. A child row can arrive on an earlier page than its parent."""

    member: Member
    rows: RowsByEntityType
    deletions: list[Deletion]
    version: int = Field(description="The `since` of the next call.")
    has_more: bool
