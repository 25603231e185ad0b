import {getCountry, getTimeZone, uses24HourClock} from 'react-native-localize';
import type {DeviceLocale} from '../shared/services/deviceServices';

// The Intl polyfill holds only the locale "en", so it cannot report a region's date order.
const MONTH_FIRST_REGIONS = [
  'AS',
  'CA',
  'GU',
  'MH',
  'MP',
  'PH',
  'PR',
  'UM',
  'US',
  'VI',
];

export const nativeDeviceLocale: DeviceLocale = {
  getTimeZone,
  getRegionCode: getCountry,
  getDateTimeSettings: () => ({
    uses24HourClock: uses24HourClock(),
    isMonthFirst: MONTH_FIRST_REGIONS.includes(getCountry()),
  }),
};
