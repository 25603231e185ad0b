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
import {Badge, DividedList, Text} from '../../shared/ui';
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
  const details = compact([
    {
      label: t('timeZone.lastDose'),
      value: lastTakenAt
        ? formatInstant(lastTakenAt)
        : t('timeZone.noLastDose'),
    },
    {
      label: t('timeZone.nextReminder'),
      value: nextReminderAt
        ? formatInstant(nextReminderAt)
        : t('timeZone.noNextReminder'),
    },
    lastTakenAt &&
      nextReminderAt && {
        label: t('timeZone.gap'),
        value: formatDuration(nextReminderAt - lastTakenAt),
      },
  ]);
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
        ...details.map(({label, value}) => `${label}: ${value}`),
        warning,
      ]).join('. ')}
      {...optionProps}
    >
      {warning && <Badge tone="warning" icon={TriangleAlert} label={warning} />}
      <View style={styles.details}>
        <DividedList>
          {details.map(({label, value}) => (
            <View key={label} style={styles.row}>
              <Text color="textSecondary">{label}</Text>
              <Text variant="itemTitle">{value}</Text>
            </View>
          ))}
        </DividedList>
      </View>
    </OptionCard>
  );
};

const styles = StyleSheet.create({
  details: {
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  row: {paddingVertical: spacing.small},
});
