import {delay, noop} from 'es-toolkit';
import {OK_STATUS, UNAUTHORIZED_STATUS} from '../../shared/api/errors';
import type {Schemas} from '../../shared/api/types';
import type {ApiTransport} from '../../shared/services/ApiTransport';
import type {AppThunk} from '../../shared/store/types';
import {getRetryDelayMs} from './getRetryDelayMs';
import {requestSync} from './syncNow';

/** Prefix of the queries for invitations and claims, which any live update can make stale. */
export const LINKING_QUERY_KEY = ['linking'];

const UNAUTHENTICATED_CLOSE_CODE = 4401;

type Connection = {
  transport: ApiTransport;
  signal: AbortSignal;
  onMessage: () => void;
};

/** Resolves on close, with the HTTP status that tells `sendAuthorized` whether to refresh. */
const listenUntilClosed = (
  {transport, signal, onMessage}: Connection,
  authentication: Schemas['LiveAuthentication'],
): Promise<{status: number}> =>
  new Promise(resolve => {
    if (signal.aborted) {
      resolve({status: OK_STATUS});
      return;
    }
    const socket = transport.openWebSocket(
      `${transport.baseUrl.replace(/^http/, 'ws')}/live`,
    );
    const closeSocket = () => socket.close();
    signal.addEventListener('abort', closeSocket);
    // Android ignores close() on a socket that is still connecting.
    socket.addEventListener('open', () =>
      signal.aborted
        ? closeSocket()
        : socket.send(JSON.stringify(authentication)),
    );
    socket.addEventListener('message', onMessage);
    // Also follows every error.
    socket.addEventListener('close', ({code}) => {
      signal.removeEventListener('abort', closeSocket);
      const isUnauthorized =
        code === UNAUTHENTICATED_CLOSE_CODE && !signal.aborted;
      resolve({status: isUnauthorized ? UNAUTHORIZED_STATUS : OK_STATUS});
    });
  });

/** Keeps a WebSocket open until `signal` aborts, and syncs on each message. */
export const receiveLiveUpdates =
  (signal: AbortSignal): AppThunk =>
  async (dispatch, _getState, {api, queryClient, services}) => {
    let failureCount = 0;
    const connection: Connection = {
      transport: services.apiTransport,
      signal,
      // A run with nothing to push or pull causes no message, so this cannot loop.
      onMessage: () => {
        failureCount = 0;
        queryClient.invalidateQueries({queryKey: LINKING_QUERY_KEY});
        dispatch(requestSync());
      },
    };
    while (!signal.aborted) {
      // The sync runs meet, and record, the same token and network errors.
      await api
        .sendAuthorized(accessToken =>
          listenUntilClosed(connection, {accessToken}),
        )
        .catch(noop);
      failureCount += 1;
      // Rejects only on abort.
      await delay(getRetryDelayMs(failureCount), {signal}).catch(noop);
    }
  };
