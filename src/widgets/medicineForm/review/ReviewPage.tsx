import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {createReview} from '../../../features/medicineForm/review';
import {selectNow} from '../../../shared/store/deviceSlice';
import {useAppSelector} from '../../../shared/store/hooks';
import {Card, ListCard} from '../../../shared/ui';
import {StockCountField} from '../fields/StockCountField';
import type {FormPageProps} from '../formPageProps';
import {ConcurrentChangeCard} from './ConcurrentChangeCard';
import {DateQuestionCard} from './DateQuestionCard';
import {FirstReminderRows} from './FirstReminderRows';
import {PlannedChangeCard} from './PlannedChangeCard';
import {ReviewBanner} from './ReviewBanner';
import {DosageRows, EndAndStockRows, LabelRows, StartRow} from './reviewRows';
import {SummaryCard} from './SummaryCard';

export const ReviewPage = (pageProps: FormPageProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const {data, origin, values} = pageProps;
  const now = useAppSelector(selectNow);
  const review = useMemo(
    () => createReview(origin, values, {data, now}),
    [origin, values, data, now],
  );
  const props = {...pageProps, review};
  const stockCountCard = review.needsStockCount && (
    <Card>
      <StockCountField
        doseUnit={values.doseUnit}
        hint={t('stock.recountHint')}
      />
    </Card>
  );

  if (origin.kind !== 'edit') {
    return (
      <>
        <ConcurrentChangeCard {...props} />
        <ReviewBanner {...props} />
        <SummaryCard {...props}>
          {values.frequency !== 'asNeeded' && <FirstReminderRows {...props} />}
          <EndAndStockRows {...props} />
        </SummaryCard>
        {stockCountCard}
        <ListCard>
          <StartRow {...props} />
          <DosageRows {...props} />
          <LabelRows {...props} />
        </ListCard>
      </>
    );
  }
  return (
    <>
      <ConcurrentChangeCard {...props} />
      <ReviewBanner {...props} />
      <SummaryCard {...props} />
      <PlannedChangeCard {...props} />
      <DateQuestionCard {...props} />
      {stockCountCard}
      <ListCard>
        <DosageRows {...props} />
        <StartRow {...props} />
        <EndAndStockRows {...props} />
        <LabelRows {...props} />
      </ListCard>
    </>
  );
};
