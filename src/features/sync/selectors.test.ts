import {createSyncedStore} from '../../../test/createSyncedStore';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {
  createMedicineMutations,
  createStockEntry,
} from '../../../test/factories/medicines';
import {createRecordMutations} from '../../../test/factories/records';
import type {Mutation} from '../../shared/api/types';
import {commitMutations} from '../entities/commitMutations';
import {selectUnsentChangeCount} from './selectors';

const createRefillMutation = (): Mutation => ({
  operation: 'create',
  entityType: 'stockEntries',
  row: createStockEntry('medicine', {reason: 'refill'}),
});

test.each([
  [
    'a medicine with its schedule and stock',
    1,
    createMedicineMutations({stockQty: 10}),
  ],
  [
    'a record with pages and a reading',
    1,
    createRecordMutations({pages: [{}, {}], readings: [{}]}),
  ],
  [
    'two refills of one medicine',
    2,
    [createRefillMutation(), createRefillMutation()],
  ],
])(
  'selectUnsentChangeCount counts %s as %i',
  async (_name, expectedCount, mutations) => {
    const {store, services} = await createSyncedStore();
    services.networkMonitor.setOnline(false);

    await store.dispatch(commitMutations(MEMBER_ID, () => mutations));

    expect(selectUnsentChangeCount(store.getState())).toBe(expectedCount);
  },
);
