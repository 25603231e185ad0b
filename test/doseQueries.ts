import type {AppStore} from '../src/app/store/createStore';
import {listDoses} from '../src/features/doses/listDoses';
import {calculateStock} from '../src/features/stock/calculateStock';
import type {LocalDate} from '../src/shared/time';
import {getMemberData} from './createTestStore';

const getTime = (store: AppStore) => store.extra.services.clock.getTime();

export const listStoredDoses = (
  store: AppStore,
  localDate: LocalDate = '2027-02-01',
  memberId?: string,
) =>
  listDoses(
    getMemberData(store, memberId),
    {startDate: localDate, endDate: localDate},
    getTime(store),
  );

export const listDoseStatuses = (
  store: AppStore,
  localDate?: LocalDate,
  memberId?: string,
) => listStoredDoses(store, localDate, memberId).map(dose => dose.status);

export const getStockQuantity = (store: AppStore, medicineId: string) =>
  calculateStock(getMemberData(store), medicineId, getTime(store));
