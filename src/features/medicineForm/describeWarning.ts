import {i18n} from '../../shared/i18n';
import type {DateTimeFormatter, LocalDate, LocalTime} from '../../shared/time';
import {formatTimePhrase} from '../doses/formatMemberTime';
import {formatList} from '../medicines/describeSchedule';
import {formatDose} from '../medicines/formatDose';
import {formatDuration} from '../reminders/formatDuration';
import type {ChangeWarning, DoseAmount} from './assessDraft';

const t = i18n.getFixedT(null, 'medicineForm');

/** "today at 8:00 PM" or "on 3 February at 8:00 AM". */
export const formatDoseTime = (
  localTime: LocalTime,
  today: LocalDate,
  formatter: DateTimeFormatter,
): string =>
  localTime.localDate === today
    ? t('todayAt', {time: formatter.formatTime(localTime.timeOfDay)})
    : formatTimePhrase(localTime, today, formatter);

const preventLineBreaks = (text: string): string =>
  text.replace(/ /g, '\u00A0');

const formatAmount = ({doseQty, doseUnit, strength}: DoseAmount): string => {
  const amount = preventLineBreaks(formatDose(doseQty, doseUnit));
  return strength
    ? t('warnings.amountOf', {amount, strength: preventLineBreaks(strength)})
    : amount;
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
    case 'changedGap':
      return t('warnings.changedGap', {
        gap: formatDuration(warning.gapMs),
        usualGap: formatDuration(warning.usualGapMs),
      });
    case 'mixedTotal':
      return t('warnings.mixedTotal', {
        total: formatList(warning.totals.map(formatAmount)),
      });
  }
};
