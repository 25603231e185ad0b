import {i18n} from '../../shared/i18n';
import {MINUTE_MS} from '../../shared/time';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

/** "11 hours 55 minutes" or "2 days 3 hours". Rounds up to a whole minute. */
export const formatDuration = (durationMs: number): string => {
  const minuteCount = Math.ceil(durationMs / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const parts = [
    {unit: 'days', count: Math.floor(hourCount / HOURS_PER_DAY)},
    {unit: 'hours', count: hourCount % HOURS_PER_DAY},
    {unit: 'minutes', count: minuteCount % MINUTES_PER_HOUR},
  ] as const;
  return parts
    .filter(({count}) => count > 0)
    .map(({unit, count}) =>
      i18n.t(`timeZone.${unit}`, {ns: 'reminders', count}),
    )
    .join(' ');
};
