import {upperFirst} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isActiveMedicine} from '../../features/doses/medicineState';
import {
  findNextOccurrence,
  getEarliestPendingTime,
} from '../../features/doses/upcomingOccurrences';
import {describeCourseEnd} from '../../features/medicines/describeSchedule';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {Card, DetailRow, DividedList} from '../../shared/ui';
import {AsNeededAction} from '../doses/AsNeededAction';
import {useMemberTime} from '../doses/useMemberTime';
import {TimelineReadBack} from './TimelineReadBack';
import {useDayAndTime} from './useDayAndTime';
import type {MedicineProps} from './useMedicine';

export const ScheduleCard = ({data, overview}: MedicineProps): ReactNode => {
  const {t} = useTranslation('medicines');
  const formatter = useDateTimeFormatter();
  const {now, today} = useMemberTime(data.member);
  const {formatLocalTime} = useDayAndTime(data.member);
  const {medicine, version, status} = overview;
  const nextDose =
    isActiveMedicine(overview) &&
    findNextOccurrence(data, medicine.id, getEarliestPendingTime(data, now));
  const courseEnd = describeCourseEnd(version, formatter);
  return (
    <Card style={styles.card}>
      <TimelineReadBack
        timeline={overview}
        mealRelation={medicine.mealRelation}
      />
      <AsNeededAction data={data} medicine={medicine} />
      <DividedList>
        {medicine.instructions ? (
          <DetailRow
            label={t('detail.directions')}
            value={upperFirst(medicine.instructions)}
          />
        ) : null}
        {nextDose && (
          <DetailRow
            label={t('detail.nextDose')}
            value={formatLocalTime(nextDose)}
          />
        )}
        <DetailRow
          label={t(
            version.startDate > today ? 'detail.starts' : 'detail.started',
          )}
          value={formatter.formatDate(version.startDate, 'withYear')}
        />
        {status !== 'stopped' && (
          <DetailRow
            label={t(status === 'finished' ? 'detail.ended' : 'detail.ends')}
            value={upperFirst(courseEnd ?? t('detail.noEnd'))}
          />
        )}
      </DividedList>
    </Card>
  );
};

const styles = StyleSheet.create({card: {paddingBottom: spacing.small}});
