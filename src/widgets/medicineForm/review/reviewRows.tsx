import {upperFirst} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getEndMode} from '../../../features/medicineForm/activeChoices';
import {
  describeAmountAndTimes,
  describeEnteredName,
  describeEnteredStock,
  describeFrequency,
} from '../../../features/medicineForm/describeValues';
import {normalizeText} from '../../../features/medicineForm/readValues';
import {describeCourseEnd} from '../../../features/medicines/describeSchedule';
import {useDateTimeFormatter} from '../../../shared/store/hooks';
import {DetailRow, DividedList} from '../../../shared/ui';
import type {ReviewCardProps} from '../formPageProps';

export const DosageRows = ({
  values,
  review,
  openPage,
}: ReviewCardProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const formatter = useDateTimeFormatter();
  return (
    <DividedList>
      <DetailRow
        label={t('review.frequency')}
        value={describeFrequency(values)}
        onChange={() => openPage('frequency')}
      />
      <DetailRow
        label={t('review.dose')}
        value={describeAmountAndTimes(review.draft.dosage, formatter)}
        onChange={() => openPage('dose')}
      />
      <DetailRow
        label={t('meals.label')}
        value={t(`meals.${values.mealRelation}`)}
        onChange={() => openPage('food')}
      />
    </DividedList>
  );
};

export const StartRow = ({
  review,
  today,
  openPage,
}: ReviewCardProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const {formatRelativeDate} = useDateTimeFormatter();
  const {startDate} = review.draft.dosage;
  return (
    <DetailRow
      label={t(startDate < today ? 'review.started' : 'review.start')}
      value={formatRelativeDate(startDate, today)}
      onChange={() => openPage('start')}
    />
  );
};

export const EndAndStockRows = ({
  values,
  review,
  openPage,
}: ReviewCardProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const courseEnd = describeCourseEnd(
    review.draft.dosage,
    useDateTimeFormatter(),
  );
  return (
    <DividedList>
      <DetailRow
        label={t('review.end')}
        value={upperFirst(courseEnd ?? t('end.none'))}
        onChange={() =>
          openPage(getEndMode(values) === 'taper' ? 'dose' : 'end')
        }
      />
      <DetailRow
        label={t('review.stock')}
        value={describeEnteredStock(review)}
        onChange={() => openPage('stock')}
      />
    </DividedList>
  );
};

export const LabelRows = ({
  data,
  values,
  openPage,
}: ReviewCardProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const record = values.recordId ? data.records[values.recordId] : undefined;
  return (
    <DividedList>
      <DetailRow
        label={t('review.medicine')}
        value={describeEnteredName(values)}
        onChange={() => openPage('medicine')}
      />
      <DetailRow
        label={t('review.directions')}
        value={normalizeText(values.instructions) || t('review.none')}
        onChange={() => openPage('directions')}
      />
      <DetailRow
        label={t('review.color')}
        value={t(`colors.${values.color}`)}
        onChange={() => openPage('color')}
      />
      <DetailRow
        label={t('review.prescription')}
        value={record?.title ?? t('review.none')}
        onChange={() => openPage('prescription')}
      />
    </DividedList>
  );
};
