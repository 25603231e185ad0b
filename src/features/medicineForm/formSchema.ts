import {yupResolver} from '@hookform/resolvers/yup';
import type {Resolver} from 'react-hook-form';
import {array, mixed, object, string, type AnyObjectSchema} from 'yup';
import {i18n} from '../../shared/i18n';
import {getEndMode, hasChosenWeekdays} from './activeChoices';
import {createAmountSchemas} from './amountSchemas';
import {
  createCountRule,
  createMaxLengthRule,
  createTextSchema,
  findDayCountError,
  findQuantityError,
  type TextRule,
} from './fieldSchemas';
import type {FormOrigin} from './formOrigin';
import type {DosageValues, MedicineFormValues} from './formValues';
import {hasNewStockCount, isStockTracked} from './stockValues';

const t = i18n.getFixedT(null, 'medicineForm');

const MAX_NAME_LENGTH = 80;
const MAX_STRENGTH_LENGTH = 40;
const MAX_INSTRUCTIONS_LENGTH = 200;
const MAX_DAY_OF_MONTH = 31;
const MAX_COURSE_DOSE_COUNT = 1000;

const UNCHECKED = mixed().nullable();

const findNameError: TextRule = text =>
  text.trim() === ''
    ? t('errors.name')
    : createMaxLengthRule(MAX_NAME_LENGTH)(text);

const createFrequencySchemas = (values: DosageValues) => {
  const {frequency} = values;
  const isHourly = frequency === 'everyNHours';
  return {
    frequency: mixed().required(t('errors.frequency')),
    weekdays: hasChosenWeekdays(values)
      ? array().min(1, t('errors.weekdays'))
      : UNCHECKED,
    intervalDays: createTextSchema(
      findDayCountError,
      frequency === 'everyNDays',
    ),
    intervalHours: isHourly
      ? mixed().required(t('errors.intervalHours'))
      : UNCHECKED,
    firstDoseTime: isHourly
      ? mixed().required(i18n.t('time.invalid'))
      : UNCHECKED,
    dayOfMonth: createTextSchema(
      createCountRule(MAX_DAY_OF_MONTH),
      frequency === 'monthly',
    ),
    daysOn: createTextSchema(findDayCountError, frequency === 'cyclic'),
    daysOff: createTextSchema(findDayCountError, frequency === 'cyclic'),
  };
};

const createDoseTimesSchema = ({frequency, doseTimes}: DosageValues) => {
  const isUnique = (timeOfDay: string | null) =>
    doseTimes.filter(doseTime => doseTime.timeOfDay === timeOfDay).length === 1;
  const doseTimeSchema = object({
    timeOfDay: string()
      .required(i18n.t('time.invalid'))
      .test('unique', t('errors.duplicateTime'), isUnique),
  });
  return frequency === 'asNeeded'
    ? UNCHECKED
    : array(doseTimeSchema).min(1, t('errors.noTime'));
};

const createDateSchemas = (values: DosageValues) => {
  const {startDate} = values;
  const endMode = getEndMode(values);
  const dateSchema = string().required(i18n.t('date.invalid'));
  return {
    startDate: dateSchema,
    endDate:
      endMode === 'date'
        ? dateSchema.test(
            'notBeforeStart',
            t('errors.endBeforeStart'),
            endDate => startDate === null || endDate >= startDate,
          )
        : UNCHECKED,
    courseDayCount: createTextSchema(findDayCountError, endMode === 'dayCount'),
    courseDoseCount: createTextSchema(
      createCountRule(MAX_COURSE_DOSE_COUNT),
      endMode === 'doseCount',
    ),
  };
};

/** Built from `values`, since the choices made so far decide which fields are checked. */
const createFormSchema = (
  origin: FormOrigin,
  values: MedicineFormValues,
): AnyObjectSchema =>
  object({
    name: createTextSchema(findNameError),
    strength: createTextSchema(createMaxLengthRule(MAX_STRENGTH_LENGTH)),
    instructions: createTextSchema(
      createMaxLengthRule(MAX_INSTRUCTIONS_LENGTH),
    ),
    ...createFrequencySchemas(values),
    ...createAmountSchemas(values),
    doseTimes: createDoseTimesSchema(values),
    ...createDateSchemas(values),
    stockQuantity: createTextSchema(
      findQuantityError,
      hasNewStockCount(values),
    ),
    refillThreshold: createTextSchema(
      findQuantityError,
      isStockTracked(origin, values),
    ),
  });

// `strict` turns casting off, which keeps the identity of the array items that the schemas index.
export const createFormResolver =
  (origin: FormOrigin): Resolver<MedicineFormValues> =>
  (values, context, options) =>
    yupResolver(createFormSchema(origin, values), {strict: true})(
      values,
      context,
      options,
    );
