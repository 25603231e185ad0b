import {pickBy} from 'es-toolkit';
import {v4 as createUuid} from 'uuid';
import type {Medicine, Mutation} from '../../shared/api/types';
import type {AppThunk} from '../../shared/store/types';
import {convertToInstant, splitLocalDateTime} from '../../shared/time';
import {commitMutations} from '../entities/commitMutations';
import {createPlannedCountDeletions} from '../medicineChanges/createPlannedCountDeletions';
import {createVersionMutation} from '../medicineChanges/createSuccessorVersions';
import {createVersions, getEffectiveFrom} from './createVersions';
import {createDraft, type Draft} from './draft';
import type {FormOrigin} from './formOrigin';
import type {MedicineFormValues} from './formValues';
import {normalizeText, readNumber} from './readValues';
import {hasNewStockCount, isStockTracked} from './stockValues';

const convertToMedicineFields = (
  {data, origin}: Draft,
  values: MedicineFormValues,
): Omit<Medicine, 'id' | 'createdAt'> => {
  const isTracked = isStockTracked(origin, values);
  return {
    name: normalizeText(values.name),
    // The record can have been deleted while the form was open.
    recordId:
      values.recordId && data.records[values.recordId] ? values.recordId : null,
    mealRelation: values.mealRelation,
    instructions: normalizeText(values.instructions) || null,
    color: values.color,
    isStockTracked: isTracked,
    refillThreshold: readNumber(
      (isTracked ? values : origin.initialValues).refillThreshold,
    ),
  };
};

const createMedicineMutations = (draft: Draft): Mutation[] => {
  const {kind, medicineId: id, initialValues} = draft.origin;
  const enteredFields = convertToMedicineFields(draft, draft.values);
  if (kind === 'add') {
    const row = {...enteredFields, id, createdAt: draft.now};
    return [{operation: 'create', entityType: 'medicines', row}];
  }
  const initialFields = convertToMedicineFields(draft, initialValues);
  const fields = pickBy(
    enteredFields,
    (value, fieldName) => value !== initialFields[fieldName],
  );
  return Object.keys(fields).length > 0
    ? [{operation: 'update', entityType: 'medicines', id, fields}]
    : [];
};

/** A new product's count applies when its doses begin, so that no old dose is deducted from it. */
const getStockCountTime = (draft: Draft): number => {
  if (!draft.hasProductChange) {
    return draft.now;
  }
  const {localDate, timeOfDay} = splitLocalDateTime(getEffectiveFrom(draft));
  return Math.max(
    draft.now,
    convertToInstant(localDate, timeOfDay, draft.data.member.timeZone),
  );
};

const createStockCountMutations = (draft: Draft): Mutation[] =>
  hasNewStockCount(draft.values)
    ? [
        {
          operation: 'create',
          entityType: 'stockEntries',
          row: {
            id: createUuid(),
            medicineId: draft.origin.medicineId,
            reason: 'correction',
            quantity: readNumber(draft.values.stockQuantity),
            at: getStockCountTime(draft),
            createdAt: draft.now,
          },
        },
      ]
    : [];

/** `values` must have passed validation and the review. */
export const saveMedicine = (
  memberId: string,
  origin: FormOrigin,
  values: MedicineFormValues,
): AppThunk =>
  commitMutations(memberId, context => {
    const draft = createDraft(origin, values, context);
    const cancelsPlannedChange =
      origin.kind === 'restart' || values.keepsPlannedChange === false;
    return [
      ...createMedicineMutations(draft),
      ...createVersions(draft, context.userId).map(createVersionMutation),
      ...(cancelsPlannedChange
        ? createPlannedCountDeletions(context, origin.medicineId, [])
        : []),
      ...createStockCountMutations(draft),
    ];
  });
