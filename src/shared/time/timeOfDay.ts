import type {LocalDate} from './localDate';

/** `HH:mm` on a 24-hour clock. Compares chronologically as a string. */
export type TimeOfDay = string;

/** `YYYY-MM-DDTHH:mm` without a zone. Compares chronologically as a string. */
export type LocalDateTime = string;

export type LocalTime = {localDate: LocalDate; timeOfDay: TimeOfDay};

export type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

const MINUTES_PER_DAY = 24 * 60;

export const splitTimeOfDay = (
  timeOfDay: TimeOfDay,
): {hour: number; minute: number} => ({
  hour: Number(timeOfDay.slice(0, 2)),
  minute: Number(timeOfDay.slice(3, 5)),
});

export const buildTimeOfDay = (hour: number, minute: number): TimeOfDay =>
  `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;

/** Wraps around midnight in both directions. */
export const addMinutes = (
  timeOfDay: TimeOfDay,
  minuteCount: number,
): TimeOfDay => {
  const {hour, minute} = splitTimeOfDay(timeOfDay);
  const remainder = (hour * 60 + minute + minuteCount) % MINUTES_PER_DAY;
  const minuteOfDay = (remainder + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return buildTimeOfDay(Math.floor(minuteOfDay / 60), minuteOfDay % 60);
};

export const getDayPeriod = (timeOfDay: TimeOfDay): DayPeriod => {
  if (timeOfDay < '04:00' || timeOfDay >= '21:00') {
    return 'night';
  }
  if (timeOfDay < '12:00') {
    return 'morning';
  }
  return timeOfDay < '17:00' ? 'afternoon' : 'evening';
};

export const buildLocalDateTime = ({
  localDate,
  timeOfDay,
}: LocalTime): LocalDateTime => `${localDate}T${timeOfDay}`;

export const splitLocalDateTime = (
  localDateTime: LocalDateTime,
): LocalTime => ({
  localDate: localDateTime.slice(0, 10),
  timeOfDay: localDateTime.slice(11, 16),
});
