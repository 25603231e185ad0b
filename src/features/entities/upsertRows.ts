import {keyBy, unionBy} from 'es-toolkit';
import type {Schemas} from '../../shared/api/types';
import {combineDoseEvents} from './doseEventTable';
import type {MemberData} from './memberData';

// An untouched table keeps its identity, which memoized selectors and persistence rely on.

const upsertById = <Row extends {id: string}>(
  table: Record<string, Row>,
  rows: Row[] = [],
): Record<string, Row> =>
  rows.length === 0 ? table : {...table, ...keyBy(rows, row => row.id)};

export const upsertRows = (
  data: MemberData,
  rows: Partial<Schemas['RowsByEntityType']>,
): MemberData => ({
  ...data,
  medicines: upsertById(data.medicines, rows.medicines),
  scheduleVersions: upsertById(data.scheduleVersions, rows.scheduleVersions),
  doseEventsByDate: combineDoseEvents(
    data.doseEventsByDate,
    rows.doseEvents ?? [],
    (storedEvents, events) => unionBy(events, storedEvents, ({id}) => id),
  ),
  stockEntries: upsertById(data.stockEntries, rows.stockEntries),
  records: upsertById(data.records, rows.records),
  recordPages: upsertById(data.recordPages, rows.recordPages),
  labReadings: upsertById(data.labReadings, rows.labReadings),
});
