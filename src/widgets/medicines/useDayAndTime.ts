import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import type {Member} from '../../shared/api/types';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {convertToLocalTime, type LocalTime} from '../../shared/time';
import {useMemberTime} from '../doses/useMemberTime';

type DayAndTimeFormatter = {
  formatLocalTime: (localTime: LocalTime) => string;
  formatInstant: (instant: number) => string;
};

/** Formats a time in the member's zone as a line of its own: "Today at 8:00 PM". */
export const useDayAndTime = (member: Member): DayAndTimeFormatter => {
  const {t} = useTranslation('medicines');
  const {formatRelativeDate, formatTime} = useDateTimeFormatter();
  const {today, getZoneNote} = useMemberTime(member);

  const formatLocalTime = (localTime: LocalTime) =>
    compact([
      t('detail.dateAtTime', {
        date: formatRelativeDate(localTime.localDate, today),
        time: formatTime(localTime.timeOfDay),
      }),
      getZoneNote(localTime),
    ]).join(' ');

  return {
    formatLocalTime,
    formatInstant: instant =>
      formatLocalTime(convertToLocalTime(instant, member.timeZone)),
  };
};
