import {uniq} from 'es-toolkit';
import type {Member, ScheduleVersion} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';
import {
  convertToLocalTime,
  splitLocalDateTime,
  type DateTimeFormatter,
} from '../../shared/time';
import {
  describeCourseEnd,
  describeRecurrence,
  describeSchedule,
  formatTimes,
} from '../medicines/describeSchedule';
import {formatDose} from '../medicines/formatDose';
import {isTaper} from '../medicines/regimen';
import {findLinkedUserName} from '../members/memberIdentity';
import type {MedicineChange} from './listMedicineChanges';

const t = i18n.getFixedT(null, 'medicines');

/** Returns the text of one aspect of a version, such as its amount or its times. */
type DescribeAspect = (
  version: ScheduleVersion,
  formatter: DateTimeFormatter,
) => string;

const listAmounts = ({schedules, doseUnit}: ScheduleVersion): string[] =>
  uniq(schedules.map(({doseQty}) => formatDose(doseQty, doseUnit)));

const listRecurrences = (
  {schedules}: ScheduleVersion,
  formatter: DateTimeFormatter,
): string[] =>
  uniq(
    schedules.map(({recurrence}) => describeRecurrence(recurrence, formatter)),
  );

/** Together these describe a schedule with one amount and one set of days completely. */
const UNIFORM_SCHEDULE_ASPECTS: DescribeAspect[] = [
  version => listAmounts(version).join(),
  (version, formatter) => formatTimes(version.schedules, formatter),
  (version, formatter) => listRecurrences(version, formatter).join(),
];

const describeWholeSchedule: DescribeAspect = (version, formatter) =>
  t('changes.quotation', {
    text: describeSchedule(version, 'any', formatter).join(' ').slice(0, -1),
  });

const OTHER_ASPECTS: DescribeAspect[] = [
  version => version.strength ?? t('changes.noStrength'),
  version => i18n.t(`form.${version.form}`, {ns: 'dosage'}).toLowerCase(),
  (version, {formatDate}) =>
    t('changes.starting', {date: formatDate(version.startDate, 'withYear')}),
  (version, formatter) => {
    const end = describeCourseEnd(version, formatter);
    return end ? t('changes.ending', {end}) : t('changes.noEnd');
  },
];

const listDifferences = (
  previousVersion: ScheduleVersion,
  version: ScheduleVersion,
  formatter: DateTimeFormatter,
): {before: string; after: string}[] => {
  const areUniform = [previousVersion, version].every(
    candidate =>
      listAmounts(candidate).length === 1 &&
      listRecurrences(candidate, formatter).length === 1 &&
      !isTaper(candidate),
  );
  return [
    ...(areUniform ? UNIFORM_SCHEDULE_ASPECTS : [describeWholeSchedule]),
    ...OTHER_ASPECTS,
  ]
    .map(describeAspect => ({
      before: describeAspect(previousVersion, formatter),
      after: describeAspect(version, formatter),
    }))
    .filter(({before, after}) => before !== after);
};

/** "you" or "Anil". Returns null unless the member is linked. */
export const findAuthorName = (
  {createdByUserId}: ScheduleVersion,
  member: Member,
  userId: string | undefined,
): string | null => {
  const name = findLinkedUserName(member, createdByUserId);
  return name !== null && createdByUserId === userId ? t('changes.you') : name;
};

/** "Changed by Anil: was 2 tablets, now 1 tablet". */
export const describeChange = (
  {kind, version, previousVersion, isOverridden}: MedicineChange,
  member: Member,
  userId: string | undefined,
  formatter: DateTimeFormatter,
): string => {
  const action = t(`changes.kind.${kind}`);
  const name = findAuthorName(version, member, userId);
  const title = name ? t('changes.by', {action, name}) : action;
  const differences = previousVersion
    ? listDifferences(previousVersion, version, formatter)
    : [];
  if (differences.length === 0) {
    return title;
  }
  // "Now" would misstate today's dose when the change was planned for a later date.
  const {localDate} = splitLocalDateTime(version.effectiveFrom);
  const isPlanned =
    localDate >
    convertToLocalTime(version.createdAt, member.timeZone).localDate;
  const date = formatter.formatDate(localDate, 'short');
  const details = differences.map(difference =>
    isPlanned
      ? t('changes.plannedDifference', {...difference, date})
      : t('changes.difference', difference),
  );
  const change = `${title}: ${details.join('; ')}`;
  return isPlanned && isOverridden ? t('changes.overridden', {change}) : change;
};
