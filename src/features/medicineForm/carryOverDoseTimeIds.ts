import {differenceBy, sortBy, uniqBy} from 'es-toolkit';
import type {Schedule} from '../../shared/api/types';
import {splitTimeOfDay, type TimeOfDay} from '../../shared/time';

export type DoseTime = Pick<Schedule, 'doseTimeId' | 'timeOfDay'>;

const getDoseTimeId = (doseTime: DoseTime): string => doseTime.doseTimeId;

const getMinuteOfDay = (timeOfDay: TimeOfDay): number => {
  const {hour, minute} = splitTimeOfDay(timeOfDay);
  return hour * 60 + minute;
};

const listMissingTimes = (source: DoseTime[], other: DoseTime[]): DoseTime[] =>
  differenceBy(uniqBy(source, getDoseTimeId), other, getDoseTimeId);

/**
 * Gives each added time the id of the nearest removed one, so that a dose that was answered today
 * is not asked for again after a preset or a delete-then-add has replaced its time.
 */
export const carryOverDoseTimeIds = (
  schedules: Schedule[],
  previousTimes: DoseTime[],
): Schedule[] => {
  const removedTimes = listMissingTimes(previousTimes, schedules);
  const pairs = listMissingTimes(schedules, previousTimes).flatMap(added =>
    removedTimes.map(removed => ({
      addedId: added.doseTimeId,
      removedId: removed.doseTimeId,
      distance: Math.abs(
        getMinuteOfDay(added.timeOfDay) - getMinuteOfDay(removed.timeOfDay),
      ),
    })),
  );
  const carriedIds = new Map<string, string>();
  for (const {addedId, removedId} of sortBy(pairs, ['distance'])) {
    if (
      !carriedIds.has(addedId) &&
      ![...carriedIds.values()].includes(removedId)
    ) {
      carriedIds.set(addedId, removedId);
    }
  }
  return schedules.map(schedule => ({
    ...schedule,
    doseTimeId: carriedIds.get(schedule.doseTimeId) ?? schedule.doseTimeId,
  }));
};
