import type {ScheduleVersion} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';
import type {DoseOccurrence} from '../doses/dose';
import {isTaper} from '../medicines/regimen';
import {getEndMode} from './activeChoices';
import {assessDraft, type Assessment} from './assessDraft';
import {findEarlierDose, getEffectiveFrom} from './createVersions';
import {createDraft, type Draft, type DraftContext} from './draft';
import type {FormOrigin} from './formOrigin';
import type {DateChoice, MedicineFormValues} from './formValues';
import {hasNewStockCount} from './stockValues';

const t = i18n.getFixedT(null, 'medicineForm');

const DATE_CHOICES: DateChoice[] = ['today', 'tomorrow', 'date'];

export type DateOption = Assessment & {choice: DateChoice};

export type Review = {
  /** Its `values` include the preselected date choice, if there is one. */
  draft: Draft;
  firstDose: DoseOccurrence | null;
  earlierDose: DoseOccurrence | null;
  /** True when a course of days would spend its first day without a dose. */
  countsTodayWithoutDose: boolean;
  dateOptions: DateOption[];
  plannedVersions: ScheduleVersion[];
  needsStockCount: boolean;
};

type ReviewError = {
  fieldName: keyof MedicineFormValues;
  message: string;
};

const applyDateChoice = (draft: Draft, choice: DateChoice | null): Draft =>
  createDraft(draft.origin, {...draft.values, changeDateChoice: choice}, draft);

const listDateOptions = (draft: Draft): DateOption[] => {
  if (!draft.dateQuestion) {
    return [];
  }
  const isPossible = ({choice, firstDose}: DateOption) =>
    choice !== 'today' ||
    draft.dateQuestion === 'effectiveDate' ||
    firstDose?.localDate === draft.localNow.localDate;
  return DATE_CHOICES.map(choice => ({
    choice,
    ...assessDraft(applyDateChoice(draft, choice)),
  })).filter(isPossible);
};

const findPreselectedChoice = (
  draft: Draft,
  dateOptions: DateOption[],
): DateChoice | null =>
  draft.dateQuestion === 'effectiveDate' &&
  dateOptions.every(
    ({choice, warnings}) => choice === 'date' || warnings.length === 0,
  )
    ? 'today'
    : null;

/** Returns what the review step shows and asks. `values` must have passed validation. */
export const createReview = (
  origin: FormOrigin,
  values: MedicineFormValues,
  context: DraftContext,
): Review => {
  const enteredDraft = createDraft(origin, values, context);
  const dateOptions = listDateOptions(enteredDraft);
  const draft = applyDateChoice(
    enteredDraft,
    dateOptions.find(({choice}) => choice === values.changeDateChoice)
      ?.choice ?? findPreselectedChoice(enteredDraft, dateOptions),
  );
  const {firstDose} = assessDraft(draft);
  const earlierDose = findEarlierDose(draft);
  const today = draft.localNow.localDate;
  return {
    draft,
    firstDose,
    earlierDose,
    countsTodayWithoutDose:
      (isTaper(draft.dosage) || getEndMode(values) === 'dayCount') &&
      values.startDate === today &&
      earlierDose !== null &&
      firstDose?.localDate !== today,
    dateOptions,
    plannedVersions:
      origin.kind === 'edit' ? (draft.state?.pendingVersions ?? []) : [],
    needsStockCount:
      draft.hasProductChange &&
      origin.wasStockTracked &&
      !values.isStockTrackingStopped,
  };
};

const findPlannedChangeError = ({draft, plannedVersions}: Review) => {
  if (!draft.hasDosageChange || plannedVersions.length === 0) {
    return null;
  }
  return draft.values.keepsPlannedChange === null
    ? t('errors.plannedChange')
    : null;
};

const findDateChoiceError = ({draft, plannedVersions}: Review) => {
  const {dateQuestion, values, dosage, changeDate, localNow} = draft;
  if (!dateQuestion) {
    return null;
  }
  if (values.changeDateChoice === null) {
    return t(`errors.${dateQuestion}`);
  }
  if (values.changeDateChoice === 'date' && changeDate === localNow.localDate) {
    return t('errors.changeDateNotInFuture');
  }
  if (
    dosage.endDate !== null &&
    (dosage.endDate < dosage.startDate ||
      (dosage.endDate < changeDate && values.changeDateChoice !== 'today'))
  ) {
    return t('errors.changeAfterEnd');
  }
  const replacesKeptChange =
    values.keepsPlannedChange &&
    plannedVersions.some(
      version => version.effectiveFrom === getEffectiveFrom(draft),
    );
  return replacesKeptChange ? t('errors.sameDayAsPlannedChange') : null;
};

const findStockCountError = ({draft, needsStockCount}: Review) =>
  needsStockCount && !hasNewStockCount(draft.values)
    ? t('errors.stockCount')
    : null;

/** Returns the review's first question that has no usable answer. */
export const findReviewError = (review: Review): ReviewError | null => {
  const messages: [ReviewError['fieldName'], string | null][] = [
    ['keepsPlannedChange', findPlannedChangeError(review)],
    ['changeDateChoice', findDateChoiceError(review)],
    ['stockQuantity', findStockCountError(review)],
  ];
  for (const [fieldName, message] of messages) {
    if (message) {
      return {fieldName, message};
    }
  }
  return null;
};
