import Calculator from 'lucide-react-native/icons/calculator';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {StockHistoryItem} from '../../features/stock/stockHistory';
import type {Member} from '../../shared/api/types';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {convertToLocalTime, splitLocalDate} from '../../shared/time';
import {Card, IconTile, layoutStyles, Row, Text} from '../../shared/ui';
import {useMemberTime} from '../doses/useMemberTime';

const REASON_TILES = {
  refill: {icon: Plus, color: 'mint'},
  correction: {icon: Calculator, color: 'violet'},
  dose: {icon: Check, color: 'sky'},
} as const;

type StockHistoryRowProps = {member: Member; item: StockHistoryItem};

/** Shows no unit, since the medicine's unit may have changed since the entry. */
export const StockHistoryRow = ({
  member,
  item: {reason, startedAt, endedAt, doseCount, change, balance},
}: StockHistoryRowProps): ReactNode => {
  const {t} = useTranslation('stock');
  const {formatDate} = useDateTimeFormatter();
  const {today} = useMemberTime(member);
  const [start, end] = [startedAt, endedAt].map(instant => {
    const {localDate} = convertToLocalTime(instant, member.timeZone);
    const isThisYear =
      splitLocalDate(localDate).year === splitLocalDate(today).year;
    return formatDate(localDate, isThisYear ? 'short' : 'shortWithYear');
  });
  return (
    <Card accessible style={styles.card}>
      <Row>
        <IconTile {...REASON_TILES[reason]} />
        <View style={layoutStyles.fill}>
          <Text variant="itemTitle">
            {t(`history.${reason}`, {count: doseCount, change, balance})}
          </Text>
          <Row wraps justify="space-between" style={styles.details}>
            <Text color="textSecondary">
              {start === end ? end : t('history.dateRange', {start, end})}
            </Text>
            <Text variant="bodyStrong" color="accentText">
              {t('quantityLeft', {quantity: balance})}
            </Text>
          </Row>
        </View>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginTop: spacing.gap},
  details: {rowGap: 0, columnGap: spacing.card},
});
