import {weakMapMemoize} from '@reduxjs/toolkit';
import {uniqBy} from 'es-toolkit';
import type {DoseEvent} from '../../shared/api/types';

const compareByPrecedence = (first: DoseEvent, second: DoseEvent): number =>
  Number(second.status === 'taken') - Number(first.status === 'taken') ||
  (first.takenAt ?? first.actedAt) - (second.takenAt ?? second.actedAt) ||
  (first.id < second.id ? -1 : 1);

/** Returns one of a date's events per dose: its earliest Taken, otherwise its earliest Skip. */
export const listEffectiveAnswers = weakMapMemoize(
  (dateEvents: DoseEvent[]): DoseEvent[] =>
    uniqBy([...dateEvents].sort(compareByPrecedence), event => event.doseId),
);
