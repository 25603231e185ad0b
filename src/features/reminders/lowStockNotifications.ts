import type {Member} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';
import type {
  NotificationRequest,
  RefillTarget,
} from '../../shared/services/ReminderScheduler';
import {commitAction} from '../../shared/store/commitAction';
import type {AppThunk, RootState} from '../../shared/store/types';
import type {MemberData} from '../entities/memberData';
import {formatMedicineName} from '../medicines/formatDose';
import {listMedicineOverviews} from '../stock/medicineOverviews';
import {lowStockNotified, selectAreMedicineNamesShown} from './remindersSlice';
import {selectReminderPermissions} from './reminderStatusSlice';
import {listNotifiedMembers} from './selectors';

const t = i18n.getFixedT(null, 'reminders');

type LowStock = {
  member: Member;
  medicineId: string;
  medicineName: string;
  stockEntryId: string;
};

const listLowStocks = (data: MemberData, now: number): LowStock[] =>
  listMedicineOverviews(data, now).flatMap(({medicine, version, stock}) =>
    stock?.isLow && stock.latestEntryId
      ? {
          member: data.member,
          medicineId: medicine.id,
          medicineName: formatMedicineName(medicine.name, version.strength),
          stockEntryId: stock.latestEntryId,
        }
      : [],
  );

const createLowStockRequest = (
  state: RootState,
  {member, medicineId, medicineName}: LowStock,
  now: number,
): NotificationRequest => ({
  id: `${member.id}/${medicineId}/lowStock`,
  triggerAt: now,
  title: t('notification.lowStockTitle', {name: member.name}),
  body: selectAreMedicineNamesShown(state)
    ? t('notification.lowStockNamed', {medicine: medicineName})
    : t('notification.lowStock'),
  sound: 'default',
  actions: [],
  target: {type: 'refill', memberId: member.id, medicineId},
});

export const isStockLow = (
  state: RootState,
  {memberId, medicineId}: RefillTarget,
  now: number,
): boolean =>
  listNotifiedMembers(state)
    .filter(data => data.member.id === memberId)
    .flatMap(data => listLowStocks(data, now))
    .some(lowStock => lowStock.medicineId === medicineId);

/** Notifies once per medicine and latest refill or count. */
export const notifyLowStock =
  (): AppThunk =>
  async (dispatch, getState, {services: {clock, reminderScheduler}}) => {
    const state = getState();
    if (!selectReminderPermissions(state).notifications) {
      return;
    }
    const now = clock.getTime();
    const lowStocks = listNotifiedMembers(state)
      // Until a pull ends, a dose can be present without the refill that followed it.
      .filter(data => data.syncedVersion >= data.member.version)
      .flatMap(data => listLowStocks(data, now));
    for (const lowStock of lowStocks) {
      const {medicineId, stockEntryId} = lowStock;
      if (state.reminders.notifiedStockEntryIds[medicineId] !== stockEntryId) {
        await reminderScheduler.display(
          createLowStockRequest(state, lowStock, now),
        );
        await dispatch(
          commitAction(lowStockNotified({medicineId, stockEntryId})),
        );
      }
    }
  };
