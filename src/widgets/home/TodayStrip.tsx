import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {buildSlotId, type Slot} from '../../features/doses/slots';
import {getSlotStatus} from '../../features/doses/slotStatus';
import type {Member} from '../../shared/api/types';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector, useDateTimeFormatter} from '../../shared/store/hooks';
import {colors, radii, spacing, tones, useIsNarrow} from '../../shared/theme';
import {getDayPeriod} from '../../shared/time';
import {
  Divider,
  Icon,
  layoutStyles,
  Row,
  Text,
  Touchable,
} from '../../shared/ui';
import {dayPeriodIcons} from '../doses/dayPeriodIcons';
import {statusAppearances} from '../doses/statusAppearances';

type TodayStripProps = {member: Member; slots: Slot[]; hasTitle: boolean};

export const TodayStrip = ({
  member,
  slots,
  hasTitle,
}: TodayStripProps): ReactNode => {
  const {t} = useTranslation(['home', 'doses']);
  const navigation = useNavigation();
  const now = useAppSelector(selectNow);
  const {formatTime, formatShortTime} = useDateTimeFormatter();
  const usesRows = useIsNarrow() || slots.length === 1;

  return (
    <View style={styles.strip}>
      {hasTitle && (
        <Row style={styles.title}>
          <Text variant="bodyStrong" color="textSecondary">
            {t('strip.title')}
          </Text>
          <View style={layoutStyles.fill}>
            <Divider />
          </View>
        </Row>
      )}
      {slots.map(slot => {
        const {timeOfDay} = slot;
        const status = getSlotStatus(slot.doses, now);
        const {icon, tone} = statusAppearances[status];
        const {foreground, background} = tones[tone];
        return (
          <Touchable
            key={timeOfDay}
            label={t('strip.label', {
              time: formatTime(timeOfDay),
              status: t(`doses:status.${status}`),
            })}
            onPress={() =>
              navigation.navigate('Dose', buildSlotId(member.id, slot))
            }
            style={[
              styles.slot,
              usesRows && styles.row,
              {backgroundColor: colors[background]},
            ]}
          >
            <Icon
              icon={
                status === 'pending'
                  ? dayPeriodIcons[getDayPeriod(timeOfDay)]
                  : icon
              }
              color={foreground}
            />
            <Text
              variant="bodyStrong"
              color={foreground}
              style={usesRows && layoutStyles.grow}
            >
              {formatShortTime(timeOfDay)}
            </Text>
            <Text color={foreground}>{t(`strip.${status}`)}</Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  title: {width: '100%'},
  slot: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.tiny,
    paddingVertical: spacing.small,
    borderRadius: radii.tile,
  },
  row: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
  },
});
