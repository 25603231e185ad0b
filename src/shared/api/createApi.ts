import {Mutex} from 'async-mutex';
import createClient, {type Client} from 'openapi-fetch';
import type {ApiTransport} from '../services/ApiTransport';
import type {TokenStorage} from '../services/deviceServices';
import {ApiError, getResponseData, NetworkError} from './errors';
import type {paths} from './schema';

const REQUEST_TIMEOUT_MS = 10_000;
const UNAUTHORIZED = 401;

export type Api = {
  /** Sends no token. */
  publicClient: Client<paths>;
  client: Client<paths>;
  /** Calls `send` with the access token, and once more with a refreshed one after a 401. */
  sendAuthorized: <Result extends {status: number}>(
    send: (accessToken: string) => Promise<Result>,
  ) => Promise<Result>;
};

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
    throw new ApiError(UNAUTHORIZED, 'unauthenticated');
  };

  const refreshMutex = new Mutex();

  // Requests that were rejected with the same token share one refresh.
  const refreshAccessToken = (rejectedToken: string): Promise<string> =>
    refreshMutex.runExclusive(async () => {
      const tokens =
        (await tokenStorage.readTokens()) ?? (await expireSession());
      if (tokens.accessToken !== rejectedToken) {
        return tokens.accessToken;
      }
      const result = await publicClient.POST('/auth/refresh', {
        body: {refreshToken: tokens.refreshToken},
      });
      if (result.response.status === UNAUTHORIZED) {
        return expireSession();
      }
      const refreshedTokens = getResponseData(result);
      await tokenStorage.writeTokens(refreshedTokens);
      return refreshedTokens.accessToken;
    });

  const sendAuthorized: Api['sendAuthorized'] = async send => {
    const {accessToken} =
      (await tokenStorage.readTokens()) ?? (await expireSession());
    const result = await send(accessToken);
    return result.status === UNAUTHORIZED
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
