import {createAnswerEvent} from '../../src/features/doses/answerDoses';
import type {Dose} from '../../src/features/doses/dose';
import {listDoses} from '../../src/features/doses/listDoses';
import type {MemberData} from '../../src/features/entities/memberData';
import type {DoseEvent} from '../../src/shared/api/types';
import {
  convertToLocalTime,
  MINUTE_MS,
  type LocalDate,
} from '../../src/shared/time';
import {USER_ID} from './accounts';

const MISSED_INTERVAL = 23;
const SKIPPED_INTERVAL = 37;
const MAX_DELAY_MINUTES = 17;
// The latest doses are all taken, so that Home opens without a question about a missed one.
const ALWAYS_TAKEN_COUNT = 10;

const createAnswers = (dose: Dose, indexFromEnd: number): DoseEvent[] => {
  const isRecent = indexFromEnd < ALWAYS_TAKEN_COUNT;
  if (!isRecent && indexFromEnd % MISSED_INTERVAL === 0) {
    return [];
  }
  const status =
    !isRecent && indexFromEnd % SKIPPED_INTERVAL === ALWAYS_TAKEN_COUNT
      ? 'skipped'
      : 'taken';
  const actedAt =
    dose.scheduledAt + (indexFromEnd % MAX_DELAY_MINUTES) * MINUTE_MS;
  return [createAnswerEvent(dose, {status}, {userId: USER_ID, now: actedAt})];
};

/** Answers the doses from `startDate` that would be missed at `now`; most are taken. */
export const createDoseHistory = (
  data: MemberData,
  startDate: LocalDate,
  now: number,
): DoseEvent[] => {
  const endDate = convertToLocalTime(now, data.member.timeZone).localDate;
  return listDoses(data, {startDate, endDate}, now)
    .filter(dose => dose.status === 'missed')
    .flatMap((dose, index, doses) => createAnswers(dose, doses.length - index));
};
