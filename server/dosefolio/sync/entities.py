"""The tables that phones sync."""

from dataclasses import dataclass

from sqlalchemy import Table

from dosefolio.medicines.models import (
    DoseEventModel,
    MedicineModel,
    ScheduleVersionModel,
    StockEntryModel,
)
from dosefolio.medicines.schemas import DoseEvent, Medicine, ScheduleVersion, StockEntry
from dosefolio.records.models import LabReadingModel, RecordModel, RecordPageModel
from dosefolio.records.schemas import LabReading, MedicalRecord, RecordPage
from dosefolio.schemas import ApiModel
from dosefolio.sync.models import SyncedRowModel
from dosefolio.sync.schemas import EntityType


@dataclass(frozen=True)
class Parent:
    entity_type: EntityType
    column_name: str


@dataclass(frozen=True)
class Entity:
    model: type[SyncedRowModel]
    schema: type[ApiModel]
    parent: Parent | None = None

    @property
    def table(self) -> Table:
        return self.model.metadata.tables[self.model.__tablename__]


MEDICINE_PARENT = Parent("medicines", "medicine_id")
RECORD_PARENT = Parent("records", "record_id")

# In foreign key order: a table follows those that it references.
ENTITIES: dict[EntityType, Entity] = {
    "records": Entity(RecordModel, MedicalRecord),
    "recordPages": Entity(RecordPageModel, RecordPage, RECORD_PARENT),
    "labReadings": Entity(LabReadingModel, LabReading, RECORD_PARENT),
    "medicines": Entity(MedicineModel, Medicine),
    "scheduleVersions": Entity(ScheduleVersionModel, ScheduleVersion, MEDICINE_PARENT),
    "doseEvents": Entity(DoseEventModel, DoseEvent, MEDICINE_PARENT),
    "stockEntries": Entity(StockEntryModel, StockEntry, MEDICINE_PARENT),
}
