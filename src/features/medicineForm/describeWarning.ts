import {compact} from 'es-toolkit';
import {i18n} from '../../shared/i18n';
import type {DateTimeFormatter, LocalDate, LocalTime} from '../../shared/time';
import {formatTimePhrase} from '../doses/formatMemberTime';
import {formatList} from '../medicines/describeSchedule';
import {formatDose} from '../medicines/formatDose';
import type {ChangeWarning, DoseAmount} from './assessDraft';

const t = i18n.getFixedT(null, 'medicineForm');

const MAX_HOURS_WITHOUT_DAYS = 47;

/** "today at 8:00 PM" or "on 3 February at 8:00 AM". */
export const formatDoseTime = (
  localTime: LocalTime,
  today: LocalDate,
  formatter: DateTimeFormatter,
): string =>
  localTime.localDate === today
    ? t('todayAt', {time: formatter.formatTime(localTime.timeOfDay)})
    : formatTimePhrase(localTime, today, formatter);

/** "1 hour", "22 hours 30 minutes" or "6 days". */
const formatGap = (minuteCount: number): string => {
  const hourCount = Math.floor(minuteCount / 60);
  const days =
    hourCount > MAX_HOURS_WITHOUT_DAYS ? Math.floor(hourCount / 24) : 0;
  const hours = hourCount - days * 24;
  const minutes = minuteCount % 60;
  return compact([
    days && i18n.t('dosage:dayCount', {count: days}),
    hours && t('hourCount', {count: hours}),
    minutes && t('minuteCount', {count: minutes}),
  ]).join(' ');
};

const formatAmount = ({doseQty, doseUnit, strength}: DoseAmount): string => {
  const amount = formatDose(doseQty, doseUnit);
  return strength ? t('warnings.amountOf', {amount, strength}) : amount;
};

export const describeWarning = (
  warning: ChangeWarning,
  today: LocalDate,
  formatter: DateTimeFormatter,
): string => {
  switch (warning.kind) {
    case 'droppedDose':
      return t('warnings.droppedDose', {
        time: formatDoseTime(warning.dose, today, formatter),
      });
    case 'shorterGap':
      return t('warnings.shorterGap', {
        gap: formatGap(warning.gapMinutes),
        usualGap: formatGap(warning.usualGapMinutes),
      });
    case 'mixedTotal':
      return t('warnings.mixedTotal', {
        total: formatList(warning.totals.map(formatAmount)),
      });
  }
};
