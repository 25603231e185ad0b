import {answerDoses, type Answer} from '../src/features/doses/answerDoses';
import {listDoses} from '../src/features/doses/listDoses';
import {listSlotDoses} from '../src/features/doses/slots';
import {
  listUndoableAnswers,
  undoAnswers,
} from '../src/features/doses/undoAnswers';
import {calculateStock} from '../src/features/stock/calculateStock';
import type {Mutation} from '../src/shared/api/types';
import {splitLocalDateTime, type LocalDateTime} from '../src/shared/time';
import {createTestStore, getMemberData} from './createTestStore';
import {MEMBER_ID} from './factories/accounts';
import {createEditableMedicine, MEDICINE_ID} from './factories/medicineChanges';
import type {MedicineOptions} from './factories/medicines';

/**
 * A store with one medicine, `MEDICINE_ID`, at 2027-02-01T07:00. Times are local, which in the
 * member's zone equals UTC until the end of March.
 */
export const createMedicineStore = async (
  medicine: MedicineOptions = {},
  edits: Mutation[] = [],
) => {
  const {store, services} = await createTestStore({
    now: '2027-02-01T07:00Z',
    mutations: [...createEditableMedicine(medicine), ...edits],
  });
  const {clock} = services;
  const getData = () => getMemberData(store);

  const setTime = (time: LocalDateTime) => {
    clock.time = Date.parse(`${time}Z`);
  };

  /** Advances the clock to the dose's time if that is later. */
  const answerDose = (time: LocalDateTime, answer: Answer) => {
    clock.time = Math.max(clock.time, Date.parse(`${time}Z`));
    const slotId = {memberId: MEMBER_ID, ...splitLocalDateTime(time)};
    return store.dispatch(answerDoses(slotId, answer));
  };

  return {
    store,
    clock,
    getData,
    setTime,
    answerDose,
    takeDoses: async (...times: LocalDateTime[]) => {
      for (const time of times) {
        await answerDose(time, {status: 'taken'});
      }
    },
    undoDose: (time: LocalDateTime) => {
      const doses = listSlotDoses(
        getData(),
        splitLocalDateTime(time),
        clock.time,
      );
      return store.dispatch(
        undoAnswers(MEMBER_ID, listUndoableAnswers(doses, clock.time)),
      );
    },
    getStock: () => calculateStock(getData(), MEDICINE_ID, clock.time),
    listDosesBetween: (startDate: string, endDate: string) =>
      listDoses(getData(), {startDate, endDate}, clock.time),
  };
};
