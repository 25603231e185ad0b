import {weakMapMemoize} from '@reduxjs/toolkit';
import type {DoseUnit, Medicine} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';
import type {NotificationRequest} from '../../shared/services/ReminderScheduler';
import {
  selectDateTimeFormatter,
  selectDeviceTimeZone,
  selectNow,
} from '../../shared/store/deviceSlice';
import type {RootState} from '../../shared/store/types';
import {buildLocalDateTime, getTimeZoneCity} from '../../shared/time';
import {
  formatDoseDirections,
  formatMedicineName,
} from '../medicines/formatDose';
import {isReminderMissed, type Reminder} from './reminder';
import {
  selectAreMedicineNamesShown,
  selectReminderSound,
} from './remindersSlice';
import {areTimeZonesEquivalent} from './timeZoneEquivalence';

export type ReminderKind = 'reminder' | 'followUp15' | 'followUp30' | 'snooze';

type Message = Pick<NotificationRequest, 'body' | 'actions'>;

// A phone cuts a longer list short, and "Taken all" must not cover a medicine that is hidden.
const MAX_LISTED_DOSE_COUNT = 6;
const MAX_LIST_LENGTH = 300;

const t = i18n.getFixedT(null, 'reminders');

// A plan repeats the same few sentences for each day, and translating them is its main cost.
const formatTitle = weakMapMemoize(
  (name: string, time: string, city: string | null, count: number): string =>
    city
      ? t('notification.titleInZone', {name, time, city, count})
      : t('notification.title', {name, time, count}),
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

const createTitle = (
  state: RootState,
  {member, slotId, doses}: Reminder,
): string => {
  const isDeviceZone = areTimeZonesEquivalent(
    member.timeZone,
    selectDeviceTimeZone(state),
    selectNow(state),
  );
  return formatTitle(
    member.name,
    selectDateTimeFormatter(state).formatTime(slotId.timeOfDay),
    isDeviceZone ? null : getTimeZoneCity(member.timeZone),
    doses.length,
  );
};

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
  const list = doses
    .map(({medicine, strength, doseQty, doseUnit}) =>
      formatDoseLine(medicine, strength, doseQty, doseUnit),
    )
    .join('\n');
  if (doses.length > MAX_LISTED_DOSE_COUNT || list.length > MAX_LIST_LENGTH) {
    const names = doses.map(dose => dose.medicine.name).join(', ');
    return {body: `${summary}\n${names}`, actions: ['snooze']};
  }
  return {
    body: isFirst ? list : `${summary}\n${list}`,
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
  title: createTitle(state, reminder),
  ...createMessage(state, reminder, triggerAt),
  sound: selectReminderSound(state),
  target: {
    type: 'dose',
    slotId: reminder.slotId,
    doseKeys: reminder.doses.map(dose => dose.key),
  },
});
