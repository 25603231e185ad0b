import {getCountry, getTimeZone, uses24HourClock} from 'react-native-localize';
import type {DeviceLocale} from '../shared/services/deviceServices';

// react-native-localize does not report the date order.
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
