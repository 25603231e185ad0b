import {
  createJsonResponse,
  FakeApiTransport,
} from '../../../test/fakes/FakeApiTransport';
import {FakeTokenStorage} from '../../../test/fakes/FakeTokenStorage';
import {createApi} from './createApi';
import {NetworkError} from './errors';

const USER_ROUTE = 'PATCH /users/me';
const REFRESH_ROUTE = 'POST /auth/refresh';
const EXPIRED_TOKENS = {accessToken: 'access-1', refreshToken: 'refresh-1'};
const REFRESHED_TOKENS = {accessToken: 'access-2', refreshToken: 'refresh-2'};
const OTHER_USER_TOKENS = {accessToken: 'access-9', refreshToken: 'refresh-9'};

const createApiWithExpiredToken = () => {
  const transport = new FakeApiTransport();
  transport.setResponse(REFRESH_ROUTE, REFRESHED_TOKENS);
  transport.handlers[USER_ROUTE] = async request =>
    request.headers.get('Authorization') === 'Bearer access-2'
      ? createJsonResponse({
          body: await request.json(),
          contentType: request.headers.get('Content-Type'),
        })
      : createJsonResponse({code: 'unauthenticated'}, 401);
  const tokenStorage = new FakeTokenStorage();
  tokenStorage.tokens = EXPIRED_TOKENS;
  const onSessionExpired = jest.fn(async () => {});
  const {client} = createApi(transport, tokenStorage, onSessionExpired);
  const updateUser = () =>
    client.PATCH('/users/me', {body: {displayName: 'Zoë'}});
  return {transport, tokenStorage, onSessionExpired, updateUser};
};

afterEach(() => jest.useRealTimers());

describe.each([
  ['Node', {Headers, Request, Response}],
  ['React Native', jest.requireActual('whatwg-fetch')],
])('with the Request class of %s', (_runtime, {Headers, Request, Response}) => {
  beforeAll(() => {
    Object.assign(globalThis, {Headers, Request, Response});
  });

  test('resends the same body with a refreshed token after a 401', async () => {
    const {updateUser} = createApiWithExpiredToken();

    const {data} = await updateUser();

    expect(data).toEqual({
      body: {displayName: 'Zoë'},
      contentType: 'application/json',
    });
  });

  test('stores the refreshed tokens', async () => {
    const {updateUser, tokenStorage} = createApiWithExpiredToken();

    await updateUser();

    expect(tokenStorage.tokens).toEqual(REFRESHED_TOKENS);
  });

  test('shares one refresh between concurrent requests', async () => {
    const {updateUser, transport} = createApiWithExpiredToken();

    const results = await Promise.all([
      updateUser(),
      updateUser(),
      updateUser(),
    ]);

    expect(results.map(({response}) => response.status)).toEqual([
      200, 200, 200,
    ]);
    expect(transport.countRequests(REFRESH_ROUTE)).toBe(1);
  });

  test('expires the session when the server refuses the refresh token', async () => {
    const {updateUser, transport, onSessionExpired} =
      createApiWithExpiredToken();
    transport.setResponse(REFRESH_ROUTE, {code: 'unauthenticated'}, 401);

    await expect(updateUser()).rejects.toThrow('status=401');

    expect(onSessionExpired).toHaveBeenCalledTimes(1);
  });

  test.each([401, 429, 500, 503])(
    'keeps the session when a proxy answers the refresh with %i',
    async status => {
      const {updateUser, transport, onSessionExpired} =
        createApiWithExpiredToken();
      transport.handlers[REFRESH_ROUTE] = () =>
        new Response('<html>', {status});

      await expect(updateUser()).rejects.toThrow(`status=${status} code=null`);

      expect(onSessionExpired).not.toHaveBeenCalled();
    },
  );

  test('keeps the session when the refresh times out', async () => {
    jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
    const {updateUser, transport, onSessionExpired} =
      createApiWithExpiredToken();
    transport.handlers[REFRESH_ROUTE] = ({signal}) =>
      new Promise((_resolve, reject) => {
        signal?.addEventListener('abort', reject);
        jest.advanceTimersByTime(10_000);
      });

    await expect(updateUser()).rejects.toThrow(NetworkError);

    expect(onSessionExpired).not.toHaveBeenCalled();
  });

  test('keeps the session when the keychain cannot be read', async () => {
    const {updateUser, tokenStorage, onSessionExpired} =
      createApiWithExpiredToken();
    jest
      .spyOn(tokenStorage, 'readTokens')
      .mockRejectedValue(new Error('keychain locked'));

    await expect(updateUser()).rejects.toThrow('keychain locked');

    expect(onSessionExpired).not.toHaveBeenCalled();
  });

  test('does not resend a request with the token of a user who signed in meanwhile', async () => {
    const {updateUser, transport, tokenStorage} = createApiWithExpiredToken();
    transport.interceptOnce(USER_ROUTE, () =>
      tokenStorage.writeTokens(OTHER_USER_TOKENS),
    );

    await expect(updateUser()).rejects.toThrow('status=401');

    expect(transport.requestedRoutes).toEqual([USER_ROUTE]);
  });

  test('does not store tokens that arrive after a sign-out', async () => {
    const {updateUser, transport, tokenStorage} = createApiWithExpiredToken();
    transport.interceptOnce(REFRESH_ROUTE, () => tokenStorage.clearTokens());

    await expect(updateUser()).rejects.toThrow('status=401');

    expect(tokenStorage.tokens).toBeNull();
  });
});
