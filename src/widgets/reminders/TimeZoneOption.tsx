import {compact} from 'es-toolkit';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MemberData} from '../../features/entities/memberData';
import {formatDuration} from '../../features/reminders/formatDuration';
import {getTimeZoneOutcome} from '../../features/reminders/timeZoneChange';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {colors, radii, spacing} from '../../shared/theme';
import {getTimeZoneCity} from '../../shared/time';
import {Badge, Text} from '../../shared/ui';
import {OptionCard} from './OptionCard';
import {useDeviceTimeFormatter} from './useDeviceTimeFormatter';

type TimeZoneOptionProps = {
  data: MemberData;
  timeZone: string;
  isSelected: boolean;
  onPress: () => void;
};

export const TimeZoneOption = ({
  data,
  timeZone,
  ...optionProps
}: TimeZoneOptionProps): ReactNode => {
  const {t} = useTranslation('reminders');
  const now = useAppSelector(selectNow);
  const {formatInstant} = useDeviceTimeFormatter();
  const {lastTakenAt, nextReminderAt, passedReminderCount} = useMemo(
    () => getTimeZoneOutcome(data, timeZone, now),
    [data, timeZone, now],
  );
  const city = getTimeZoneCity(timeZone);
  const nextReminder = nextReminderAt
    ? formatInstant(nextReminderAt)
    : t('timeZone.noNextReminder');
  const gap =
    lastTakenAt !== null &&
    nextReminderAt !== null &&
    t('timeZone.gap', {
      gap: formatDuration(nextReminderAt - lastTakenAt),
      time: formatInstant(lastTakenAt),
    });
  const warning =
    passedReminderCount > 0 &&
    t('timeZone.passed', {count: passedReminderCount, city});

  return (
    <OptionCard
      title={t(
        timeZone === data.member.timeZone ? 'timeZone.keep' : 'timeZone.use',
        {city},
      )}
      description={compact([
        `${t('timeZone.nextReminder')}: ${nextReminder}`,
        gap,
        warning,
      ]).join('. ')}
      {...optionProps}
    >
      <View style={styles.details}>
        <Text color="textSecondary">{t('timeZone.nextReminder')}</Text>
        <Text variant="itemTitle">{nextReminder}</Text>
        {gap && <Text color="textSecondary">{gap}</Text>}
      </View>
      {warning && <Badge tone="warning" icon={TriangleAlert} label={warning} />}
    </OptionCard>
  );
};

const styles = StyleSheet.create({
  details: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
});
