import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  listRecentDoses,
  RECENT_DAY_COUNT,
} from '../../features/doses/listRecentDoses';
import {
  formatDose,
  joinNumbersToUnits,
} from '../../features/medicines/formatDose';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {ListCard, ListRow, Row, SectionTitle, Text} from '../../shared/ui';
import {DoseStatusBadge} from '../doses/DoseStatusBadge';
import {useMemberTime} from '../doses/useMemberTime';
import type {MedicineProps} from './useMedicine';

export const RecentDoses = ({
  data,
  overview: {medicine},
}: MedicineProps): ReactNode => {
  const {t} = useTranslation('medicines');
  const navigation = useNavigation();
  const {formatRelativeDate, formatTime} = useDateTimeFormatter();
  const {now, today} = useMemberTime(data.member);
  const doses = useMemo(
    () => listRecentDoses(data, medicine, now),
    [data, medicine, now],
  );
  return (
    <>
      <SectionTitle title={t('detail.recentDoses')} />
      <ListCard>
        {doses.map(dose => (
          <Row
            key={dose.key}
            accessible
            wraps
            justify="space-between"
            style={styles.row}
          >
            <View style={styles.text}>
              <Text variant="itemTitle">
                {formatRelativeDate(dose.localDate, today)}
              </Text>
              <Text color="textSecondary">
                {formatTime(dose.timeOfDay)},{' '}
                {joinNumbersToUnits(formatDose(dose.doseQty, dose.doseUnit))}
              </Text>
            </View>
            <DoseStatusBadge status={dose.status} />
          </Row>
        ))}
        {doses.length === 0 ? (
          <Text color="textSecondary" style={styles.row}>
            {t('detail.noRecentDoses', {count: RECENT_DAY_COUNT})}
          </Text>
        ) : (
          <ListRow
            title={t('detail.allDoses')}
            onPress={() =>
              navigation.navigate(
                'Tabs',
                {screen: 'Reminders', params: {tab: 'history'}},
                {pop: true},
              )
            }
          />
        )}
      </ListCard>
    </>
  );
};

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.gap},
  text: {flexGrow: 1, flexBasis: '45%'},
});
