import {compact, groupBy, sortBy, uniqBy, upperFirst} from 'es-toolkit';
import type {Medicine, Schedule} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';
import {
  addDays,
  countDaysBetween,
  getDayPeriod,
  type DateTimeFormatter,
  type LocalDate,
  type LocalTime,
  type TimeOfDay,
} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {describeRecurrence} from '../medicines/describeSchedule';
import {
  formatDoseDirections,
  formatMedicineName,
} from '../medicines/formatDose';
import {isAsNeeded} from '../medicines/regimen';
import type {MedicineDescription} from './describeMedicine';
import type {Table} from './summaryDocument';
import {listTimetableEntries, type TimetableEntry} from './timetableEntries';

const t = i18n.getFixedT(null, 'summary');

const DAY_PERIOD_COLORS = {
  morning: 'amber',
  afternoon: 'sky',
  evening: 'peach',
  night: 'violet',
} as const;

/** Returns 1 for a recurrence that is not counted from a start date. */
const getCycleDayCount = (recurrence: Schedule['recurrence']): number => {
  switch (recurrence.pattern) {
    case 'every_n_days':
      return recurrence.intervalDays;
    case 'cyclic':
      return recurrence.daysOn + recurrence.daysOff;
    default:
      return 1;
  }
};

/** "Every 3 days" names no day without the date on which its current cycle began. */
const describeCycleStart = (
  {version, schedule, startDate}: TimetableEntry,
  {formatDate}: DateTimeFormatter,
): string | null => {
  const cycleDayCount = getCycleDayCount(schedule.recurrence);
  const dayIndex =
    countDaysBetween(version.startDate, startDate) % cycleDayCount;
  return cycleDayCount > 1
    ? t('timetable.cycleStart', {
        date: formatDate(addDays(startDate, -dayIndex), 'short'),
      })
    : null;
};

const describeDates = (
  {startDate, endDate}: TimetableEntry,
  today: LocalDate,
  {formatDate}: DateTimeFormatter,
): string | null => {
  const start = formatDate(startDate, 'short');
  if (endDate === null) {
    return startDate > today ? t('timetable.from', {start}) : null;
  }
  return startDate === endDate
    ? t('timetable.singleDate', {start})
    : t('timetable.range', {start, end: formatDate(endDate, 'short')});
};

/** "6 tablets, after food", preceded by its days unless it applies every day from today on. */
const describeEntry = (
  entry: TimetableEntry,
  medicine: Medicine,
  today: LocalDate,
  formatter: DateTimeFormatter,
): string => {
  const {doseQty, recurrence} = entry.schedule;
  const amount = formatDoseDirections(
    doseQty,
    entry.version.doseUnit,
    medicine,
  );
  const days = compact([
    describeDates(entry, today, formatter),
    recurrence.pattern !== 'daily' && describeRecurrence(recurrence, formatter),
    describeCycleStart(entry, formatter),
  ]).join(', ');
  return upperFirst(
    days ? t('timetable.amountOnDays', {days, amount}) : amount,
  );
};

/** Taper steps and weekday amounts share a row, since a repeated name reads as a second dose. */
const listMedicineRows = (
  data: MemberData,
  {state: {medicine}, conflictNote}: MedicineDescription,
  localNow: LocalTime,
  formatter: DateTimeFormatter,
): {timeOfDay: TimeOfDay; cells: string[]}[] => {
  const entries = sortBy(listTimetableEntries(data, medicine.id, localNow), [
    'startDate',
  ]);
  const getRowKey = ({schedule, version}: TimetableEntry) =>
    `${schedule.timeOfDay} ${version.strength}`;
  return uniqBy(entries, getRowKey).map(firstEntry => {
    const lines = entries
      .filter(entry => getRowKey(entry) === getRowKey(firstEntry))
      .map(entry =>
        describeEntry(entry, medicine, localNow.localDate, formatter),
      );
    return {
      timeOfDay: firstEntry.schedule.timeOfDay,
      cells: [
        formatMedicineName(medicine.name, firstEntry.version.strength),
        compact([...lines, conflictNote]).join('\n'),
      ],
    };
  });
};

/** Returns one table per time of day, then the as-needed medicines. */
export const listTimetableTables = (
  data: MemberData,
  currentMedicines: MedicineDescription[],
  localNow: LocalTime,
  formatter: DateTimeFormatter,
): Table[] => {
  const timedRows = currentMedicines.flatMap(medicine =>
    listMedicineRows(data, medicine, localNow, formatter),
  );
  const timedTables = Object.entries(
    groupBy(sortBy(timedRows, ['timeOfDay']), row => row.timeOfDay),
  ).map(([timeOfDay, rows]) => ({
    heading: t(`timetable.${getDayPeriod(timeOfDay)}`, {
      time: formatter.formatTime(timeOfDay),
    }),
    color: DAY_PERIOD_COLORS[getDayPeriod(timeOfDay)],
    rows: rows.map(row => row.cells),
  }));
  const asNeededRows = currentMedicines
    .filter(({state}) =>
      [state.version, ...state.pendingVersions].some(isAsNeeded),
    )
    .map(({name, sentences, conflictNote}) => [
      name,
      compact([...sentences, conflictNote]).join('\n'),
    ]);
  return [
    ...timedTables,
    {heading: t('timetable.asNeeded'), color: 'mint', rows: asNeededRows},
  ];
};
