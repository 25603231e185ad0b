import {groupBy} from 'es-toolkit';
import type {LabReading} from '../../shared/api/types';
import {DAY_MS} from '../../shared/time';

/** Fractions of the plot area, from its left and bottom edges. */
type ChartPoint = {x: number; y: number};

/** Maps the smallest of `values` to 0 and the largest to 1, or all to 0.5 when they are equal. */
const createScale = (values: number[]): ((value: number) => number) => {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  return value => (range === 0 ? 0.5 : (value - minimum) / range);
};

/** Spaces readings by date. Those of one date are spread over that day, so none hides another. */
export const listChartPoints = (
  sortedReadings: Pick<LabReading, 'takenOn' | 'value'>[],
): ChartPoint[] => {
  const samples = Object.values(
    groupBy(sortedReadings, reading => reading.takenOn),
  ).flatMap(dateReadings =>
    dateReadings.map(({takenOn, value}, index) => ({
      instant: Date.parse(takenOn) + (DAY_MS * index) / dateReadings.length,
      value,
    })),
  );
  const scaleX = createScale(samples.map(sample => sample.instant));
  const scaleY = createScale(samples.map(sample => sample.value));
  return samples.map(({instant, value}) => ({
    x: scaleX(instant),
    y: scaleY(value),
  }));
};
