import {compact, isEqual, pick, sumBy, uniqWith} from 'es-toolkit';
import {
  buildLocalDateTime,
  HOUR_MS,
  splitLocalDateTime,
  type LocalTime,
} from '../../shared/time';
import type {DoseOccurrence} from '../doses/dose';
import {findNextOccurrence} from '../doses/upcomingOccurrences';
import type {MemberData} from '../entities/memberData';
import {
  convertFromThousandths,
  convertToThousandths,
} from '../medicines/quantity';
import {listSchedulesOnDate} from '../medicines/recurrence';
import {isAsNeeded} from '../medicines/regimen';
import {getEffectiveFrom, previewDraft} from './createVersions';
import type {Draft} from './draft';
import {findLastUnchangedDose, listDateOccurrences} from './findOccurrences';

// A longer delay usually means that a time has moved back across midnight, skipping a night.
const MAX_UNANNOUNCED_DELAY_MS = 12 * HOUR_MS;

export type DoseAmount = Pick<
  DoseOccurrence,
  'doseQty' | 'doseUnit' | 'strength'
>;

export type ChangeWarning =
  | {kind: 'droppedDose'; dose: LocalTime}
  | {kind: 'changedGap'; gapMs: number; usualGapMs: number}
  | {kind: 'mixedTotal'; totals: DoseAmount[]};

export type Assessment = {
  lastDose: DoseOccurrence | null;
  /** The first dose of the entered dosage. */
  firstDose: DoseOccurrence | null;
  warnings: ChangeWarning[];
};

/** A medicine's doses around `effectiveFrom`, with or without the edit. */
type Outcome = {todayDoses: DoseOccurrence[]; nextDose: DoseOccurrence | null};

/** Measures wall-clock time, so that both gaps of a comparison ignore daylight saving. */
const measureGapMs = (start: LocalTime, end: LocalTime): number =>
  Math.abs(
    Date.parse(`${buildLocalDateTime(end)}Z`) -
      Date.parse(`${buildLocalDateTime(start)}Z`),
  );

/** Returns one total per strength and unit. */
const sumAmounts = (amounts: DoseAmount[]): DoseAmount[] => {
  const getProduct = (amount: DoseAmount) =>
    pick(amount, ['doseUnit', 'strength']);
  return uniqWith(amounts.map(getProduct), isEqual).map(product => ({
    ...product,
    doseQty: convertFromThousandths(
      sumBy(
        amounts.filter(amount => isEqual(getProduct(amount), product)),
        amount => convertToThousandths(amount.doseQty),
      ),
    ),
  }));
};

const listDroppedDoses = (before: Outcome, after: Outcome): LocalTime[] => {
  const droppedToday = before.todayDoses.filter(dose =>
    after.todayDoses.every(
      ({doseTimeId, timeOfDay}) =>
        doseTimeId !== dose.doseTimeId && timeOfDay !== dose.timeOfDay,
    ),
  );
  if (droppedToday.length > 0 || !before.nextDose) {
    return droppedToday;
  }
  const isNextDoseKept =
    after.nextDose && after.nextDose.localDate <= before.nextDose.localDate;
  return isNextDoseKept ? [] : [before.nextDose];
};

const findChangedGap = (
  lastDose: DoseOccurrence | null,
  before: Outcome,
  after: Outcome,
): ChangeWarning | null => {
  if (!lastDose || !before.nextDose || !after.nextDose) {
    return null;
  }
  const gapMs = measureGapMs(lastDose, after.nextDose);
  const usualGapMs = measureGapMs(lastDose, before.nextDose);
  // A delay to a later date is announced as a dropped dose.
  const isDelayed =
    after.nextDose.localDate === before.nextDose.localDate &&
    gapMs > usualGapMs + MAX_UNANNOUNCED_DELAY_MS;
  return gapMs < usualGapMs || isDelayed
    ? {kind: 'changedGap', gapMs, usualGapMs}
    : null;
};

const findMixedTotal = (
  {state, dosage, localNow}: Draft,
  before: Outcome,
  after: Outcome,
): ChangeWarning | null => {
  if (
    !state ||
    isAsNeeded(dosage) ||
    after.nextDose?.localDate !== localNow.localDate
  ) {
    return null;
  }
  const enteredAmounts = listSchedulesOnDate(
    {...state.version, ...dosage, mode: 'scheduled'},
    localNow.localDate,
  ).map(({doseQty}) => ({...dosage, doseQty}));
  const totals = sumAmounts(after.todayDoses);
  const matchesEitherDosage = [before.todayDoses, enteredAmounts].some(
    amounts => isEqual(sumAmounts(amounts), totals),
  );
  return matchesEitherDosage ? null : {kind: 'mixedTotal', totals};
};

/** Compares the doses that saving `draft` would give with the stored ones. */
export const assessDraft = (draft: Draft): Assessment => {
  const {medicineId} = draft.origin;
  const effectiveFrom = getEffectiveFrom(draft);
  const getOutcome = (data: MemberData): Outcome => ({
    todayDoses: listDateOccurrences(data, medicineId, draft.localNow.localDate),
    nextDose: findNextOccurrence(
      data,
      medicineId,
      splitLocalDateTime(effectiveFrom),
    ),
  });
  const before = getOutcome(draft.data);
  const after = getOutcome(previewDraft(draft));
  const lastDose = findLastUnchangedDose(draft.data, medicineId, effectiveFrom);
  return {
    lastDose,
    firstDose: after.nextDose,
    warnings: compact([
      ...listDroppedDoses(before, after).map(
        ({localDate, timeOfDay}): ChangeWarning => ({
          kind: 'droppedDose',
          dose: {localDate, timeOfDay},
        }),
      ),
      findChangedGap(lastDose, before, after),
      findMixedTotal(draft, before, after),
    ]),
  };
};
