import type {DeviceLocale} from '../../src/shared/services/deviceServices';
import type {DateTimeSettings} from '../../src/shared/time';
import {
  hostDateTimeSettings,
  hostRegionCode,
  hostTimeZone,
} from '../hostLocale';

export class BrowserDeviceLocale implements DeviceLocale {
  timeZone = hostTimeZone;

  getTimeZone(): string {
    return this.timeZone;
  }

  getRegionCode(): string {
    return hostRegionCode;
  }

  getDateTimeSettings(): DateTimeSettings {
    return hostDateTimeSettings;
  }
}
