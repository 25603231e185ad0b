import {noop} from 'es-toolkit';
import {getResponseData, throwOnError} from '../../shared/api/errors';
import type {Schemas} from '../../shared/api/types';
import type {AppThunk} from '../../shared/store/types';
import {userReceived} from '../account/accountSlice';
import {selectMembers} from '../members/selectors';
import {selectPendingUploadCount} from '../pages/transferQueue';
import {waitForUploads} from '../pages/waitForUploads';
import {retryBackup} from '../sync/backupStatus';
import {selectUnsentChangeCount} from '../sync/selectors';

const clearPhone =
  (): AppThunk =>
  async (_dispatch, _getState, {persistence, queryClient, services}) => {
    await services.tokenStorage.clearTokens();
    await persistence.clearState();
    queryClient.removeQueries();
  };

/** Resolves to the number of changes that are still only on this phone. */
export const sendUnsentChanges =
  (): AppThunk<Promise<number>> => async (dispatch, getState) => {
    await dispatch(retryBackup()).catch(noop);
    await dispatch(waitForUploads());
    return (
      selectUnsentChangeCount(getState()) + selectPendingUploadCount(getState())
    );
  };

/** Discards whatever has not been sent. */
export const signOut =
  (): AppThunk =>
  async (dispatch, _getState, {api}) => {
    // Signing out also works offline: the session's only tokens are deleted with the phone's data.
    await api.client.POST('/auth/sign-out').catch(noop);
    await dispatch(clearPhone());
  };

export const signOutOtherPhones =
  (): AppThunk =>
  async (_dispatch, _getState, {api}) =>
    throwOnError(await api.client.POST('/auth/sign-out-others'));

export const addContact =
  (verification: Schemas['CodeVerification']): AppThunk =>
  async (_dispatch, _getState, {api, persistence}) => {
    const user = getResponseData(
      await api.client.POST('/users/me/contacts', {body: verification}),
    );
    await persistence.commit(() => [userReceived({user, sentUpdate: null})]);
  };

export const deleteAccount =
  (verification: Schemas['CodeVerification']): AppThunk =>
  async (dispatch, getState, {api}) => {
    // The server makes a linked patient's copy from what it has received.
    if (selectMembers(getState()).some(member => member.link)) {
      await dispatch(sendUnsentChanges());
    }
    throwOnError(await api.client.DELETE('/users/me', {body: verification}));
    await dispatch(clearPhone());
  };
