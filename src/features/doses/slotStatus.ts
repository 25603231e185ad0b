import {isDoseDue, isUnanswered, type Dose, type DoseStatus} from './dose';

/** `pending` is a dose whose time has not come; after that it is `due`. */
export type SlotStatus = DoseStatus | 'due' | 'partlyTaken';

/** `doses` belong to one slot. An unanswered dose decides the status while there is one. */
export const getSlotStatus = (doses: Dose[], now: number): SlotStatus => {
  const unansweredDose = doses.find(isUnanswered);
  if (unansweredDose) {
    return isDoseDue(unansweredDose, now) ? 'due' : unansweredDose.status;
  }
  if (doses.every(dose => dose.status === 'taken')) {
    return 'taken';
  }
  return doses.some(dose => dose.status === 'taken')
    ? 'partlyTaken'
    : 'skipped';
};
