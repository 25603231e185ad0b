import type {ScheduleVersion} from '../../shared/api/types';
import {buildLocalDateTime, type LocalDateTime} from '../../shared/time';
import type {DoseOccurrence} from '../doses/dose';
import {getImmediateEffectiveFrom} from '../doses/getImmediateEffectiveFrom';
import type {MemberData} from '../entities/memberData';
import {upsertRows} from '../entities/upsertRows';
import {
  createSuccessorVersions,
  type VersionContent,
} from '../medicineChanges/createSuccessorVersions';
import {listConflictingHeadIds} from '../medicineChanges/scheduleConflicts';
import {isAsNeeded} from '../medicines/regimen';
import {carryOverDoseTimeIds, type DoseTime} from './carryOverDoseTimeIds';
import type {Draft} from './draft';
import {listDateOccurrences} from './findOccurrences';

/** Today's doses are included because an earlier edit can have removed the time of one. */
const listPreviousTimes = (draft: Draft): DoseTime[] => [
  ...(draft.state?.version.schedules ?? []),
  ...listDateOccurrences(
    draft.data,
    draft.origin.medicineId,
    draft.localNow.localDate,
  ).flatMap(({doseTimeId, timeOfDay}) =>
    doseTimeId ? [{doseTimeId, timeOfDay}] : [],
  ),
];

const createEnteredContent = (
  draft: Draft,
  effectiveFrom: LocalDateTime,
): VersionContent => {
  const {dosage, origin, state, inactiveMode} = draft;
  const runningCourseStart =
    origin.kind === 'edit' ? state?.version.courseStartedAt : null;
  return {
    ...dosage,
    medicineId: origin.medicineId,
    effectiveFrom,
    mode: inactiveMode ?? (isAsNeeded(dosage) ? 'as_needed' : 'scheduled'),
    courseStartedAt:
      dosage.maxDoseCount === null
        ? null
        : (runningCourseStart ?? effectiveFrom),
    schedules: carryOverDoseTimeIds(dosage.schedules, listPreviousTimes(draft)),
  };
};

const chainVersions = (
  {data, origin, now}: Draft,
  contents: VersionContent[],
  userId: string,
): ScheduleVersion[] => {
  const context = {data, now, userId};
  return createSuccessorVersions(
    context,
    contents,
    listConflictingHeadIds(context, origin.medicineId),
  );
};

const previewContents = (
  draft: Draft,
  contents: VersionContent[],
): MemberData =>
  upsertRows(draft.data, {
    scheduleVersions: chainVersions(
      draft,
      contents,
      draft.data.member.ownerUserId,
    ),
  });

/** Returns the last unanswered dose that a new or restarted medicine would have had today. */
export const findEarlierDose = (draft: Draft): DoseOccurrence | null => {
  const {origin, localNow} = draft;
  if (origin.kind === 'edit') {
    return null;
  }
  const startOfToday = buildLocalDateTime({...localNow, timeOfDay: '00:00'});
  const lastDose = listDateOccurrences(
    previewContents(draft, [createEnteredContent(draft, startOfToday)]),
    origin.medicineId,
    localNow.localDate,
  )
    .filter(dose => dose.timeOfDay < localNow.timeOfDay)
    .at(-1);
  return lastDose && !lastDose.answer ? lastDose : null;
};

export const getEffectiveFrom = (draft: Draft): LocalDateTime => {
  const {data, now, origin, state, values, localNow, changeDate} = draft;
  if (origin.kind !== 'edit' || !state) {
    const includedDose = values.includesEarlierDose && findEarlierDose(draft);
    return buildLocalDateTime(includedDose || localNow);
  }
  return changeDate === localNow.localDate ||
    draft.dateQuestion === 'nextDoseDate'
    ? getImmediateEffectiveFrom(data, state.medicine, now)
    : buildLocalDateTime({localDate: changeDate, timeOfDay: '00:00'});
};

/**
 * A version overrides every older one from its `effectiveFrom` on, so a planned change is
 * cancelled by repeating the version in force, and kept by repeating it after the edit.
 */
const listContents = (draft: Draft): VersionContent[] => {
  const {state, values, localNow, inactiveMode} = draft;
  const contents: VersionContent[] = [];
  if (state?.pendingVersions.length && values.keepsPlannedChange === false) {
    contents.push({
      ...state.version,
      effectiveFrom: buildLocalDateTime(localNow),
    });
  }
  if (draft.hasDosageChange) {
    const effectiveFrom = getEffectiveFrom(draft);
    contents.push(createEnteredContent(draft, effectiveFrom));
    if (state && values.keepsPlannedChange) {
      contents.push(
        ...state.pendingVersions
          .filter(version => version.effectiveFrom > effectiveFrom)
          .map(version => ({...version, mode: inactiveMode ?? version.mode})),
      );
    }
  }
  return contents;
};

/** Returns the versions to store, oldest first. An edit that changes no dose has none. */
export const createVersions = (
  draft: Draft,
  userId: string,
): ScheduleVersion[] => chainVersions(draft, listContents(draft), userId);

/** Returns the member's data with the schedule that saving `draft` would give. */
export const previewDraft = (draft: Draft): MemberData =>
  previewContents(draft, listContents(draft));
