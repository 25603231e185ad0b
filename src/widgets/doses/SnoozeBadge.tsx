import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SlotId} from '../../features/doses/slots';
import {selectSnoozedUntil} from '../../features/reminders/snooze';
import {selectDeviceTimeZone} from '../../shared/store/deviceSlice';
import {useAppSelector, useDateTimeFormatter} from '../../shared/store/hooks';
import {convertToLocalTime} from '../../shared/time';
import {Badge} from '../../shared/ui';

type SnoozeBadgeProps = {slotId: SlotId};

/** A snooze belongs to this phone, so its time is in the phone's zone. */
export const SnoozeBadge = ({slotId}: SnoozeBadgeProps): ReactNode => {
  const {t} = useTranslation('doses');
  const {formatTime} = useDateTimeFormatter();
  const timeZone = useAppSelector(selectDeviceTimeZone);
  const snoozedUntil = useAppSelector(state =>
    selectSnoozedUntil(state, slotId),
  );
  if (snoozedUntil === null) {
    return null;
  }
  const time = formatTime(convertToLocalTime(snoozedUntil, timeZone).timeOfDay);
  return (
    <Badge tone="accent" icon={AlarmClock} label={t('snoozedUntil', {time})} />
  );
};
