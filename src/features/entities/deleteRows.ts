import {difference} from 'es-toolkit';
import type {DoseEvent, EntityType, Schemas} from '../../shared/api/types';
import {combineDoseEvents, findDoseEvents} from './doseEventTable';
import type {MemberData} from './memberData';
import {upsertRows} from './upsertRows';

// An untouched table keeps its identity, which memoized selectors and persistence rely on.

const omitRows = <Row>(
  table: Record<string, Row>,
  isDeleted: (row: Row) => boolean,
): Record<string, Row> =>
  Object.values(table).some(isDeleted)
    ? Object.fromEntries(
        Object.entries(table).filter(([, row]) => !isDeleted(row)),
      )
    : table;

const listMedicineEvents = (
  table: MemberData['doseEventsByDate'],
  medicineIds: Set<string>,
): DoseEvent[] =>
  medicineIds.size === 0
    ? []
    : Object.values(table)
        .flat()
        .filter(event => medicineIds.has(event.medicineId));

/** Cascades as the server does. The cost does not grow with the number of `deletions`. */
export const deleteRows = (
  data: MemberData,
  deletions: Schemas['Deletion'][],
): MemberData => {
  if (deletions.length === 0) {
    return data;
  }
  const ids: Record<EntityType, Set<string>> = {
    medicines: new Set(),
    scheduleVersions: new Set(),
    doseEvents: new Set(),
    stockEntries: new Set(),
    records: new Set(),
    recordPages: new Set(),
    labReadings: new Set(),
  };
  deletions.forEach(({entityType, id}) => ids[entityType].add(id));

  const remainingData: MemberData = {
    ...data,
    medicines: omitRows(data.medicines, row => ids.medicines.has(row.id)),
    scheduleVersions: omitRows(
      data.scheduleVersions,
      row =>
        ids.scheduleVersions.has(row.id) || ids.medicines.has(row.medicineId),
    ),
    doseEventsByDate: combineDoseEvents(
      data.doseEventsByDate,
      [
        ...findDoseEvents(data.doseEventsByDate, ids.doseEvents),
        ...listMedicineEvents(data.doseEventsByDate, ids.medicines),
      ],
      difference,
    ),
    stockEntries: omitRows(
      data.stockEntries,
      row => ids.stockEntries.has(row.id) || ids.medicines.has(row.medicineId),
    ),
    records: omitRows(data.records, row => ids.records.has(row.id)),
    recordPages: omitRows(
      data.recordPages,
      row => ids.recordPages.has(row.id) || ids.records.has(row.recordId),
    ),
    labReadings: omitRows(
      data.labReadings,
      row => ids.labReadings.has(row.id) || ids.records.has(row.recordId),
    ),
  };
  const detachedMedicines = Object.values(remainingData.medicines)
    .filter(({recordId}) => recordId !== null && ids.records.has(recordId))
    .map(medicine => ({...medicine, recordId: null}));
  return upsertRows(remainingData, {medicines: detachedMedicines});
};
