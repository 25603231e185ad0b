import {createMemberData} from '../../../test/factories/accounts';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {createRecordMutations} from '../../../test/factories/records';
import {createAnswerEvent} from '../doses/answerDoses';
import {listDoses} from '../doses/listDoses';
import {applyMutations} from './applyMutation';
import {upsertRows} from './upsertRows';

const createFilledData = () => {
  const data = createMemberData([
    ...createRecordMutations({id: 'record', pages: [{}], readings: [{}]}),
    ...createMedicineMutations({
      id: 'metformin',
      recordId: 'record',
      stockQty: 10,
    }),
    ...createMedicineMutations({
      id: 'ramipril',
      name: 'Ramipril',
      stockQty: 10,
    }),
  ]);
  const dateRange = {startDate: '2027-02-01', endDate: '2027-02-02'};
  const doseEvents = listDoses(data, dateRange, 0).map(dose => ({
    ...createAnswerEvent(dose, {status: 'taken'}, {userId: 'user', now: 0}),
    id: `${dose.medicine.id} ${dose.localDate}`,
  }));
  return upsertRows(data, {doseEvents});
};

test('deletes a medicine with its schedules, answers and stock', () => {
  const data = applyMutations(createFilledData(), [
    {operation: 'delete', entityType: 'medicines', id: 'metformin'},
  ]);

  expect(JSON.stringify(data)).not.toContain('metformin');
  expect(Object.values(data.doseEventsByDate).flat()).toHaveLength(2);
});

test('deletes a record with its pages and readings', () => {
  const data = applyMutations(createFilledData(), [
    {operation: 'delete', entityType: 'records', id: 'record'},
  ]);

  expect([data.records, data.recordPages, data.labReadings]).toEqual([
    {},
    {},
    {},
  ]);
});

test('keeps the medicines of a deleted record and clears their recordId', () => {
  const data = applyMutations(createFilledData(), [
    {operation: 'delete', entityType: 'records', id: 'record'},
  ]);

  expect(data.medicines.metformin?.recordId).toBeNull();
});

test('keeps the identity of the tables and dates that a deletion does not touch', () => {
  const previousData = createFilledData();

  const data = applyMutations(previousData, [
    {operation: 'delete', entityType: 'doseEvents', id: 'ramipril 2027-02-02'},
  ]);

  expect(data.doseEventsByDate['2027-02-02']).toHaveLength(1);
  expect(data.doseEventsByDate['2027-02-01']).toBe(
    previousData.doseEventsByDate['2027-02-01'],
  );
  expect(data.medicines).toBe(previousData.medicines);
});

test('ignores an update of a row that does not exist', () => {
  const data = applyMutations(createMemberData([]), [
    {
      operation: 'update',
      entityType: 'medicines',
      id: 'metformin',
      fields: {name: 'Glucophage'},
    },
  ]);

  expect(data.medicines).toEqual({});
});

test('applies the updates of a row created in the same batch in order', () => {
  const data = applyMutations(createMemberData([]), [
    ...createMedicineMutations({id: 'metformin'}),
    {
      operation: 'update',
      entityType: 'medicines',
      id: 'metformin',
      fields: {name: 'First', color: 'mint'},
    },
    {
      operation: 'update',
      entityType: 'medicines',
      id: 'metformin',
      fields: {name: 'Second'},
    },
  ]);

  expect(data.medicines.metformin).toMatchObject({
    name: 'Second',
    color: 'mint',
  });
});
