import {format} from 'date-fns/format';
import {i18n} from '../i18n';
import {countDaysBetween, splitLocalDate, type LocalDate} from './localDate';
import {splitTimeOfDay, type TimeOfDay} from './timeOfDay';

export type DateTimeSettings = {
  uses24HourClock: boolean;
  isMonthFirst: boolean;
};

const DATE_PATTERNS = {
  short: {dayFirst: 'd\u00A0MMM', monthFirst: 'MMM\u00A0d'},
  shortWithYear: {dayFirst: 'd\u00A0MMM yyyy', monthFirst: 'MMM\u00A0d, yyyy'},
  long: {dayFirst: 'd\u00A0MMMM', monthFirst: 'MMMM\u00A0d'},
  withYear: {dayFirst: 'd\u00A0MMMM yyyy', monthFirst: 'MMMM\u00A0d, yyyy'},
  withWeekday: {dayFirst: 'EEEE d\u00A0MMMM', monthFirst: 'EEEE, MMMM\u00A0d'},
  weekday: {dayFirst: 'EEEE', monthFirst: 'EEEE'},
  month: {dayFirst: 'MMMM yyyy', monthFirst: 'MMMM yyyy'},
};

type DateStyle = keyof typeof DATE_PATTERNS;

export type DateTimeFormatter = {
  /** "8:00 AM" with a no-break space, or "08:00". */
  formatTime: (timeOfDay: TimeOfDay) => string;
  /** As `formatTime`, but "8 AM" for a whole hour on a 12-hour clock. */
  formatShortTime: (timeOfDay: TimeOfDay) => string;
  formatDate: (localDate: LocalDate, style: DateStyle) => string;
  /** "Yesterday", "Today", "Tomorrow" or the date, with its year unless `today` shares it. */
  formatRelativeDate: (localDate: LocalDate, today: LocalDate) => string;
};

export const createDateTimeFormatter = ({
  uses24HourClock,
  isMonthFirst,
}: DateTimeSettings): DateTimeFormatter => {
  const formatTime = (timeOfDay: TimeOfDay): string => {
    if (uses24HourClock) {
      return timeOfDay;
    }
    const {hour} = splitTimeOfDay(timeOfDay);
    const meridiem = i18n.t(hour < 12 ? 'time.am' : 'time.pm');
    return `${hour % 12 || 12}${timeOfDay.slice(2)}\u00A0${meridiem}`;
  };

  const formatShortTime = (timeOfDay: TimeOfDay): string =>
    uses24HourClock ? timeOfDay : formatTime(timeOfDay).replace(':00', '');

  const formatDate = (localDate: LocalDate, style: DateStyle): string => {
    const {year, month, day} = splitLocalDate(localDate);
    const {dayFirst, monthFirst} = DATE_PATTERNS[style];
    // Noon exists on every date in every zone; midnight does not.
    return format(
      new Date(year, month - 1, day, 12),
      isMonthFirst ? monthFirst : dayFirst,
    );
  };

  const formatRelativeDate = (
    localDate: LocalDate,
    today: LocalDate,
  ): string => {
    switch (countDaysBetween(today, localDate)) {
      case -1:
        return i18n.t('date.yesterday');
      case 0:
        return i18n.t('date.today');
      case 1:
        return i18n.t('date.tomorrow');
      default: {
        const isSameYear =
          splitLocalDate(localDate).year === splitLocalDate(today).year;
        return formatDate(localDate, isSameYear ? 'long' : 'withYear');
      }
    }
  };

  return {formatTime, formatShortTime, formatDate, formatRelativeDate};
};
