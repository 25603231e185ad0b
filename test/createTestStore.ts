import {createStore, type AppStore} from '../src/app/store/createStore';
import {selectMemberData} from '../src/features/entities/selectors';
import type {Mutation} from '../src/shared/api/types';
import type {Services} from '../src/shared/services/Services';
import {MEMBER_ID} from './factories/accounts';
import {
  createFakeServices,
  type FakeServices,
} from './fakes/createFakeServices';
import {seedAccount, type AccountSeed} from './seedAccount';

export type TestStoreOptions = AccountSeed & {
  now?: string;
  services?: FakeServices;
  /** Shorthand for one member, `MEMBER_ID`, with these rows. */
  mutations?: Mutation[];
};

export const createUnloadedStore = (services: Services) => {
  const store = createStore(services);
  const {queryClient} = store.extra;
  const {queries, mutations} = queryClient.getDefaultOptions();
  // A garbage-collection timer would keep the test process alive.
  queryClient.setDefaultOptions({
    queries: {...queries, gcTime: Infinity},
    mutations: {...mutations, gcTime: Infinity},
  });
  return store;
};

/** Starts the app's store on whatever `services` has stored, as a restart does. */
export const startStore = async (services: Services) => {
  const store = createUnloadedStore(services);
  await store.extra.persistence.loadState();
  return store;
};

export const createTestStore = async ({
  now,
  services = createFakeServices(now),
  mutations,
  ...seed
}: TestStoreOptions = {}) => {
  const store = await startStore(services);
  await seedAccount(store, {members: [{mutations}], ...seed});
  return {store, services};
};

export const getMemberData = (store: AppStore, memberId = MEMBER_ID) => {
  const data = selectMemberData(store.getState(), memberId);
  if (!data) {
    throw new Error(`memberId=${memberId} is not in the store`);
  }
  return data;
};
