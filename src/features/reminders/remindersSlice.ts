import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {mapKeys, union} from 'es-toolkit';
import type {ReminderSound} from '../../shared/services/ReminderScheduler';
import type {RootState} from '../../shared/store/types';
import {DAY_MS} from '../../shared/time';
import type {SlotId} from '../doses/slots';
import {memberReplaced} from '../entities/entitiesSlice';
import {isSameSlot} from './reminder';

type Snooze = {slotId: SlotId; snoozedUntil: number};

/** Settings and history of this phone, which are never sent to the server. */
type RemindersState = {
  isSetupComplete: boolean;
  areMedicineNamesShown: boolean;
  sound: ReminderSound;
  snoozes: Snooze[];
  /** By medicine id: its latest stock entry when the low-stock notification was shown. */
  notifiedStockEntryIds: Record<string, string>;
  /** By member id: the phone's zones in which the member keeps their own zone's times. */
  acknowledgedTimeZones: Record<string, string[]>;
  /** By the id of a replaced member, which a displayed notification can still carry. */
  replacementMemberIds: Record<string, string>;
};

declare module '../../shared/store/types' {
  interface RootState {
    reminders: RemindersState;
  }
}

const initialState: RemindersState = {
  isSetupComplete: false,
  areMedicineNamesShown: false,
  sound: 'chime',
  snoozes: [],
  notifiedStockEntryIds: {},
  acknowledgedTimeZones: {},
  replacementMemberIds: {},
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    reminderSetupCompleted: state => {
      state.isSetupComplete = true;
    },
    medicineNamesShownChanged: (state, {payload}: PayloadAction<boolean>) => {
      state.areMedicineNamesShown = payload;
    },
    reminderSoundChanged: (state, {payload}: PayloadAction<ReminderSound>) => {
      state.sound = payload;
    },
    slotSnoozed: (state, {payload}: PayloadAction<Snooze>) => {
      state.snoozes = state.snoozes
        .filter(
          ({slotId, snoozedUntil}) =>
            !isSameSlot(slotId, payload.slotId) &&
            snoozedUntil > payload.snoozedUntil - DAY_MS,
        )
        .concat(payload);
    },
    lowStockNotified: (
      state,
      {payload}: PayloadAction<{medicineId: string; stockEntryId: string}>,
    ) => {
      state.notifiedStockEntryIds[payload.medicineId] = payload.stockEntryId;
    },
    timeZoneAcknowledged: (
      {acknowledgedTimeZones},
      {payload}: PayloadAction<{memberId: string; timeZone: string}>,
    ) => {
      acknowledgedTimeZones[payload.memberId] = union(
        acknowledgedTimeZones[payload.memberId] ?? [],
        [payload.timeZone],
      );
    },
    deviceTimeZoneAdopted: (
      state,
      {payload}: PayloadAction<{memberId: string}>,
    ) => {
      delete state.acknowledgedTimeZones[payload.memberId];
    },
  },
  extraReducers: builder =>
    builder.addCase(memberReplaced, (state, {payload}) => {
      const {memberId, replacedByMemberId} = payload;
      for (const {slotId} of state.snoozes) {
        if (slotId.memberId === memberId) {
          slotId.memberId = replacedByMemberId;
        }
      }
      state.acknowledgedTimeZones = mapKeys(
        state.acknowledgedTimeZones,
        (_timeZones, id) => (id === memberId ? replacedByMemberId : id),
      );
      state.replacementMemberIds[memberId] = replacedByMemberId;
    }),
});

export const {
  reminderSetupCompleted,
  medicineNamesShownChanged,
  reminderSoundChanged,
  slotSnoozed,
  lowStockNotified,
  timeZoneAcknowledged,
  deviceTimeZoneAdopted,
} = remindersSlice.actions;

export const selectIsReminderSetupComplete = (state: RootState): boolean =>
  state.reminders.isSetupComplete;

export const selectAreMedicineNamesShown = (state: RootState): boolean =>
  state.reminders.areMedicineNamesShown;

export const selectReminderSound = (state: RootState): ReminderSound =>
  state.reminders.sound;
