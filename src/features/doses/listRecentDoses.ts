import type {Medicine} from '../../shared/api/types';
import {addDays, convertToLocalTime} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import type {Dose} from './dose';
import {listDoses} from './listDoses';

export const RECENT_DAY_COUNT = 90;

const MAX_DOSE_COUNT = 5;
const DAYS_PER_BATCH = 6;

/** Returns the medicine's latest answered or missed doses, newest first. */
export const listRecentDoses = (
  data: MemberData,
  medicine: Medicine,
  now: number,
): Dose[] => {
  const today = convertToLocalTime(now, data.member.timeZone).localDate;
  const doses: Dose[] = [];
  for (
    let dayOffset = 0;
    dayOffset < RECENT_DAY_COUNT && doses.length < MAX_DOSE_COUNT;
    dayOffset += DAYS_PER_BATCH
  ) {
    const endDate = addDays(today, -dayOffset);
    const startDate = addDays(endDate, 1 - DAYS_PER_BATCH);
    doses.push(
      ...listDoses(data, {startDate, endDate}, now, [medicine])
        .filter(dose => dose.status !== 'pending')
        .reverse(),
    );
  }
  return doses.slice(0, MAX_DOSE_COUNT);
};
