import {getResponseData, throwOnError} from '../../shared/api/errors';
import type {Schemas} from '../../shared/api/types';
import type {AppThunk} from '../../shared/store/types';
import {selectHasPendingUpload} from '../pages/transferQueue';
import {waitForUploads} from '../pages/waitForUploads';
import {requestSync, syncNow} from '../sync/syncNow';

export type LinkRequests = Schemas['InvitationList'] & Schemas['ClaimList'];

export class PendingUploadError extends Error {
  constructor(memberId: string) {
    super(`memberId=${memberId} has pages that are not uploaded`);
    this.name = 'PendingUploadError';
  }
}

export const fetchLinkRequests =
  (): AppThunk<Promise<LinkRequests>> =>
  async (_dispatch, _getState, {api}) => {
    const [invitations, claims] = await Promise.all([
      api.client.GET('/invitations'),
      api.client.GET('/claims'),
    ]);
    return {...getResponseData(invitations), ...getResponseData(claims)};
  };

export const createFamilyCode =
  (memberId: string): AppThunk<Promise<Schemas['FamilyCode']>> =>
  async (dispatch, _getState, {api}) => {
    // The member may exist only on this phone.
    await dispatch(requestSync());
    return getResponseData(
      await api.client.POST('/members/{memberId}/invitations', {
        params: {path: {memberId}},
      }),
    );
  };

export const cancelInvitation =
  (invitationId: string): AppThunk =>
  async (_dispatch, _getState, {api}) =>
    throwOnError(
      await api.client.DELETE('/invitations/{invitationId}', {
        params: {path: {invitationId}},
      }),
    );

export const claimInvitation =
  (body: Schemas['ClaimRequest']): AppThunk =>
  async (dispatch, _getState, {api}) => {
    // The server requires the user's displayName, which may be unsent.
    await dispatch(requestSync());
    throwOnError(await api.client.POST('/claims', {body}));
  };

export const withdrawClaim =
  (invitationId: string): AppThunk =>
  async (_dispatch, _getState, {api}) =>
    throwOnError(
      await api.client.DELETE('/claims/{invitationId}', {
        params: {path: {invitationId}},
      }),
    );

export const approveClaim =
  (invitationId: string): AppThunk =>
  async (dispatch, _getState, {api}) => {
    throwOnError(
      await api.client.POST('/invitations/{invitationId}/approve', {
        params: {path: {invitationId}},
      }),
    );
    await dispatch(requestSync());
  };

export const declineClaim =
  (invitationId: string): AppThunk =>
  async (_dispatch, _getState, {api}) =>
    throwOnError(
      await api.client.POST('/invitations/{invitationId}/decline', {
        params: {path: {invitationId}},
      }),
    );

export const unlinkMember =
  (memberId: string): AppThunk =>
  async (dispatch, getState, {api}) => {
    // Unsent changes could no longer reach the other account afterwards.
    await dispatch(syncNow());
    await dispatch(waitForUploads(memberId));
    if (selectHasPendingUpload(getState(), memberId)) {
      throw new PendingUploadError(memberId);
    }
    throwOnError(
      await api.client.DELETE('/members/{memberId}/link', {
        params: {path: {memberId}},
      }),
    );
    await dispatch(requestSync());
  };
