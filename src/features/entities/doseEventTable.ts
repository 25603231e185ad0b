import {weakMapMemoize} from '@reduxjs/toolkit';
import {groupBy} from 'es-toolkit';
import type {DoseEvent} from '../../shared/api/types';
import type {MemberData} from './memberData';

/** Returns each date's events, oldest date first. */
export const listDateEvents = weakMapMemoize(
  (table: MemberData['doseEventsByDate']): DoseEvent[][] =>
    Object.keys(table)
      .sort()
      .map(localDate => table[localDate] ?? []),
);

/** Searches backwards and stops once every id is found, since Undo deletes recent answers. */
export const findDoseEvents = (
  table: MemberData['doseEventsByDate'],
  ids: Set<string>,
): DoseEvent[] => {
  const events: DoseEvent[] = [];
  for (const dateEvents of listDateEvents(table).slice().reverse()) {
    if (events.length === ids.size) {
      break;
    }
    events.push(...dateEvents.filter(event => ids.has(event.id)));
  }
  return events;
};

/** Replaces only the dates of `events`, and removes a date that is left without any. */
export const combineDoseEvents = (
  table: MemberData['doseEventsByDate'],
  events: DoseEvent[],
  combineDate: (storedEvents: DoseEvent[], events: DoseEvent[]) => DoseEvent[],
): MemberData['doseEventsByDate'] => {
  if (events.length === 0) {
    return table;
  }
  const nextTable = {...table};
  const eventsByDate = groupBy(events, event => event.localDate);
  for (const [localDate, dateEvents] of Object.entries(eventsByDate)) {
    nextTable[localDate] = combineDate(table[localDate] ?? [], dateEvents);
    if (nextTable[localDate].length === 0) {
      delete nextTable[localDate];
    }
  }
  return nextTable;
};
