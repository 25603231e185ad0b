import {uniq} from 'es-toolkit';
import type {MedicineFormValues} from './formValues';

export const STEP_COUNT = 4;

export type FormPage =
  | 'medicine'
  | 'frequency'
  | 'otherFrequency'
  | 'weekdays'
  | 'weekly'
  | 'everyNDays'
  | 'everyNHours'
  | 'monthly'
  | 'cyclic'
  | 'taper'
  | 'course'
  | 'dose'
  | 'review'
  | 'start'
  | 'end'
  | 'stock'
  | 'food'
  | 'directions'
  | 'color'
  | 'prescription';

type PageDefinition = {
  stepNumber: number;
  /** In screen order, so that the first invalid one is scrolled into view. */
  fieldNames: (keyof MedicineFormValues)[];
};

export const PAGE_DEFINITIONS: Record<FormPage, PageDefinition> = {
  medicine: {stepNumber: 1, fieldNames: ['name', 'strength']},
  frequency: {stepNumber: 2, fieldNames: ['frequency']},
  otherFrequency: {stepNumber: 2, fieldNames: []},
  weekdays: {stepNumber: 2, fieldNames: ['weekdays']},
  weekly: {stepNumber: 2, fieldNames: ['weekdays']},
  everyNDays: {stepNumber: 2, fieldNames: ['intervalDays', 'startDate']},
  everyNHours: {stepNumber: 2, fieldNames: ['intervalHours', 'firstDoseTime']},
  monthly: {stepNumber: 2, fieldNames: ['dayOfMonth']},
  cyclic: {stepNumber: 2, fieldNames: ['daysOn', 'daysOff', 'startDate']},
  taper: {stepNumber: 2, fieldNames: ['frequency']},
  course: {
    stepNumber: 2,
    fieldNames: ['frequency', 'courseDayCount', 'courseDoseCount', 'endDate'],
  },
  dose: {
    stepNumber: 3,
    fieldNames: ['amounts', 'weekdayAmounts', 'taperSteps', 'doseTimes'],
  },
  review: {
    stepNumber: 4,
    fieldNames: ['keepsPlannedChange', 'changeDateChoice', 'stockQuantity'],
  },
  start: {stepNumber: 4, fieldNames: ['startDate']},
  end: {
    stepNumber: 4,
    fieldNames: ['courseDayCount', 'courseDoseCount', 'endDate'],
  },
  stock: {stepNumber: 4, fieldNames: ['stockQuantity', 'refillThreshold']},
  food: {stepNumber: 4, fieldNames: []},
  directions: {stepNumber: 4, fieldNames: ['instructions']},
  color: {stepNumber: 4, fieldNames: []},
  prescription: {stepNumber: 4, fieldNames: []},
};

export const VALIDATED_FIELD_NAMES = uniq(
  Object.values(PAGE_DEFINITIONS).flatMap(page => page.fieldNames),
);

/** Returns the page that asks for the details of the chosen frequency, if it has any. */
const findFrequencyPage = ({frequency}: MedicineFormValues): FormPage | null =>
  frequency === 'daily' || frequency === 'asNeeded' ? null : frequency;

/** The review reads every value, so it opens only when all of these pages are valid. */
export const listPagesToValidate = (values: MedicineFormValues): FormPage[] => [
  'medicine',
  findFrequencyPage(values) ?? 'frequency',
  'dose',
  'start',
  'end',
  'stock',
  'directions',
];

/** `reviewedValues` is null unless `page` was reached through a "Change" on the review. */
export const getNextPage = (
  page: FormPage,
  values: MedicineFormValues,
  reviewedValues: MedicineFormValues | null,
): FormPage => {
  if (page === 'medicine') {
    if (!reviewedValues) {
      return 'frequency';
    }
    // The amount that was entered for one strength or form is rarely right for another.
    const keepsProduct =
      values.strength === reviewedValues.strength &&
      values.form === reviewedValues.form;
    return keepsProduct ? 'review' : 'dose';
  }
  if (page === 'frequency') {
    return findFrequencyPage(values) ?? 'dose';
  }
  return PAGE_DEFINITIONS[page].stepNumber === 2 ? 'dose' : 'review';
};

/** Returns the values that undo a taper or a course whose page is left with nothing entered. */
export const getValuesAfterLeaving = (
  page: FormPage,
  {taperSteps, endMode, courseDayCount}: MedicineFormValues,
): Partial<MedicineFormValues> => {
  if (page === 'taper' && taperSteps.every(step => step.dayCount === '')) {
    return {amountPattern: 'constant'};
  }
  return page === 'course' && endMode === 'dayCount' && courseDayCount === ''
    ? {endMode: 'none'}
    : {};
};
