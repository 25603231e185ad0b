import type {UnknownAction} from '@reduxjs/toolkit';
import {createMember, MEMBER_ID} from '../../../test/factories/accounts';
import {createChangesPage} from '../../../test/factories/changes';
import {
  createMedicine,
  createStockEntry,
} from '../../../test/factories/medicines';
import type {Mutation, RecordPage, Schemas} from '../../shared/api/types';
import {
  changesReceived,
  entitiesReducer,
  memberDeleted,
  membersReceived,
  mutationsQueued,
  rejectionsDiscarded,
  resultsReceived,
} from './entitiesSlice';

const APPLIED = {status: 'applied', reason: null} as const;
const REJECTED = {status: 'rejected', reason: 'invalid'} as const;
const MEDICINE = createMedicine({id: 'medicine'});
const MEDICINE_DELETION = {entityType: 'medicines', id: 'medicine'} as const;

const queueMutation = (mutation: Mutation) =>
  mutationsQueued({memberId: MEMBER_ID, mutations: [mutation]});

const queueUpdate = (fields: Schemas['MedicineFields']) =>
  queueMutation({
    operation: 'update',
    entityType: 'medicines',
    id: 'medicine',
    fields,
  });

const queueStockEntry = (medicineId: string) =>
  queueMutation({
    operation: 'create',
    entityType: 'stockEntries',
    row: createStockEntry(medicineId),
  });

const receivePage = (options: Parameters<typeof createChangesPage>[0]) =>
  changesReceived(createChangesPage({version: 2, ...options}));

/** Starts from a synced member with one medicine. Sequence numbers start at 0. */
const reduceActions = (...actions: UnknownAction[]) => {
  const state = [
    receivePage({rows: {medicines: [MEDICINE]}, version: 1}),
    ...actions,
  ].reduce(
    entitiesReducer,
    entitiesReducer(undefined, membersReceived([createMember()])),
  );
  return {data: state.members[MEMBER_ID], queue: state.mutationQueue};
};

describe('pulled changes', () => {
  test('keep the stored zone when the pulled one is unknown', () => {
    const member = createMember({timeZone: 'America/Nowhere'});

    const {data} = reduceActions(receivePage({member}));

    expect(data?.member.timeZone).toBe('Europe/London');
  });

  test('keep an unsent field on top of the pulled row', () => {
    const {data} = reduceActions(
      queueUpdate({name: 'Local'}),
      receivePage({
        rows: {medicines: [{...MEDICINE, name: 'Remote', color: 'mint'}]},
      }),
    );

    expect(data?.medicines.medicine).toMatchObject({
      name: 'Local',
      color: 'mint',
    });
  });

  test('keep an unsent profile field on top of the member list', () => {
    const {data} = reduceActions(
      queueMutation({
        operation: 'update',
        entityType: 'member',
        fields: {name: 'Local'},
      }),
      membersReceived([createMember({name: 'Remote', birthYear: 1948})]),
    );

    expect(data?.member).toMatchObject({name: 'Local', birthYear: 1948});
  });

  test('restore neither a row with an unsent deletion nor its children', () => {
    const {data} = reduceActions(
      queueMutation({operation: 'delete', ...MEDICINE_DELETION}),
      receivePage({
        rows: {
          medicines: [MEDICINE],
          stockEntries: [createStockEntry('medicine')],
        },
      }),
    );

    expect([data?.medicines, data?.stockEntries]).toEqual([{}, {}]);
  });

  test('keep the storageKey of a page whose creation is still queued', () => {
    const row: RecordPage = {
      id: 'page',
      recordId: 'record',
      mimeType: 'image/jpeg',
      sizeBytes: 100,
      order: 0,
      storageKey: null,
    };

    const {data} = reduceActions(
      queueMutation({operation: 'create', entityType: 'recordPages', row}),
      receivePage({rows: {recordPages: [{...row, storageKey: 'key'}]}}),
    );

    expect(data?.recordPages.page?.storageKey).toBe('key');
  });

  test('delete the unsent children of a deleted row', () => {
    const {data} = reduceActions(
      queueStockEntry('medicine'),
      receivePage({deletions: [MEDICINE_DELETION]}),
    );

    expect(data?.stockEntries).toEqual({});
  });

  test('remove nothing from the queue', () => {
    const {queue} = reduceActions(
      queueStockEntry('medicine'),
      receivePage({deletions: [MEDICINE_DELETION]}),
    );

    expect(queue).toHaveLength(1);
  });
});

describe('results', () => {
  test('remove only the mutations that they name', () => {
    const {queue} = reduceActions(
      queueUpdate({name: 'Sent'}),
      queueUpdate({name: 'Unsent'}),
      resultsReceived({0: APPLIED}),
    );

    expect(queue).toMatchObject([{mutation: {fields: {name: 'Unsent'}}}]);
  });

  test('keep a rejected deletion with the name of what it deleted', () => {
    const {queue} = reduceActions(
      queueMutation({operation: 'delete', ...MEDICINE_DELETION}),
      resultsReceived({0: REJECTED}),
    );

    expect(queue).toMatchObject([
      {rejectionReason: 'invalid', subject: {previousName: 'Metformin'}},
    ]);
  });

  test('drop the fields of a rejected edit that a later edit corrected', () => {
    const {queue} = reduceActions(
      queueUpdate({name: '', color: 'mint'}),
      queueUpdate({name: 'Corrected'}),
      resultsReceived({0: REJECTED, 1: APPLIED}),
    );

    expect(queue).toHaveProperty('0.mutation.fields', {color: 'mint'});
  });

  test('drop the rejected rows of a medicine that was then deleted', () => {
    const {queue} = reduceActions(
      queueStockEntry('medicine'),
      resultsReceived({0: REJECTED}),
      queueMutation({operation: 'delete', ...MEDICINE_DELETION}),
      resultsReceived({1: APPLIED}),
    );

    expect(queue).toEqual([]);
  });

  test('let a member return whose deletion was rejected', () => {
    const {data} = reduceActions(
      memberDeleted({memberId: MEMBER_ID}),
      resultsReceived({0: REJECTED}),
      membersReceived([createMember()]),
    );

    expect(data?.member.name).toBe('Margaret');
  });
});

describe('discarding', () => {
  test('removes a rejected new medicine with its unsent rows', () => {
    const {data, queue} = reduceActions(
      queueMutation({
        operation: 'create',
        entityType: 'medicines',
        row: createMedicine({id: 'added'}),
      }),
      resultsReceived({0: REJECTED}),
      queueStockEntry('added'),
      rejectionsDiscarded({memberId: MEMBER_ID, subjectId: 'added'}),
    );

    expect(JSON.stringify([data, queue])).not.toContain('added');
  });

  test('keeps the unsent changes of a medicine that the server has', () => {
    const {queue} = reduceActions(
      queueUpdate({name: ''}),
      resultsReceived({0: REJECTED}),
      queueStockEntry('medicine'),
      rejectionsDiscarded({memberId: MEMBER_ID, subjectId: 'medicine'}),
    );

    expect(queue).toMatchObject([{mutation: {entityType: 'stockEntries'}}]);
  });
});
