import {buildLocalDate, countDaysInMonth, type LocalDate} from './localDate';
import {buildTimeOfDay, type TimeOfDay} from './timeOfDay';

export type DateInput = {day: string; month: string; year: string};

/** `meridiem` is null on a 24-hour clock. */
export type TimeInput = {
  hour: string;
  minute: string;
  meridiem: 'am' | 'pm' | null;
};

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;

const parseIntegerInRange = (
  text: string,
  min: number,
  max: number,
): number | null => {
  const digits = text.normalize('NFKC').trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max ? value : null;
};

/** Returns null for a date that does not exist and for a two-digit year, which is ambiguous. */
export const parseDateInput = (input: DateInput): LocalDate | null => {
  const year = parseIntegerInRange(input.year, MIN_YEAR, MAX_YEAR);
  const month = parseIntegerInRange(input.month, 1, 12);
  if (year === null || month === null) {
    return null;
  }
  const day = parseIntegerInRange(input.day, 1, countDaysInMonth(year, month));
  return day === null ? null : buildLocalDate({year, month, day});
};

/** An hour of 0 or above 12 is unambiguous, so it overrides `meridiem`. */
export const parseTimeInput = (input: TimeInput): TimeOfDay | null => {
  const hour = parseIntegerInRange(input.hour, 0, 23);
  const minute = parseIntegerInRange(input.minute.trim() || '0', 0, 59);
  if (hour === null || minute === null) {
    return null;
  }
  if (input.meridiem === null || hour === 0 || hour > 12) {
    return buildTimeOfDay(hour, minute);
  }
  return buildTimeOfDay(
    (hour % 12) + (input.meridiem === 'pm' ? 12 : 0),
    minute,
  );
};
