import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {calculateAdherence} from '../../features/doses/calculateAdherence';
import type {MemberData} from '../../features/entities/memberData';
import {listCountedDoses} from '../../features/insights/adherenceReport';
import {listMedicineOverviews} from '../../features/stock/medicineOverviews';
import {spacing} from '../../shared/theme';
import {addDays} from '../../shared/time';
import {Card, ListCard, SectionTitle, SegmentedControl} from '../../shared/ui';
import {useMemberTime} from '../doses/useMemberTime';
import {AdherenceChart} from './AdherenceChart';
import {AdherenceFigure} from './AdherenceFigure';
import {MedicineAdherenceRow} from './MedicineAdherenceRow';
import {RefillSections} from './RefillSections';

const DAY_COUNTS = {week: 7, month: 30};

type MedicineInsightsProps = {data: MemberData};

export const MedicineInsights = ({data}: MedicineInsightsProps): ReactNode => {
  const {t} = useTranslation('insights');
  const {now, today} = useMemberTime(data.member);
  const [period, setPeriod] = useState<keyof typeof DAY_COUNTS>('week');
  const memberId = data.member.id;
  const startDate = addDays(today, 1 - DAY_COUNTS[period]);
  const doses = useMemo(
    () => listCountedDoses(data, startDate, now),
    [data, startDate, now],
  );
  const overviews = useMemo(
    () => listMedicineOverviews(data, now),
    [data, now],
  );
  const countedMedicineIds = new Set(doses.map(dose => dose.medicine.id));

  return (
    <>
      <SegmentedControl
        options={[
          {value: 'week', label: t('dayCount', {count: DAY_COUNTS.week})},
          {value: 'month', label: t('dayCount', {count: DAY_COUNTS.month})},
        ]}
        value={period}
        onChange={setPeriod}
      />
      <Card style={styles.card}>
        <AdherenceFigure
          adherence={calculateAdherence(doses)}
          listParams={{memberId, startDate}}
        />
        {doses.length > 0 && (
          <AdherenceChart
            doses={doses}
            dateRange={{startDate, endDate: today}}
          />
        )}
      </Card>
      <RefillSections member={data.member} overviews={overviews} />
      {doses.length > 0 && (
        <>
          <SectionTitle title={t('adherence.byMedicine')} />
          <ListCard>
            {overviews
              .filter(({medicine}) => countedMedicineIds.has(medicine.id))
              .map(state => (
                <MedicineAdherenceRow
                  key={state.medicine.id}
                  memberId={memberId}
                  state={state}
                  doses={doses}
                  startDate={startDate}
                />
              ))}
          </ListCard>
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({card: {gap: spacing.card}});
