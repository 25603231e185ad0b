"""Rows that describe a member's medicines, schedules, dose answers and stock."""

from datetime import date
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import MISSING, Field, model_validator

from dosefolio.schemas import (
    ApiModel,
    EpochMilliseconds,
    LocalDateTime,
    PositiveQuantity,
    Quantity,
    TextSanitizer,
    TimeOfDay,
)


class MedicineForm(StrEnum):
    TABLET = "tablet"
    CAPSULE = "capsule"
    SYRUP = "syrup"
    DROPS = "drops"
    INJECTION = "injection"
    INHALER = "inhaler"
    OTHER = "other"


class MedicineColor(StrEnum):
    ROSE = "rose"
    AMBER = "amber"
    MINT = "mint"
    SKY = "sky"
    VIOLET = "violet"
    PEACH = "peach"


class MealRelation(StrEnum):
    BEFORE = "before"
    AFTER = "after"
    WITH = "with"
    ANY = "any"


class DoseUnit(StrEnum):
    TABLET = "tablet"
    CAPSULE = "capsule"
    ML = "ml"
    MG = "mg"
    DROP = "drop"
    UNIT = "unit"
    INJECTION = "injection"
    PUFF = "puff"
    SPRAY = "spray"
    PATCH = "patch"
    SACHET = "sachet"
    SUPPOSITORY = "suppository"
    APPLICATION = "application"
    DOSE = "dose"


class ScheduleMode(StrEnum):
    SCHEDULED = "scheduled"
    AS_NEEDED = "as_needed"
    PAUSED = "paused"
    STOPPED = "stopped"


MedicineName = Annotated[str, Field(min_length=1, max_length=80), TextSanitizer]
Instructions = Annotated[str, Field(max_length=200), TextSanitizer]
Strength = Annotated[str, Field(max_length=40), TextSanitizer]
DayCount = Annotated[int, Field(ge=1, le=366)]
IsoWeekday = Annotated[int, Field(ge=1, le=7, description="1 is Monday and 7 is Sunday.")]


class Medicine(ApiModel):
    id: UUID
    name: MedicineName
    record_id: UUID | None
    meal_relation: MealRelation
    instructions: Instructions | None
    color: MedicineColor
    is_stock_tracked: bool
    refill_threshold: Quantity
    created_at: EpochMilliseconds


class MedicineFields(ApiModel):
    """The changed fields of a medicine."""

    name: MedicineName | MISSING = MISSING
    record_id: UUID | MISSING | None = MISSING
    meal_relation: MealRelation | MISSING = MISSING
    instructions: Instructions | MISSING | None = MISSING
    color: MedicineColor | MISSING = MISSING
    is_stock_tracked: bool | MISSING = MISSING
    refill_threshold: Quantity | MISSING = MISSING


class DailyRecurrence(ApiModel):
    pattern: Literal["daily"]


class WeekdaysRecurrence(ApiModel):
    pattern: Literal["weekdays"]
    weekdays: list[IsoWeekday] = Field(min_length=1, max_length=7)


class IntervalRecurrence(ApiModel):
    """Counts calendar days from the `startDate` of the schedule version."""

    pattern: Literal["every_n_days"]
    interval_days: DayCount


class MonthlyRecurrence(ApiModel):
    """Falls on the last day of a month that lacks `dayOfMonth`."""

    pattern: Literal["monthly"]
    day_of_month: int = Field(ge=1, le=31)


class CyclicRecurrence(ApiModel):
    """The first cycle begins on the `startDate` of the schedule version."""

    pattern: Literal["cyclic"]
    days_on: DayCount
    days_off: DayCount


class Schedule(ApiModel):
    """One amount at one time of day. `startDate` and `endDate` bound a taper step."""

    dose_time_id: UUID = Field(
        description="Identifies one of the medicine's daily times across edits and taper steps."
    )
    time_of_day: TimeOfDay
    dose_qty: PositiveQuantity
    recurrence: (
        DailyRecurrence
        | WeekdaysRecurrence
        | IntervalRecurrence
        | MonthlyRecurrence
        | CyclicRecurrence
    ) = Field(discriminator="pattern")
    start_date: date | None
    end_date: date | None


class ScheduleVersion(ApiModel):
    """Everything that decides a medicine's doses from `effectiveFrom` on. Immutable."""

    id: UUID
    medicine_id: UUID
    sequence_number: int = Field(ge=1, le=1_000_000)
    replaced_version_ids: list[UUID] = Field(max_length=100)
    effective_from: LocalDateTime
    mode: ScheduleMode
    strength: Strength | None
    form: MedicineForm
    dose_unit: DoseUnit
    start_date: date
    end_date: date | None
    max_dose_count: Annotated[int, Field(ge=1, le=1000)] | None
    course_started_at: LocalDateTime | None = Field(
        description="Local time from which `maxDoseCount` counts doses."
    )
    as_needed_dose_qty: PositiveQuantity | None = Field(
        description="Usual amount of an as-needed medicine, which has no `schedules`."
    )
    schedules: list[Schedule] = Field(max_length=500)
    created_at: EpochMilliseconds
    created_by_user_id: UUID

    @model_validator(mode="after")
    def validate_scheduled_mode(self) -> Self:
        if self.mode is ScheduleMode.SCHEDULED:
            if not self.schedules:
                raise ValueError("schedules is empty although mode is scheduled")
            if self.end_date is not None and self.end_date < self.start_date:
                raise ValueError("endDate is before startDate")
        return self


class DoseEvent(ApiModel):
    """One answer to a dose, with a snapshot of the dose. Immutable."""

    id: UUID
    dose_id: UUID
    medicine_id: UUID
    dose_time_id: UUID | None = Field(description="Null for an as-needed dose.")
    status: Literal["taken", "skipped"]
    local_date: date
    time_of_day: TimeOfDay
    scheduled_at: EpochMilliseconds
    dose_qty: PositiveQuantity
    dose_unit: DoseUnit
    strength: Strength | None
    form: MedicineForm
    taken_at: EpochMilliseconds | None
    acted_at: EpochMilliseconds
    acted_by_user_id: UUID


class StockEntry(ApiModel):
    """A refill or a count. Immutable. Deductions are derived from dose events."""

    id: UUID
    medicine_id: UUID
    reason: Literal["refill", "correction"]
    quantity: Quantity = Field(
        description="The added quantity of a refill, or the counted quantity of a correction."
    )
    at: EpochMilliseconds
    created_at: EpochMilliseconds
