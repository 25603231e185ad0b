import {fetchLatestCode} from '../../../dev/fetchSentCodes';
import {createStore} from '../../../src/app/store/createStore';
import {answerDoses} from '../../../src/features/doses/answerDoses';
import {listDoses} from '../../../src/features/doses/listDoses';
import {commitMutations} from '../../../src/features/entities/commitMutations';
import {selectSelectedMemberData} from '../../../src/features/members/selectors';
import {requestCode, signIn} from '../../../src/features/session/signIn';
import {calculateStock} from '../../../src/features/stock/calculateStock';
import {syncNow} from '../../../src/features/sync/syncNow';
import type {DoseEvent, Mutation} from '../../../src/shared/api/types';
import {FakeKeyValueStorage} from '../../../test/fakes/FakeKeyValueStorage';
import {FakeNetworkMonitor} from '../../../test/fakes/FakeNetworkMonitor';
import {FakeTokenStorage} from '../../../test/fakes/FakeTokenStorage';
import {API_URL} from '../../environment';
import {createDeviceServices} from './createDeviceServices';

/** The app's store and sync code on the real server, with no browser. */
export class Device {
  /** A test replaces this to inject faults. */
  sendRequest = (request: Request) => fetch(request);
  services = createDeviceServices(request => this.sendRequest(request));
  store = createStore(this.services);

  get client() {
    return this.store.extra.api.client;
  }

  get state() {
    return this.store.getState();
  }

  /** The selected member's data, on which the other methods act too. */
  get data() {
    const data = selectSelectedMemberData(this.state);
    if (!data) {
      throw new Error('the device has no member');
    }
    return data;
  }

  /** Disconnects the previous store from storage and the network, as killing its process does. */
  async restart() {
    const {apiTransport, keyValueStorage, networkMonitor, tokenStorage} =
      this.services;
    const {isOnline} = networkMonitor;
    networkMonitor.setOnline(false);
    this.services = {
      ...this.services,
      apiTransport: {...apiTransport},
      keyValueStorage: new FakeKeyValueStorage(),
      networkMonitor: new FakeNetworkMonitor(isOnline),
      tokenStorage: new FakeTokenStorage(),
    };
    apiTransport.sendRequest = () =>
      Promise.reject(new Error('the process has ended'));
    this.services.tokenStorage.tokens = tokenStorage.tokens;
    await this.services.keyValueStorage.setMany(
      Object.fromEntries(keyValueStorage.values),
    );
    this.store = createStore(this.services);
    await this.store.extra.persistence.loadState();
  }

  async signIn(destination: string) {
    await this.store.extra.persistence.loadState();
    await this.store.dispatch(requestCode({channel: 'email', destination}));
    const code = await fetchLatestCode(API_URL, destination);
    await this.store.dispatch(signIn({channel: 'email', destination, code}));
  }

  invalidateAccessToken() {
    const {tokenStorage} = this.services;
    tokenStorage.tokens &&= {...tokenStorage.tokens, accessToken: 'invalid'};
  }

  setOnline(isOnline: boolean) {
    this.services.networkMonitor.setOnline(isOnline);
  }

  setTime(now: string) {
    this.services.clock.time = Date.parse(now);
  }

  syncNow() {
    return this.store.dispatch(syncNow());
  }

  commitMutations(mutations: Mutation[], memberId = this.data.member.id) {
    return this.store.dispatch(commitMutations(memberId, () => mutations));
  }

  answerDoses(
    status: DoseEvent['status'],
    localDate = '2027-02-01',
    timeOfDay = '08:00',
  ) {
    const slotId = {memberId: this.data.member.id, localDate, timeOfDay};
    return this.store.dispatch(answerDoses(slotId, {status}));
  }

  listDoses(localDate = '2027-02-01') {
    const dateRange = {startDate: localDate, endDate: localDate};
    return listDoses(this.data, dateRange, this.services.clock.time);
  }

  listAnswers() {
    return Object.values(this.data.doseEventsByDate).flat();
  }

  calculateStock(medicineId: string) {
    return calculateStock(this.data, medicineId, this.services.clock.time);
  }
}
