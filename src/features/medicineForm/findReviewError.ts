import {i18n} from '../../shared/i18n';
import {splitLocalDateTime} from '../../shared/time';
import {getEffectiveFrom} from './createVersions';
import type {MedicineFormValues} from './formValues';
import type {Review} from './review';
import {hasNewStockCount} from './stockValues';

const t = i18n.getFixedT(null, 'medicineForm');

type ReviewError = {fieldName: keyof MedicineFormValues; message: string};

const findConcurrentChangeError = ({draft}: Review): string | null =>
  draft.concurrentVersion && t('errors.concurrentChange');

const findPlannedChangeError = ({
  draft,
  plannedVersions,
}: Review): string | null => {
  if (!draft.hasDosageChange || plannedVersions.length === 0) {
    return null;
  }
  return draft.values.keepsPlannedChange === null
    ? t('errors.plannedChange')
    : null;
};

const findDateChoiceError = ({
  draft,
  plannedVersions,
}: Review): string | null => {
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
  const isReplacedByKeptChange =
    values.keepsPlannedChange &&
    plannedVersions.some(
      ({effectiveFrom}) =>
        effectiveFrom >= getEffectiveFrom(draft) &&
        splitLocalDateTime(effectiveFrom).localDate <= changeDate,
    );
  return isReplacedByKeptChange ? t('errors.replacedByPlannedChange') : null;
};

const findStockCountError = ({
  draft,
  needsStockCount,
}: Review): string | null =>
  needsStockCount && !hasNewStockCount(draft.values)
    ? t('errors.stockCount')
    : null;

/** Returns the review's first question that has no usable answer. */
export const findReviewError = (review: Review): ReviewError | null => {
  const messages: [ReviewError['fieldName'], string | null][] = [
    ['baseVersionId', findConcurrentChangeError(review)],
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
