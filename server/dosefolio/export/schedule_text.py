"""Describes a schedule version in words, as it was entered."""

from dosefolio.export.csv_format import format_quantity
from dosefolio.medicines.models import ScheduleVersionModel
from dosefolio.medicines.schemas import Schedule, ScheduleMode

WEEKDAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")


def describe_schedules(version: ScheduleVersionModel) -> str:
    if version.mode == ScheduleMode.AS_NEEDED and version.as_needed_dose_qty is not None:
        return f"{format_quantity(version.as_needed_dose_qty)} as needed"
    if version.mode != ScheduleMode.SCHEDULED:
        return ""
    return " | ".join(
        _describe_schedule(Schedule.model_validate(schedule)) for schedule in version.schedules
    )


def _describe_schedule(schedule: Schedule) -> str:
    parts = [
        f"{format_quantity(schedule.dose_qty)} at {schedule.time_of_day}",
        _describe_recurrence(schedule),
    ]
    if schedule.start_date is not None:
        parts.append(f"from {schedule.start_date}")
    if schedule.end_date is not None:
        parts.append(f"until {schedule.end_date}")
    return " ".join(parts)


def _describe_recurrence(schedule: Schedule) -> str:
    recurrence = schedule.recurrence
    match recurrence.pattern:
        case "daily":
            return "every day"
        case "weekdays":
            return "on " + ", ".join(WEEKDAY_NAMES[day - 1] for day in sorted(recurrence.weekdays))
        case "every_n_days":
            return f"every {recurrence.interval_days} days"
        case "monthly":
            return f"on day {recurrence.day_of_month} of each month"
        case "cyclic":
            return f"for {recurrence.days_on} days, then {recurrence.days_off} days off"
