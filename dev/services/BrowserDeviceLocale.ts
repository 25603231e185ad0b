import type {DeviceLocale} from '../../src/shared/services/deviceServices';
import type {DateTimeSettings} from '../../src/shared/time';

const browserFormat = new Intl.DateTimeFormat(undefined, {
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
});
const {timeZone, hour12, locale} = browserFormat.resolvedOptions();

export class BrowserDeviceLocale implements DeviceLocale {
  timeZone = timeZone;

  getTimeZone(): string {
    return this.timeZone;
  }

  getRegionCode(): string {
    return new Intl.Locale(locale).maximize().region ?? 'US';
  }

  getDateTimeSettings(): DateTimeSettings {
    return {
      uses24HourClock: !hour12,
      isMonthFirst: browserFormat.formatToParts()[0]?.type === 'month',
    };
  }
}
