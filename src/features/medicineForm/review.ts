import type {ScheduleVersion} from '../../shared/api/types';
import type {DoseOccurrence} from '../doses/dose';
import {isTaper} from '../medicines/regimen';
import {getEndMode} from './activeChoices';
import {assessDraft, type Assessment} from './assessDraft';
import {findEarlierDose} from './createVersions';
import {createDraft, type Draft, type DraftContext} from './draft';
import type {FormOrigin} from './formOrigin';
import type {DateChoice, MedicineFormValues} from './formValues';

const DATE_CHOICES: DateChoice[] = ['today', 'tomorrow', 'date'];

const LABEL_FIELD_NAMES = ['name', 'mealRelation', 'instructions'] as const;

export type DateOption = Assessment & {choice: DateChoice};

export type Review = {
  /** Its `values` include the preselected date choice, if there is one. */
  draft: Draft;
  lastDose: DoseOccurrence | null;
  firstDose: DoseOccurrence | null;
  earlierDose: DoseOccurrence | null;
  /** True when a course of days would spend its first day without a dose. */
  hasUnusedFirstDay: boolean;
  dateOptions: DateOption[];
  plannedVersions: ScheduleVersion[];
  needsStockCount: boolean;
  /** True when a field that is not versioned has changed, which applies on saving. */
  hasLabelChange: boolean;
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
    draft.inactiveMode !== null ||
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
  const {lastDose, firstDose} = assessDraft(draft);
  const earlierDose = findEarlierDose(draft);
  const today = draft.localNow.localDate;
  const {startDate} = draft.dosage;
  return {
    draft,
    lastDose,
    firstDose,
    earlierDose,
    hasUnusedFirstDay:
      (isTaper(draft.dosage) || getEndMode(values) === 'dayCount') &&
      (startDate < today ||
        (earlierDose !== null && firstDose?.localDate !== today)),
    dateOptions,
    plannedVersions:
      origin.kind === 'edit' ? (draft.state?.pendingVersions ?? []) : [],
    needsStockCount:
      draft.hasProductChange &&
      origin.wasStockTracked &&
      !values.isStockTrackingStopped,
    hasLabelChange: LABEL_FIELD_NAMES.some(
      fieldName => values[fieldName] !== origin.initialValues[fieldName],
    ),
  };
};
