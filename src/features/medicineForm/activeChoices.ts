import {
  ALL_TIMES_KEY,
  ISO_WEEKDAYS,
  type AmountPattern,
  type EndMode,
  type DosageValues,
} from './formValues';

// One choice can rule out another. Screens, validation and conversion all read the result here.

export const canVaryByWeekday = ({frequency}: DosageValues): boolean =>
  frequency === 'daily' ||
  frequency === 'everyNHours' ||
  frequency === 'weekdays';

export const canVaryByTime = ({frequency, doseTimes}: DosageValues): boolean =>
  frequency !== 'asNeeded' && doseTimes.length > 1;

export const getAmountPattern = (values: DosageValues): AmountPattern =>
  values.frequency === 'asNeeded' ||
  (values.amountPattern === 'byWeekday' && !canVaryByWeekday(values))
    ? 'constant'
    : values.amountPattern;

export const hasAmountPerTime = (values: DosageValues): boolean =>
  values.isAmountByTime && canVaryByTime(values);

export const listAmountKeys = (values: DosageValues): string[] =>
  hasAmountPerTime(values)
    ? values.doseTimes.map(doseTime => doseTime.doseTimeId)
    : [ALL_TIMES_KEY];

export const hasChosenWeekdays = ({frequency}: DosageValues): boolean =>
  frequency === 'weekdays' || frequency === 'weekly';

export const listDoseWeekdays = (values: DosageValues): number[] =>
  hasChosenWeekdays(values)
    ? ISO_WEEKDAYS.filter(weekday => values.weekdays.includes(weekday))
    : ISO_WEEKDAYS;

export const isTaperStepOngoing = (
  values: DosageValues,
  stepIndex: number,
): boolean =>
  values.isLastStepOngoing && stepIndex === values.taperSteps.length - 1;

/** `taper` means that the medicine ends with its last taper step. */
export const getEndMode = (values: DosageValues): EndMode | 'taper' => {
  if (getAmountPattern(values) === 'taper' && !values.isLastStepOngoing) {
    return 'taper';
  }
  return values.frequency === 'asNeeded' && values.endMode === 'doseCount'
    ? 'none'
    : values.endMode;
};
