import {orderBy, sortBy, uniqBy} from 'es-toolkit';
import {v4 as createUuid} from 'uuid';
import type {LabReading} from '../../shared/api/types';
import {pickChangedFields} from '../../shared/forms/pickChangedFields';
import type {AppThunk} from '../../shared/store/types';
import {commitMutations} from '../entities/commitMutations';
import type {MemberData} from '../entities/memberData';
import {parseReadingValue} from './readingValue';
import type {ReadingFormValues} from './recordSchemas';
import {normalizeSearchText} from '../../shared/text/normalizeText';

const MAX_SUGGESTION_COUNT = 6;

export const listRecordReadings = (
  data: MemberData,
  recordId: string,
): LabReading[] =>
  sortBy(
    Object.values(data.labReadings).filter(
      reading => reading.recordId === recordId,
    ),
    ['takenOn', 'createdAt', 'label'],
  );

/** Returns the latest reading of each label that contains `typedLabel`, newest first. */
export const suggestReadings = (
  data: MemberData,
  typedLabel: string,
): LabReading[] => {
  const query = normalizeSearchText(typedLabel);
  const latestReadings = uniqBy(
    orderBy(Object.values(data.labReadings), ['createdAt'], ['desc']),
    reading => reading.label.toLowerCase(),
  );
  return latestReadings
    .filter(reading => normalizeSearchText(reading.label).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
};

type ReadingInput = {
  memberId: string;
  recordId: string;
  values: ReadingFormValues;
  /** The reading as it was when its form opened. Undefined for a new one. */
  initialReading?: LabReading;
};

export const saveReading = ({
  memberId,
  recordId,
  values,
  initialReading,
}: ReadingInput): AppThunk =>
  commitMutations(memberId, ({now}) => {
    const {value} = parseReadingValue(values.value);
    if (value === undefined) {
      throw new Error('values.value was not validated with readingSchema');
    }
    const fields = {...values, value};
    return [
      initialReading
        ? {
            operation: 'update',
            entityType: 'labReadings',
            id: initialReading.id,
            fields: pickChangedFields(fields, initialReading),
          }
        : {
            operation: 'create',
            entityType: 'labReadings',
            row: {...fields, id: createUuid(), recordId, createdAt: now},
          },
    ];
  });

export const deleteReading = (memberId: string, readingId: string): AppThunk =>
  commitMutations(memberId, () => [
    {operation: 'delete', entityType: 'labReadings', id: readingId},
  ]);
