import {yupResolver} from '@hookform/resolvers/yup';
import type {Resolver} from 'react-hook-form';
import {array, mixed, object, string, type AnyObjectSchema} from 'yup';
import {createTextSchema} from '../../shared/forms/createTextSchema';
import {i18n} from '../../shared/i18n';
import {getEndMode, hasChosenWeekdays} from './activeChoices';
import {createAmountSchemas} from './amountSchemas';
import {
  applySchemaIf,
  createAmountSchema,
  createCountSchema,
  createDayCountSchema,
} from './fieldSchemas';
import type {FormOrigin} from './formOrigin';
import type {DosageValues, MedicineFormValues} from './formValues';
import {normalizeText} from './readValues';
import {hasNewStockCount, isStockTracked} from './stockValues';

const t = i18n.getFixedT(null, 'medicineForm');

const MAX_NAME_LENGTH = 80;
const MAX_STRENGTH_LENGTH = 40;
const MAX_INSTRUCTIONS_LENGTH = 200;
const MAX_DAY_OF_MONTH = 31;
const MAX_COURSE_DOSE_COUNT = 1000;

const createFrequencySchemas = (values: DosageValues) => {
  const {frequency} = values;
  const isHourly = frequency === 'everyNHours';
  const dayCountSchema = createDayCountSchema();
  return {
    frequency: mixed().required(t('errors.frequency')),
    weekdays: applySchemaIf(
      hasChosenWeekdays(values),
      array().min(1, t('errors.weekdays')),
    ),
    intervalDays: applySchemaIf(frequency === 'everyNDays', dayCountSchema),
    intervalHours: applySchemaIf(
      isHourly,
      mixed().required(t('errors.intervalHours')),
    ),
    firstDoseTime: applySchemaIf(
      isHourly,
      mixed().required(i18n.t('time.invalid')),
    ),
    dayOfMonth: applySchemaIf(
      frequency === 'monthly',
      createCountSchema(MAX_DAY_OF_MONTH),
    ),
    daysOn: applySchemaIf(frequency === 'cyclic', dayCountSchema),
    daysOff: applySchemaIf(frequency === 'cyclic', dayCountSchema),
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
  return applySchemaIf(
    frequency !== 'asNeeded',
    array(doseTimeSchema).min(1, t('errors.noTime')),
  );
};

const createDateSchemas = (values: DosageValues) => {
  const {startDate} = values;
  const endMode = getEndMode(values);
  const dateSchema = string().required(i18n.t('date.invalid'));
  return {
    startDate: dateSchema,
    endDate: applySchemaIf(
      endMode === 'date',
      dateSchema.test(
        'notBeforeStart',
        t('errors.endBeforeStart'),
        endDate => startDate === null || endDate >= startDate,
      ),
    ),
    courseDayCount: applySchemaIf(
      endMode === 'dayCount',
      createDayCountSchema(),
    ),
    courseDoseCount: applySchemaIf(
      endMode === 'doseCount',
      createCountSchema(MAX_COURSE_DOSE_COUNT),
    ),
  };
};

/** Built from `values`, since the choices made so far decide which fields are checked. */
const createFormSchema = (
  origin: FormOrigin,
  values: MedicineFormValues,
): AnyObjectSchema =>
  object({
    name: createTextSchema(MAX_NAME_LENGTH).required(t('errors.name')),
    strength: createTextSchema(MAX_STRENGTH_LENGTH),
    instructions: createTextSchema(MAX_INSTRUCTIONS_LENGTH),
    ...createFrequencySchemas(values),
    ...createAmountSchemas(values),
    doseTimes: createDoseTimesSchema(values),
    ...createDateSchemas(values),
    stockQuantity: applySchemaIf(
      hasNewStockCount(values),
      createAmountSchema(),
    ),
    refillThreshold: applySchemaIf(
      isStockTracked(origin, values),
      createAmountSchema(),
    ),
  });

// `strict` turns casting off, which keeps the identity of the array items that the schemas index.
export const createFormResolver =
  (origin: FormOrigin): Resolver<MedicineFormValues> =>
  (values, context, options) =>
    yupResolver(createFormSchema(origin, values), {strict: true})(
      {
        ...values,
        name: normalizeText(values.name),
        strength: normalizeText(values.strength),
        instructions: normalizeText(values.instructions),
      },
      context,
      options,
    );
