import {addDays, type DateTimeFormatter} from '../../shared/time';

const REFERENCE_SUNDAY = '2023-12-31';

export const formatWeekday = (
  isoWeekday: number,
  {formatDate}: DateTimeFormatter,
): string => formatDate(addDays(REFERENCE_SUNDAY, isoWeekday), 'weekday');
