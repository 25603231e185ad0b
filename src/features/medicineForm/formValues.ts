import type {
  DoseUnit,
  MealRelation,
  Medicine,
  MedicineForm,
} from '../../shared/api/types';
import {addDays, type LocalDate, type TimeOfDay} from '../../shared/time';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The key in `Amounts` of the amount that applies to every dose time. */
export const ALL_TIMES_KEY = 'allTimes';

/** Keeps 24 dose times within the server's limit of 500 schedules. */
export const MAX_TAPER_STEP_COUNT = 20;

const DEFAULT_REFILL_THRESHOLD = '5';

export type Frequency =
  | 'daily'
  | 'weekdays'
  | 'weekly'
  | 'everyNDays'
  | 'everyNHours'
  | 'monthly'
  | 'cyclic'
  | 'asNeeded';

export type AmountPattern = 'constant' | 'byWeekday' | 'taper';

export type EndMode = 'none' | 'dayCount' | 'doseCount' | 'date';

export type DateChoice = 'today' | 'tomorrow' | 'date';

/** Typed quantities by `doseTimeId` or `ALL_TIMES_KEY`. */
export type Amounts = Record<string, string>;

export type DoseTimeValues = {doseTimeId: string; timeOfDay: TimeOfDay | null};

export type TaperStepValues = {amounts: Amounts; dayCount: string};

/**
 * The values that decide doses. Numbers are kept as typed, and a date or time is null while its
 * text is invalid. A value that the current choices make irrelevant is kept but not read.
 */
export type DosageValues = {
  strength: string;
  form: MedicineForm;
  doseUnit: DoseUnit;
  frequency: Frequency | null;
  weekdays: number[];
  intervalDays: string;
  intervalHours: number | null;
  firstDoseTime: TimeOfDay | null;
  dayOfMonth: string;
  daysOn: string;
  daysOff: string;
  doseTimes: DoseTimeValues[];
  amountPattern: AmountPattern;
  isAmountByTime: boolean;
  amounts: Amounts;
  /** Index 0 is Monday. */
  weekdayAmounts: Amounts[];
  taperSteps: TaperStepValues[];
  isLastStepOngoing: boolean;
  startDate: LocalDate | null;
  endMode: EndMode;
  endDate: LocalDate | null;
  courseDayCount: string;
  courseDoseCount: string;
};

export type MedicineFormValues = DosageValues & {
  name: string;
  mealRelation: MealRelation;
  instructions: string;
  color: Medicine['color'];
  recordId: string | null;
  /** A new count. Empty leaves the stock as it is. */
  stockQuantity: string;
  refillThreshold: string;
  isStockTrackingStopped: boolean;
  includesEarlierDose: boolean;
  /** The answer to the review's question about when an edit begins. */
  changeDateChoice: DateChoice | null;
  changeDate: LocalDate | null;
  keepsPlannedChange: boolean | null;
  /** The stored version that the user has seen. Null for a new medicine. */
  baseVersionId: string | null;
};

export const createEmptyAmounts = (): Amounts => ({[ALL_TIMES_KEY]: ''});

export const createEmptyTaperStep = (): TaperStepValues => ({
  amounts: createEmptyAmounts(),
  dayCount: '',
});

export const createEmptyDosageValues = (
  startDate: LocalDate,
): DosageValues => ({
  strength: '',
  form: 'tablet',
  doseUnit: 'tablet',
  frequency: null,
  weekdays: [],
  intervalDays: '',
  intervalHours: null,
  firstDoseTime: '08:00',
  dayOfMonth: '',
  daysOn: '',
  daysOff: '',
  doseTimes: [],
  amountPattern: 'constant',
  isAmountByTime: false,
  amounts: createEmptyAmounts(),
  weekdayAmounts: ISO_WEEKDAYS.map(createEmptyAmounts),
  taperSteps: [createEmptyTaperStep(), createEmptyTaperStep()],
  isLastStepOngoing: false,
  startDate,
  endMode: 'none',
  endDate: startDate,
  courseDayCount: '',
  courseDoseCount: '',
});

export const createEmptyFormValues = (
  today: LocalDate,
): MedicineFormValues => ({
  ...createEmptyDosageValues(today),
  name: '',
  mealRelation: 'any',
  instructions: '',
  color: 'sky',
  recordId: null,
  stockQuantity: '',
  refillThreshold: DEFAULT_REFILL_THRESHOLD,
  isStockTrackingStopped: false,
  includesEarlierDose: false,
  changeDateChoice: null,
  changeDate: addDays(today, 2),
  keepsPlannedChange: null,
  baseVersionId: null,
});
