import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../shared/ui';
import {CountField} from '../fields/CountField';
import {DailyPresets} from '../fields/DailyPresets';
import {EndFields} from '../fields/EndFields';
import {FieldsCard} from '../fields/FieldsCard';
import {StartDateField} from '../fields/StartDateField';
import type {FormPageProps} from '../formPageProps';

/** In an edit, the review asks for the date of the next dose instead. */
const FirstDayField = (props: FormPageProps): ReactNode =>
  props.origin.kind !== 'edit' && <StartDateField {...props} />;

export const EveryNDaysPage = (props: FormPageProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  return (
    <>
      <Card>
        <CountField
          name="intervalDays"
          label={t('days.intervalDays')}
          hint={t('days.intervalDaysHint')}
          presetCounts={[2, 3, 14, 28]}
        />
      </Card>
      <FirstDayField {...props} />
    </>
  );
};

export const MonthlyPage = (): ReactNode => {
  const {t} = useTranslation('medicineForm');
  return (
    <Card>
      <CountField
        name="dayOfMonth"
        label={t('days.dayOfMonth')}
        hint={t('days.dayOfMonthHint')}
        presetCounts={[1, 15, 31]}
      />
    </Card>
  );
};

export const CyclicPage = (props: FormPageProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  return (
    <>
      <FieldsCard>
        <CountField name="daysOn" label={t('days.daysOn')} />
        <CountField name="daysOff" label={t('days.daysOff')} />
      </FieldsCard>
      <FirstDayField {...props} />
    </>
  );
};

export const CoursePage = (props: FormPageProps): ReactNode => (
  <>
    <DailyPresets {...props} />
    <EndFields {...props} />
  </>
);
