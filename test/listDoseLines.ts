import type {AppStore} from '../src/app/store/createStore';
import {listDoses} from '../src/features/doses/listDoses';
import {formatDoseDirections} from '../src/features/medicines/formatDose';
import {getMemberData} from './createTestStore';

/** Returns one line per dose: "02-01 08:00 1 tablet, after food". Dates are `MM-DD` in 2027. */
export const listDoseLines = (
  store: AppStore,
  startDay: string,
  endDay = startDay,
) =>
  listDoses(
    getMemberData(store),
    {startDate: `2027-${startDay}`, endDate: `2027-${endDay}`},
    store.extra.services.clock.getTime(),
  ).map(({localDate, timeOfDay, doseQty, doseUnit, medicine, status}) => {
    const line = `${localDate.slice(5)} ${timeOfDay} ${formatDoseDirections(doseQty, doseUnit, medicine)}`;
    return status === 'pending' ? line : `${line} (${status})`;
  });
