// Import this before any app module: the app replaces Intl.DateTimeFormat with a polyfill that
// knows neither the host's zone nor its locale.

const hostFormat = new Intl.DateTimeFormat(undefined, {
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
});
const {timeZone, hour12, locale} = hostFormat.resolvedOptions();

export const hostTimeZone = timeZone;

export const hostRegionCode = new Intl.Locale(locale).maximize().region ?? 'US';

export const hostDateTimeSettings = {
  uses24HourClock: !hour12,
  isMonthFirst: hostFormat.formatToParts()[0]?.type === 'month',
};
