import {i18n} from '../../shared/i18n';
import {
  convertToInstant,
  convertToLocalTime,
  countDaysBetween,
  getTimeZoneCity,
  splitLocalDate,
  type DateTimeFormatter,
  type LocalDate,
  type LocalTime,
} from '../../shared/time';

/** "London (3:00 AM your time)", or null when both zones show the same time. */
export const formatZoneNote = (
  {localDate, timeOfDay}: LocalTime,
  zones: {memberTimeZone: string; deviceTimeZone: string},
  {formatTime, formatDate}: DateTimeFormatter,
): string | null => {
  if (zones.memberTimeZone === zones.deviceTimeZone) {
    return null;
  }
  const deviceTime = convertToLocalTime(
    convertToInstant(localDate, timeOfDay, zones.memberTimeZone),
    zones.deviceTimeZone,
  );
  const city = getTimeZoneCity(zones.memberTimeZone);
  const time = formatTime(deviceTime.timeOfDay);
  if (deviceTime.localDate !== localDate) {
    const weekday = formatDate(deviceTime.localDate, 'weekday');
    return i18n.t('doses:time.zoneNoteWithDay', {city, time, weekday});
  }
  return deviceTime.timeOfDay === timeOfDay
    ? null
    : i18n.t('doses:time.zoneNote', {city, time});
};

/** "at 8:00 AM", "yesterday at 8:00 AM" or "on 3 February at 8:00 AM". */
export const formatTimePhrase = (
  {localDate, timeOfDay}: LocalTime,
  today: LocalDate,
  {formatTime, formatRelativeDate}: DateTimeFormatter,
): string => {
  const time = formatTime(timeOfDay);
  switch (countDaysBetween(today, localDate)) {
    case -1:
      return i18n.t('doses:time.yesterdayAt', {time});
    case 0:
      return i18n.t('doses:time.at', {time});
    case 1:
      return i18n.t('doses:time.tomorrowAt', {time});
    default: {
      const date = formatRelativeDate(localDate, today);
      return i18n.t('doses:time.onDateAt', {date, time});
    }
  }
};

/** "Tomorrow, 2 February" or "Wednesday, 3 February", with the year unless `today` shares it. */
export const formatDayHeading = (
  localDate: LocalDate,
  today: LocalDate,
  {formatDate, formatRelativeDate}: DateTimeFormatter,
): string => {
  const isSameYear =
    splitLocalDate(localDate).year === splitLocalDate(today).year;
  return i18n.t('doses:time.dayHeading', {
    day:
      Math.abs(countDaysBetween(today, localDate)) <= 1
        ? formatRelativeDate(localDate, today)
        : formatDate(localDate, 'weekday'),
    date: formatDate(localDate, isSameYear ? 'long' : 'withYear'),
  });
};
