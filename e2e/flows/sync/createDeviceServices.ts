import {WebSocket} from 'ws';
import type {ApiTransport} from '../../../src/shared/services/ApiTransport';
import type {PageTransfer} from '../../../src/shared/services/fileServices';
import {FakeClock} from '../../../test/fakes/FakeClock';
import {FakeCrashReporter} from '../../../test/fakes/FakeCrashReporter';
import {FakeDeviceLocale} from '../../../test/fakes/FakeDeviceLocale';
import {FakeFilePicker} from '../../../test/fakes/FakeFilePicker';
import {FakeFileSharer} from '../../../test/fakes/FakeFileSharer';
import {FakeFontReader} from '../../../test/fakes/FakeFontReader';
import {FakeKeyValueStorage} from '../../../test/fakes/FakeKeyValueStorage';
import {FakeNetworkMonitor} from '../../../test/fakes/FakeNetworkMonitor';
import {FakePageFileStorage} from '../../../test/fakes/FakePageFileStorage';
import {FakeReminderScheduler} from '../../../test/fakes/FakeReminderScheduler';
import {FakeTokenStorage} from '../../../test/fakes/FakeTokenStorage';
import {API_URL} from '../../environment';

type SendRequest = ApiTransport['sendRequest'];

const createPageTransfer = (
  storage: FakePageFileStorage,
  sendRequest: SendRequest,
): PageTransfer => ({
  uploadFile: ({url, accessToken}, {uri, name}) => {
    const body = new FormData();
    body.append(
      'file',
      new Blob([new Uint8Array(storage.readFile(uri))]),
      name,
    );
    const headers = {Authorization: `Bearer ${accessToken}`};
    return sendRequest(new Request(url, {method: 'POST', headers, body}));
  },
  downloadFile: async ({url, accessToken}) => {
    const headers = {Authorization: `Bearer ${accessToken}`};
    const response = await sendRequest(new Request(url, {headers}));
    const bytes = new Uint8Array(await response.arrayBuffer());
    return {
      status: response.status,
      temporaryUri: response.ok ? storage.createTemporaryFile(bytes) : null,
    };
  },
});

/** A fake phone with a real network. Node cannot load the fakes that import react-native. */
export const createDeviceServices = (sendRequest: SendRequest) => {
  const clock = new FakeClock(Date.parse('2027-02-01T08:02Z'));
  const pageFileStorage = new FakePageFileStorage();
  const apiTransport: ApiTransport = {
    baseUrl: API_URL,
    sendRequest,
    // ws throws an error event that has no listener.
    openWebSocket: url => new WebSocket(url).on('error', () => {}),
  };
  return {
    apiTransport,
    CameraView: () => null,
    clock,
    crashReporter: new FakeCrashReporter(),
    deviceLocale: new FakeDeviceLocale(),
    filePicker: new FakeFilePicker(pageFileStorage),
    fileSharer: new FakeFileSharer(pageFileStorage),
    fontReader: new FakeFontReader(),
    keyValueStorage: new FakeKeyValueStorage(),
    networkMonitor: new FakeNetworkMonitor(true),
    pageFileStorage,
    pageTransfer: createPageTransfer(pageFileStorage, sendRequest),
    PdfView: () => null,
    reminderScheduler: new FakeReminderScheduler(clock),
    tokenStorage: new FakeTokenStorage(),
  };
};
