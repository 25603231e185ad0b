import {useMemo} from 'react';
import {
  formatDayHeading,
  formatTimePhrase,
  formatZoneNote,
} from '../../features/doses/formatMemberTime';
import type {Member} from '../../shared/api/types';
import {selectDeviceTimeZone, selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector, useDateTimeFormatter} from '../../shared/store/hooks';
import {
  convertToLocalTime,
  type LocalDate,
  type LocalTime,
} from '../../shared/time';

type MemberTime = {
  now: number;
  localNow: LocalTime;
  today: LocalDate;
  getZoneNote: (localTime: LocalTime) => string | null;
  /** "tomorrow at 8:00 AM", followed by the zone note if there is one. */
  describeTime: (localTime: LocalTime) => string;
  describeDate: (localDate: LocalDate) => string;
};

/** The clock in the member's zone, which can differ from the phone's. */
export const useMemberTime = ({timeZone}: Member): MemberTime => {
  const now = useAppSelector(selectNow);
  const deviceTimeZone = useAppSelector(selectDeviceTimeZone);
  const formatter = useDateTimeFormatter();

  return useMemo(() => {
    const localNow = convertToLocalTime(now, timeZone);
    const today = localNow.localDate;
    const zones = {memberTimeZone: timeZone, deviceTimeZone};
    const getZoneNote = (localTime: LocalTime) =>
      formatZoneNote(localTime, zones, formatter);
    const describeTime = (localTime: LocalTime) =>
      [formatTimePhrase(localTime, today, formatter), getZoneNote(localTime)]
        .filter(Boolean)
        .join(' ');
    const describeDate = (localDate: LocalDate) =>
      formatDayHeading(localDate, today, formatter);
    return {now, localNow, today, getZoneNote, describeTime, describeDate};
  }, [now, timeZone, deviceTimeZone, formatter]);
};
