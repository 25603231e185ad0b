import {weakMapMemoize} from '@reduxjs/toolkit';
import {sumBy} from 'es-toolkit';
import type {DoseUnit, Medicine, Member} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';
import type {NotificationRequest} from '../../shared/services/ReminderScheduler';
import {selectDateTimeFormatter} from '../../shared/store/deviceSlice';
import type {RootState} from '../../shared/store/types';
import {
  buildLocalDateTime,
  getTimeZoneCity,
  type DateTimeFormatter,
  type TimeOfDay,
} from '../../shared/time';
import {
  formatDoseDirections,
  formatMedicineName,
} from '../medicines/formatDose';
import {isInDeviceTimeZone} from './isInDeviceTimeZone';
import {isReminderMissed, type Reminder} from './reminder';
import {
  selectAreMedicineNamesShown,
  selectReminderSound,
} from './remindersSlice';

export type ReminderKind =
  'reminder' | 'followUp15' | 'followUp30' | 'snooze' | 'catchUp';

type Message = Pick<NotificationRequest, 'body' | 'actions'>;

// Estimates what an expanded notification shows. "Taken all" must not cover a hidden medicine.
const MAX_LINE_COUNT = 9;
const CHARACTERS_PER_LINE = 40;

const t = i18n.getFixedT(null, 'reminders');

// A plan repeats the same few sentences for each day, and translating each again is slow.
const formatTitle = weakMapMemoize(
  (
    {name, timeZone}: Member,
    timeOfDay: TimeOfDay,
    count: number,
    isDeviceZone: boolean,
    {formatTime}: DateTimeFormatter,
  ): string =>
    t(isDeviceZone ? 'notification.title' : 'notification.titleInZone', {
      name,
      count,
      time: formatTime(timeOfDay),
      city: getTimeZoneCity(timeZone),
    }),
);

const formatCount = weakMapMemoize((isFirst: boolean, count: number): string =>
  t(isFirst ? 'notification.due' : 'notification.unmarked', {count}),
);

const formatDoseLine = weakMapMemoize(
  (
    medicine: Medicine,
    strength: string | null,
    doseQty: number,
    doseUnit: DoseUnit,
  ): string =>
    t('notification.doseLine', {
      medicine: formatMedicineName(medicine.name, strength),
      directions: formatDoseDirections(doseQty, doseUnit, medicine),
    }),
);

const createMessage = (
  state: RootState,
  reminder: Reminder,
  triggerAt: number,
): Message => {
  const {doses, slotId, scheduledAt} = reminder;
  // Without its date and with buttons, it could be mistaken for today's reminder.
  if (isReminderMissed(reminder)) {
    const {formatDate} = selectDateTimeFormatter(state);
    const date = formatDate(slotId.localDate, 'withWeekday');
    return {body: t('notification.missed', {date}), actions: []};
  }
  const isFirst = triggerAt <= scheduledAt;
  const summary = formatCount(isFirst, doses.length);
  if (!selectAreMedicineNamesShown(state)) {
    return {body: summary, actions: ['snooze']};
  }
  const lines = doses.map(({medicine, strength, doseQty, doseUnit}) =>
    formatDoseLine(medicine, strength, doseQty, doseUnit),
  );
  const wrappedLineCount = sumBy(lines, line =>
    Math.ceil(line.length / CHARACTERS_PER_LINE),
  );
  if (wrappedLineCount > MAX_LINE_COUNT) {
    const names = doses.map(dose => dose.medicine.name).join(', ');
    return {body: `${summary}\n${names}`, actions: ['snooze']};
  }
  return {
    body: (isFirst ? lines : [summary, ...lines]).join('\n'),
    actions: ['takenAll', 'snooze'],
  };
};

export const buildReminderId = (
  {slotId}: Reminder,
  kind: ReminderKind,
): string => `${slotId.memberId}/${buildLocalDateTime(slotId)}/${kind}`;

export const createDoseRequest = (
  state: RootState,
  reminder: Reminder,
  {id, triggerAt}: Pick<NotificationRequest, 'id' | 'triggerAt'>,
): NotificationRequest => ({
  id,
  triggerAt,
  title: formatTitle(
    reminder.member,
    reminder.slotId.timeOfDay,
    reminder.doses.length,
    isInDeviceTimeZone(state, reminder.member),
    selectDateTimeFormatter(state),
  ),
  ...createMessage(state, reminder, triggerAt),
  sound: selectReminderSound(state),
  target: {
    type: 'dose',
    slotId: reminder.slotId,
    doseKeys: reminder.doses.map(dose => dose.key),
  },
});
