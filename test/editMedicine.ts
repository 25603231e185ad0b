import type {AppStore} from '../src/app/store/createStore';
import {answerDoses} from '../src/features/doses/answerDoses';
import {findReviewError} from '../src/features/medicineForm/findReviewError';
import {createEditOrigin} from '../src/features/medicineForm/formOrigin';
import {
  ALL_TIMES_KEY,
  type MedicineFormValues,
} from '../src/features/medicineForm/formValues';
import {createReview} from '../src/features/medicineForm/review';
import {saveMedicine} from '../src/features/medicineForm/saveMedicine';
import {listScheduleVersions} from '../src/features/medicines/scheduleVersions';
import type {Mutation} from '../src/shared/api/types';
import {createTestStore, getMemberData} from './createTestStore';
import {getStockQuantity} from './doseQueries';
import {MEMBER_ID} from './factories/accounts';
import {createEditableMedicine, MEDICINE_ID} from './factories/medicineChanges';
import {
  createDailySchedules,
  type MedicineOptions,
} from './factories/medicines';

export const FROM_NOW = {changeDateChoice: 'today'} as const;
export const FROM_TOMORROW = {changeDateChoice: 'tomorrow'} as const;

type Changes = Partial<MedicineFormValues>;

/** Changed form values, or a function that derives them from the current ones. */
type Edit = Changes | ((values: MedicineFormValues) => Changes);

export const changeAmount = (amount: string): Edit => ({
  amounts: {[ALL_TIMES_KEY]: amount},
});

export const changeTime =
  (previousTime: string, timeOfDay: string): Edit =>
  ({doseTimes}) => ({
    doseTimes: doseTimes.map(doseTime =>
      doseTime.timeOfDay === previousTime ? {...doseTime, timeOfDay} : doseTime,
    ),
  });

export const createDailyVersion = (...times: string[]) => ({
  schedules: createDailySchedules(...times),
});

const createEditReview = (store: AppStore, edits: Edit[]) => {
  const data = getMemberData(store);
  const now = store.extra.services.clock.getTime();
  const origin = createEditOrigin(data, MEDICINE_ID, now);
  if (!origin) {
    throw new Error(`medicineId=${MEDICINE_ID} is not in the store`);
  }
  let values = origin.initialValues;
  for (const edit of edits) {
    values = {...values, ...(typeof edit === 'function' ? edit(values) : edit)};
  }
  return createReview(origin, values, {data, now});
};

/** A store with one medicine that a test edits through the form's rules. Times are `MM-DDTHH:mm`. */
export const createEditFixture = async (
  now: string,
  medicine: MedicineOptions = {},
  storedEdits: Mutation[] = [],
) => {
  const {store, services} = await createTestStore({
    now: `2027-${now}Z`,
    mutations: [...createEditableMedicine(medicine), ...storedEdits],
  });

  const saveEdit = async (...edits: Edit[]) => {
    const review = createEditReview(store, edits);
    const error = findReviewError(review);
    if (error) {
      throw new Error(
        `the review rejected ${error.fieldName}: ${error.message}`,
      );
    }
    const {origin, values} = review.draft;
    await store.dispatch(saveMedicine(MEMBER_ID, origin, values));
  };

  return {
    store,
    saveEdit,
    reviewEdit: (...edits: Edit[]) => createEditReview(store, edits),
    setTime: (time: string) => {
      services.clock.time = Date.parse(`2027-${time}Z`);
    },
    takeDose: (day: string, timeOfDay: string) =>
      store.dispatch(
        answerDoses(
          {memberId: MEMBER_ID, localDate: `2027-${day}`, timeOfDay},
          {status: 'taken'},
        ),
      ),
    getStock: () => getStockQuantity(store, MEDICINE_ID),
    listVersions: () => listScheduleVersions(getMemberData(store), MEDICINE_ID),
  };
};
