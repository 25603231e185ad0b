import type {DeviceLocale} from '../../src/shared/services/deviceServices';

export class FakeDeviceLocale implements DeviceLocale {
  timeZone = 'Europe/London';
  dateTimeSettings = {uses24HourClock: false, isMonthFirst: false};

  getTimeZone() {
    return this.timeZone;
  }

  getRegionCode() {
    return 'GB';
  }

  getDateTimeSettings() {
    return this.dateTimeSettings;
  }
}
