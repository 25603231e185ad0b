import type {LabReading} from '../../src/shared/api/types';
import {addDays} from '../../src/shared/time';

/** One reading a week, the last on 2027-01-08. */
export const createWeeklyReadings = (
  values: number[],
  overrides: Partial<LabReading> = {},
): Partial<LabReading>[] =>
  values.map((value, index) => ({
    value,
    takenOn: addDays('2027-01-08', 7 * (index + 1 - values.length)),
    ...overrides,
  }));
