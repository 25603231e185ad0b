import {mapValues, omit} from 'es-toolkit';
import type {DoseEvent, EntityType} from '../../shared/api/types';
import type {MemberData} from './memberData';

const omitRows = <Row>(
  table: Record<string, Row>,
  isDeleted: (row: Row) => boolean,
): Record<string, Row> =>
  Object.fromEntries(
    Object.entries(table).filter(([, row]) => !isDeleted(row)),
  );

const omitDoseEvents = (
  table: MemberData['doseEventsByDate'],
  isDeleted: (event: DoseEvent) => boolean,
): MemberData['doseEventsByDate'] =>
  mapValues(table, events =>
    events.some(isDeleted) ? events.filter(event => !isDeleted(event)) : events,
  );

const deleteMedicineRows = (
  data: MemberData,
  medicineId: string,
): MemberData => {
  const isChild = (row: {medicineId: string}) => row.medicineId === medicineId;
  return {
    ...data,
    medicines: omit(data.medicines, [medicineId]),
    scheduleVersions: omitRows(data.scheduleVersions, isChild),
    doseEventsByDate: omitDoseEvents(data.doseEventsByDate, isChild),
    stockEntries: omitRows(data.stockEntries, isChild),
  };
};

const deleteRecordRows = (data: MemberData, recordId: string): MemberData => {
  const isChild = (row: {recordId: string | null}) => row.recordId === recordId;
  return {
    ...data,
    records: omit(data.records, [recordId]),
    recordPages: omitRows(data.recordPages, isChild),
    labReadings: omitRows(data.labReadings, isChild),
    medicines: mapValues(data.medicines, medicine =>
      isChild(medicine) ? {...medicine, recordId: null} : medicine,
    ),
  };
};

/** Cascades as the server does. */
export const deleteRow = (
  data: MemberData,
  entityType: EntityType,
  id: string,
): MemberData => {
  switch (entityType) {
    case 'medicines':
      return deleteMedicineRows(data, id);
    case 'records':
      return deleteRecordRows(data, id);
    case 'doseEvents':
      return {
        ...data,
        doseEventsByDate: omitDoseEvents(
          data.doseEventsByDate,
          event => event.id === id,
        ),
      };
    default:
      return {...data, [entityType]: omit(data[entityType], [id])};
  }
};
