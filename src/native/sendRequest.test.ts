import {DeviceEventEmitter, NativeModules} from 'react-native';
import {sendRequest} from './sendRequest';

const REQUEST_ID = 1;
const REQUEST_URL = 'https://api.invalid/users/me';
const {Networking} = NativeModules;

/** Resolves once the native module has the request. */
const startRequest = async (options?: RequestInit) => {
  const nativeRequest = new Promise(resolve =>
    Networking.sendRequest.mockImplementation(
      (query: object, onCreate: (requestId: number) => void) => {
        onCreate(REQUEST_ID);
        resolve(query);
      },
    ),
  );
  const response = sendRequest(new Request(REQUEST_URL, options));
  return {response, nativeRequest: await nativeRequest};
};

const emitResponse = (status: number, body: string) => {
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [REQUEST_ID, status]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [REQUEST_ID, body]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID]);
};

beforeAll(() => {
  // Replaces Node's networking classes with those of a phone.
  Object.assign(globalThis, jest.requireActual('whatwg-fetch'), {
    XMLHttpRequest: jest.requireActual(
      'react-native/Libraries/Network/XMLHttpRequest',
    ).default,
  });
  jest.useFakeTimers();
});

// An unfinished request would receive the events of the next test.
afterEach(() => DeviceEventEmitter.removeAllListeners());

test('resolves with the response while timers are suspended', async () => {
  const {response} = await startRequest();

  emitResponse(401, '{"code":"unauthenticated"}');

  expect((await response).status).toBe(401);
  expect(await (await response).json()).toEqual({code: 'unauthenticated'});
});

test('sends the method, URL, headers and body', async () => {
  const {nativeRequest} = await startRequest({
    method: 'PATCH',
    headers: {Authorization: 'Bearer token'},
    body: '{"displayName":"Zoë"}',
  });

  expect(nativeRequest).toMatchObject({
    method: 'PATCH',
    url: REQUEST_URL,
    headers: {authorization: 'Bearer token'},
    data: {string: '{"displayName":"Zoë"}'},
  });
});

test('sends no body for a request that has none', async () => {
  const {nativeRequest} = await startRequest({method: 'POST'});

  expect(nativeRequest).not.toHaveProperty('data.string');
});

test('rejects after a network error', async () => {
  const {response} = await startRequest();

  DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, 'reset']);

  await expect(response).rejects.toThrow('API request received no response');
});

test('rejects when the signal aborts', async () => {
  const controller = new AbortController();
  const {response} = await startRequest({signal: controller.signal});

  controller.abort();

  await expect(response).rejects.toThrow('API request received no response');
});
