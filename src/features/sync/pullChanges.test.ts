import {
  createSyncedStore,
  LIST_ROUTE,
  PULL_ROUTE,
} from '../../../test/createSyncedStore';
import {getMemberData, startStore} from '../../../test/createTestStore';
import {createMember, createMemberLink} from '../../../test/factories/accounts';
import {createChangesPage} from '../../../test/factories/changes';
import {
  createMedicine,
  createScheduleVersion,
} from '../../../test/factories/medicines';
import {createJsonResponse} from '../../../test/fakes/FakeApiTransport';
import {FakeNetworkMonitor} from '../../../test/fakes/FakeNetworkMonitor';
import type {AppStore} from '../../app/store/createStore';
import {listSlotDoses} from '../doses/slots';
import {requestSync, syncNow} from './syncNow';

const WARFARIN = createMedicine({name: 'Warfarin'});
const MEMBER = createMember({version: 3});

const listDueMedicineNames = (store: AppStore) =>
  listSlotDoses(
    getMemberData(store),
    {localDate: '2027-02-01', timeOfDay: '08:00'},
    Date.parse('2027-02-01T08:02Z'),
  ).map(dose => dose.medicine.name);

/** The phone goes offline after the first of two pages, which holds a new medicine. */
const interruptPull = async () => {
  const {store, services, transport} = await createSyncedStore();
  transport.setResponse(LIST_ROUTE, {members: [MEMBER], removals: []});
  transport.setResponse(
    PULL_ROUTE,
    createChangesPage({
      member: MEMBER,
      version: 2,
      hasMore: true,
      rows: {
        medicines: [WARFARIN],
        scheduleVersions: [createScheduleVersion(WARFARIN.id)],
      },
    }),
  );
  transport.interceptOnce(PULL_ROUTE, () =>
    services.networkMonitor.setOnline(false),
  );
  await store.dispatch(requestSync());
  return {store, services, transport};
};

test('lists no dose of a new medicine while a later page can still stop it', async () => {
  const {store} = await interruptPull();

  expect(listDueMedicineNames(store)).toEqual(['Metformin']);
});

test('lists the doses of a new medicine once the pull ends after a restart', async () => {
  const {services, transport} = await interruptPull();
  transport.setResponse(PULL_ROUTE, createChangesPage({version: 3}));
  const store = await startStore({
    ...services,
    networkMonitor: new FakeNetworkMonitor(true),
  });

  await store.dispatch(syncNow());

  expect(listDueMedicineNames(store)).toEqual(['Metformin', 'Warfarin']);
});

test('drops a new medicine that the last page deletes', async () => {
  const {store, services, transport} = await interruptPull();
  transport.setResponse(
    PULL_ROUTE,
    createChangesPage({
      version: 3,
      deletions: [{entityType: 'medicines', id: WARFARIN.id}],
    }),
  );
  services.networkMonitor.setOnline(true);

  await store.dispatch(syncNow());

  expect(JSON.stringify(getMemberData(store))).not.toContain(WARFARIN.id);
});

test.each([
  [
    'acknowledges the stored version of a linked member',
    createMemberLink(),
    ['1', '2'],
  ],
  ['pulls an unlinked member once', null, ['1']],
])('%s', async (_name, link, expectedCursors) => {
  const {store, transport} = await createSyncedStore();
  const member = createMember({link, version: 2});
  const cursors: string[] = [];
  transport.setResponse(LIST_ROUTE, {members: [member], removals: []});
  transport.handlers[PULL_ROUTE] = ({url}) => {
    cursors.push(url.replace(/.*since=/, ''));
    return createJsonResponse(createChangesPage({member, version: 2}));
  };

  await store.dispatch(syncNow());

  expect(cursors).toEqual(expectedCursors);
});
