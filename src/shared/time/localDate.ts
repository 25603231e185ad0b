import {DAY_MS} from './durations';

// Calendar arithmetic runs in UTC, so no result depends on the device's time zone.

/** `YYYY-MM-DD`. Compares chronologically as a string. */
export type LocalDate = string;

/** Both ends are inclusive. */
export type DateRange = {startDate: LocalDate; endDate: LocalDate};

type DateParts = {year: number; month: number; day: number};

const formatUtcDate = (instant: number): LocalDate =>
  new Date(instant).toISOString().slice(0, 10);

export const addDays = (localDate: LocalDate, dayCount: number): LocalDate =>
  formatUtcDate(Date.parse(localDate) + dayCount * DAY_MS);

/** Negative when `endDate` is before `startDate`. */
export const countDaysBetween = (
  startDate: LocalDate,
  endDate: LocalDate,
): number => (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;

export const listDates = ({startDate, endDate}: DateRange): LocalDate[] =>
  Array.from({length: countDaysBetween(startDate, endDate) + 1}, (_, index) =>
    addDays(startDate, index),
  );

/** 1 is Monday and 7 is Sunday. */
export const getIsoWeekday = (localDate: LocalDate): number =>
  new Date(localDate).getUTCDay() || 7;

/** `month` starts at 1. */
export const splitLocalDate = (localDate: LocalDate): DateParts => ({
  year: Number(localDate.slice(0, 4)),
  month: Number(localDate.slice(5, 7)),
  day: Number(localDate.slice(8, 10)),
});

/** A part outside its range carries over into the next larger part. */
export const buildLocalDate = ({year, month, day}: DateParts): LocalDate =>
  formatUtcDate(Date.UTC(year, month - 1, day));

export const countDaysInMonth = (year: number, month: number): number =>
  new Date(Date.UTC(year, month, 0)).getUTCDate();
