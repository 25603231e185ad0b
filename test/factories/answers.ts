import {
  createAnswerEvent,
  type Answer,
} from '../../src/features/doses/answerDoses';
import {listSlotDoses} from '../../src/features/doses/slots';
import type {Member, Mutation} from '../../src/shared/api/types';
import {
  MINUTE_MS,
  splitLocalDateTime,
  type LocalDateTime,
} from '../../src/shared/time';
import {createMemberData, USER_ID} from './accounts';
import {createDailySchedules, createMedicineMutations} from './medicines';

type AnswerOptions = {
  status?: Answer['status'];
  userId?: string;
  /** Defaults to two minutes after the dose's time. */
  actedAt?: number;
  /** Defaults to every medicine of the slot. */
  medicineName?: string;
  member?: Partial<Member>;
};

/** Returns `mutations` followed by answers to the doses at `slotTimes`. */
export const appendAnswers = (
  mutations: Mutation[],
  slotTimes: LocalDateTime[],
  {
    status = 'taken',
    userId = USER_ID,
    actedAt,
    medicineName,
    member,
  }: AnswerOptions = {},
): Mutation[] => {
  const data = createMemberData(mutations, member);
  const answers = slotTimes
    .flatMap(slotTime => listSlotDoses(data, splitLocalDateTime(slotTime), 0))
    .filter(dose => !medicineName || dose.medicine.name === medicineName)
    .map((dose): Mutation => ({
      operation: 'create',
      entityType: 'doseEvents',
      row: createAnswerEvent(
        dose,
        {status},
        {userId, now: actedAt ?? dose.scheduledAt + 2 * MINUTE_MS},
      ),
    }));
  return [...mutations, ...answers];
};

/** Metformin 500 mg, daily at each of `times`. */
export const createMedicineAt = (...times: string[]): Mutation[] =>
  createMedicineMutations({
    version: {schedules: createDailySchedules(...times)},
  });
