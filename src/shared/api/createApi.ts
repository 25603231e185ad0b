import {Mutex} from 'async-mutex';
import {isEqual} from 'es-toolkit';
import createClient, {type Client} from 'openapi-fetch';
import type {ApiTransport} from '../services/ApiTransport';
import type {TokenStorage} from '../services/deviceServices';
import {
  ApiError,
  getResponseData,
  NetworkError,
  UNAUTHORIZED_STATUS,
} from './errors';
import type {paths} from './schema';

const REQUEST_TIMEOUT_MS = 10_000;

export type Api = {
  /** Sends no token. */
  publicClient: Client<paths>;
  client: Client<paths>;
  /** Calls `send` with the access token, and once more with a refreshed one after a 401. */
  sendAuthorized: <Result extends {status: number}>(
    send: (accessToken: string) => Promise<Result>,
  ) => Promise<Result>;
};

const createUnauthorizedError = (): ApiError =>
  new ApiError(UNAUTHORIZED_STATUS, 'unauthenticated');

export const createApi = (
  transport: ApiTransport,
  tokenStorage: TokenStorage,
  onSessionExpired: () => Promise<void>,
): Api => {
  const sendWithTimeout = async (request: Request): Promise<Response> => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await transport.sendRequest(
        new Request(request, {signal: controller.signal}),
      );
    } catch {
      throw new NetworkError();
    } finally {
      clearTimeout(timer);
    }
  };

  const publicClient = createClient<paths>({
    baseUrl: transport.baseUrl,
    fetch: sendWithTimeout,
  });

  const expireSession = async (): Promise<never> => {
    await onSessionExpired();
    throw createUnauthorizedError();
  };

  const refreshMutex = new Mutex();
  let lastRefresh: {rejectedToken: string; accessToken: string} | null = null;

  // Requests that were rejected with the same token share one refresh. A sign-out or sign-in can
  // replace the stored tokens at any point, and a request must never continue in another session.
  const refreshAccessToken = (rejectedToken: string): Promise<string> =>
    refreshMutex.runExclusive(async () => {
      const {accessToken, refreshToken} =
        (await tokenStorage.readTokens()) ?? (await expireSession());
      if (accessToken !== rejectedToken) {
        if (isEqual(lastRefresh, {rejectedToken, accessToken})) {
          return accessToken;
        }
        throw createUnauthorizedError();
      }
      const result = await publicClient.POST('/auth/refresh', {
        body: {refreshToken},
      });
      if ((await tokenStorage.readTokens())?.refreshToken !== refreshToken) {
        throw createUnauthorizedError();
      }
      if (result.error?.code === 'unauthenticated') {
        return expireSession();
      }
      const tokens = getResponseData(result);
      await tokenStorage.writeTokens(tokens);
      lastRefresh = {rejectedToken, accessToken: tokens.accessToken};
      return tokens.accessToken;
    });

  const sendAuthorized: Api['sendAuthorized'] = async send => {
    const {accessToken} =
      (await tokenStorage.readTokens()) ?? (await expireSession());
    const result = await send(accessToken);
    return result.status === UNAUTHORIZED_STATUS
      ? send(await refreshAccessToken(accessToken))
      : result;
  };

  const client = createClient<paths>({
    baseUrl: transport.baseUrl,
    fetch: request =>
      sendAuthorized(accessToken => {
        const authorizedRequest = request.clone();
        authorizedRequest.headers.set('Authorization', `Bearer ${accessToken}`);
        return sendWithTimeout(authorizedRequest);
      }),
  });

  return {publicClient, client, sendAuthorized};
};
