import {mixed, object, string, type ObjectSchema} from 'yup';
import type {RecordType} from '../../shared/api/types';
import {createTextSchema} from '../../shared/forms/createTextSchema';
import {i18n} from '../../shared/i18n';
import type {LocalDate} from '../../shared/time';
import {parseReadingValue} from './readingValue';

/** Rejects the null that `DateField` gives for an invalid date; the field shows the message. */
const dateSchema = string().required();

export type RecordFormValues = {
  title: string;
  type: RecordType;
  recordDate: LocalDate;
  doctorName: string;
  facility: string;
  notes: string;
};

export const recordSchema: ObjectSchema<RecordFormValues> = object({
  title: createTextSchema(80).required(i18n.t('records:errors.titleRequired')),
  type: mixed<RecordType>().required(i18n.t('records:errors.typeRequired')),
  recordDate: dateSchema,
  doctorName: createTextSchema(80),
  facility: createTextSchema(80),
  notes: createTextSchema(1000),
});

export type ReadingFormValues = {
  label: string;
  value: string;
  unit: string;
  takenOn: LocalDate;
};

export const readingSchema: ObjectSchema<ReadingFormValues> = object({
  label: createTextSchema(60).required(i18n.t('records:errors.labelRequired')),
  value: string()
    .defined()
    .test((text, context) => {
      const {error} = parseReadingValue(text);
      return error === undefined || context.createError({message: error});
    }),
  unit: createTextSchema(30),
  takenOn: dateSchema,
});
