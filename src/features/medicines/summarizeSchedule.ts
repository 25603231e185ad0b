import {compact, sortBy, uniq} from 'es-toolkit';
import type {DoseUnit, Schedule} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';
import type {DateTimeFormatter, LocalDate} from '../../shared/time';
import {describeRecurrence, formatList, formatTimes} from './describeSchedule';
import {formatDose} from './formatDose';
import {isAsNeeded, type Regimen} from './regimen';

const t = i18n.getFixedT(null, 'dosage');

/** Returns the first taper step that has not ended, else the last. Other regimens have one step. */
const listCurrentStepSchedules = (
  {schedules}: Regimen,
  today: LocalDate,
): Schedule[] => {
  const sortedSchedules = sortBy(schedules, [
    schedule => schedule.startDate ?? '',
    'timeOfDay',
  ]);
  const current =
    sortedSchedules.find(({endDate}) => endDate === null || today <= endDate) ??
    sortedSchedules.at(-1);
  return sortedSchedules.filter(
    ({startDate}) => startDate === current?.startDate,
  );
};

const summarizeStep = (
  schedules: Schedule[],
  doseUnit: DoseUnit,
  formatter: DateTimeFormatter,
): string => {
  const amounts = uniq(
    schedules.map(({doseQty}) => formatDose(doseQty, doseUnit)),
  );
  const recurrences = uniq(
    schedules.map(({recurrence}) => describeRecurrence(recurrence, formatter)),
  );
  const count = uniq(schedules.map(({timeOfDay}) => timeOfDay)).length;
  const times = formatTimes(schedules, formatter);
  const frequency =
    count === 2 ? t('summary.twiceDaily') : t('summary.timesDaily', {count});

  if (recurrences.length > 1) {
    return t('summary.differsByDay', {times: count === 1 ? times : frequency});
  }
  const doses =
    amounts.length === 1 && count > 1
      ? `${amounts[0]}, ${frequency}`
      : formatList(
          schedules.map(({doseQty, timeOfDay}) =>
            t('amountAtTimes', {
              amount: formatDose(doseQty, doseUnit),
              times: formatter.formatTime(timeOfDay),
            }),
          ),
        );
  const isDaily = schedules[0]?.recurrence.pattern === 'daily';
  return isDaily ? doses : `${doses}, ${recurrences[0]}`;
};

/** One short line for a list: "1 capsule at 8:00 AM" or "1 tablet, twice a day". */
export const summarizeSchedule = (
  regimen: Regimen,
  today: LocalDate,
  formatter: DateTimeFormatter,
): string => {
  const {asNeededDoseQty, doseUnit} = regimen;
  if (isAsNeeded(regimen)) {
    return compact([
      asNeededDoseQty !== null && formatDose(asNeededDoseQty, doseUnit),
      t('summary.asNeeded'),
    ]).join(', ');
  }
  const schedules = listCurrentStepSchedules(regimen, today);
  const summary = summarizeStep(schedules, doseUnit, formatter);
  const stepEndDate = schedules[0]?.endDate;
  return stepEndDate
    ? t('summary.step', {
        summary,
        date: formatter.formatDate(stepEndDate, 'short'),
      })
    : summary;
};
