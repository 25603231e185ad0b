import {mixed, object, type ObjectSchema, type Schema} from 'yup';
import {i18n} from '../../shared/i18n';
import {
  convertToInstant,
  type LocalDate,
  type TimeOfDay,
} from '../../shared/time';
import {createQuantitySchema} from '../medicines/createQuantitySchema';
import {parseQuantity} from '../medicines/quantity';

/** The answer to "When did you take it?". The date and time apply to the choice `custom`. */
export type TakenTime = {
  choice: 'scheduled' | 'now' | 'custom';
  localDate: LocalDate | null;
  timeOfDay: TimeOfDay | null;
};

type TakenTimeLimits = {minDate: LocalDate; now: number; timeZone: string};

export type LateDoseValues = {takenTime: TakenTime};

export type AsNeededDoseValues = {takenTime: TakenTime; quantity: string};

/** Returns undefined unless a valid custom time is chosen. */
export const getCustomTakenAt = (
  {choice, localDate, timeOfDay}: TakenTime,
  timeZone: string,
): number | undefined =>
  choice === 'custom' && localDate && timeOfDay
    ? convertToInstant(localDate, timeOfDay, timeZone)
    : undefined;

const createTakenTimeSchema = ({
  minDate,
  now,
  timeZone,
}: TakenTimeLimits): Schema<TakenTime> =>
  mixed<TakenTime>()
    .required()
    .test((takenTime, {createError}) => {
      if (takenTime.choice !== 'custom') {
        return true;
      }
      const takenAt = getCustomTakenAt(takenTime, timeZone);
      if (takenAt === undefined) {
        return createError({message: i18n.t('doses:takenTime.invalid')});
      }
      if (takenAt > now) {
        return createError({message: i18n.t('doses:takenTime.future')});
      }
      return (
        takenAt >= convertToInstant(minDate, '00:00', timeZone) ||
        createError({message: i18n.t('doses:takenTime.tooEarly')})
      );
    });

export const createLateDoseSchema = (
  limits: TakenTimeLimits,
): ObjectSchema<LateDoseValues> =>
  object({takenTime: createTakenTimeSchema(limits)});

export const createAsNeededDoseSchema = (
  limits: TakenTimeLimits,
): ObjectSchema<AsNeededDoseValues> =>
  object({
    takenTime: createTakenTimeSchema(limits),
    quantity: createQuantitySchema().test(
      'positive',
      i18n.t('doses:asNeeded.quantityRequired'),
      text => Boolean(parseQuantity(text)),
    ),
  });
