import {groupBy, keyBy, unionBy} from 'es-toolkit';
import type {DoseEvent, Schemas} from '../../shared/api/types';
import type {MemberData} from './memberData';

// An untouched table keeps its identity, which memoized selectors and persistence rely on.

const upsertById = <Row extends {id: string}>(
  table: Record<string, Row>,
  rows: Row[] = [],
): Record<string, Row> =>
  rows.length === 0 ? table : {...table, ...keyBy(rows, row => row.id)};

const upsertDoseEvents = (
  table: MemberData['doseEventsByDate'],
  events: DoseEvent[] = [],
): MemberData['doseEventsByDate'] => {
  if (events.length === 0) {
    return table;
  }
  const nextTable = {...table};
  const eventsByDate = groupBy(events, event => event.localDate);
  for (const [localDate, dateEvents] of Object.entries(eventsByDate)) {
    nextTable[localDate] = unionBy(
      dateEvents,
      table[localDate] ?? [],
      event => event.id,
    );
  }
  return nextTable;
};

export const upsertRows = (
  data: MemberData,
  rows: Partial<Schemas['RowsByEntityType']>,
): MemberData => ({
  ...data,
  medicines: upsertById(data.medicines, rows.medicines),
  scheduleVersions: upsertById(data.scheduleVersions, rows.scheduleVersions),
  doseEventsByDate: upsertDoseEvents(data.doseEventsByDate, rows.doseEvents),
  stockEntries: upsertById(data.stockEntries, rows.stockEntries),
  records: upsertById(data.records, rows.records),
  recordPages: upsertById(data.recordPages, rows.recordPages),
  labReadings: upsertById(data.labReadings, rows.labReadings),
});
