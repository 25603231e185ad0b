import {i18n} from '../../shared/i18n';
import type {DateTimeFormatter} from '../../shared/time';
import type {Adherence} from '../doses/calculateAdherence';
import {describeStatusCounts} from '../doses/describeDose';
import type {DailyAdherence} from './adherenceReport';

const t = i18n.getFixedT(null, 'insights');

const countDoses = ({
  takenCount,
  skippedCount,
  missedCount,
}: Adherence): number => takenCount + skippedCount + missedCount;

/** "26 of 28 doses taken" or "No doses to count". */
export const describeTakenCount = (adherence: Adherence): string =>
  t('adherence.taken', {
    takenCount: adherence.takenCount,
    count: countDoses(adherence),
  });

/** "1 skipped, 1 missed". Empty when there is neither. */
export const describeUntakenCounts = (adherence: Adherence): string =>
  describeStatusCounts({...adherence, takenCount: 0});

/** The text equivalent of the bar chart. It omits the days without a counted dose. */
export const describeDailyAdherence = (
  days: DailyAdherence[],
  {formatDate}: DateTimeFormatter,
): string =>
  [
    t('adherence.chart'),
    ...days
      .filter(({adherence}) => adherence.percent !== null)
      .map(({localDate, adherence}) =>
        t('adherence.chartDay', {
          date: formatDate(localDate, 'long'),
          takenCount: adherence.takenCount,
          doseCount: countDoses(adherence),
        }),
      ),
  ].join(' ');
