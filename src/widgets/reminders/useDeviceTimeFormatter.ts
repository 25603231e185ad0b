import {useTranslation} from 'react-i18next';
import {selectDeviceTimeZone, selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector, useDateTimeFormatter} from '../../shared/store/hooks';
import {convertToLocalTime, splitLocalDate} from '../../shared/time';

type DeviceTimeFormatter = {
  /** "Friday 5 February", or the date with its year when that is not this year. */
  formatDay: (instant: number) => string;
  /** "Today at 8:00 PM". */
  formatInstant: (instant: number) => string;
};

/** Formats instants as the phone's clock shows them, whatever a member's zone is. */
export const useDeviceTimeFormatter = (): DeviceTimeFormatter => {
  const {t} = useTranslation('reminders');
  const {formatDate, formatRelativeDate, formatTime} = useDateTimeFormatter();
  const timeZone = useAppSelector(selectDeviceTimeZone);
  const now = useAppSelector(selectNow);
  const today = convertToLocalTime(now, timeZone).localDate;
  return {
    formatDay: instant => {
      const {localDate} = convertToLocalTime(instant, timeZone);
      const isThisYear =
        splitLocalDate(localDate).year === splitLocalDate(today).year;
      return formatDate(localDate, isThisYear ? 'withWeekday' : 'withYear');
    },
    formatInstant: instant => {
      const {localDate, timeOfDay} = convertToLocalTime(instant, timeZone);
      return t('dateAtTime', {
        date: formatRelativeDate(localDate, today),
        time: formatTime(timeOfDay),
      });
    },
  };
};
