import type {DeviceLocale} from '../../src/shared/services/deviceServices';
import type {DateTimeSettings} from '../../src/shared/time';

// Read on import, before the app replaces Intl.DateTimeFormat with a polyfill that knows neither
// the browser's zone nor its locale.
const browserFormat = new Intl.DateTimeFormat(navigator.language, {
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
});
const {timeZone, hour12} = browserFormat.resolvedOptions();
const isMonthFirst = browserFormat.formatToParts()[0]?.type === 'month';
const {region = 'US'} = new Intl.Locale(navigator.language).maximize();

export class BrowserDeviceLocale implements DeviceLocale {
  timeZone = timeZone;

  getTimeZone(): string {
    return this.timeZone;
  }

  getRegionCode(): string {
    return region;
  }

  getDateTimeSettings(): DateTimeSettings {
    return {uses24HourClock: !hour12, isMonthFirst};
  }
}
