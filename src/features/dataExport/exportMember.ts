import {ApiError, OK_STATUS} from '../../shared/api/errors';
import type {Member} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';
import {formatFileName} from '../../shared/services/formatFileName';
import type {AppThunk, RootState} from '../../shared/store/types';
import {convertToLocalTime} from '../../shared/time';
import {selectMemberData, selectMutationQueue} from '../entities/selectors';
import {waitForUploads} from '../pages/waitForUploads';
import {retryBackup} from '../sync/backupStatus';

/** False also for a page that another phone has not uploaded yet. */
const selectIsMemberBackedUp = (state: RootState, memberId: string): boolean =>
  selectMutationQueue(state).every(entry => entry.memberId !== memberId) &&
  Object.values(selectMemberData(state, memberId)?.recordPages ?? {}).every(
    page =>
      page.storageKey !== null ||
      state.pageTransfers.isUploadedByPageId[page.id],
  );

/** Sends unsent rows and pages. Resolves to whether the server then has all of the member's. */
export const backUpMember =
  (memberId: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    await dispatch(retryBackup());
    await dispatch(waitForUploads(memberId));
    return selectIsMemberBackedUp(getState(), memberId);
  };

/** Downloads the server's archive of the member and opens the share sheet. */
export const shareArchive =
  ({id, name, timeZone}: Member): AppThunk =>
  async (
    _dispatch,
    _getState,
    {api, services: {apiTransport, clock, fileSharer}},
  ) => {
    const {localDate} = convertToLocalTime(clock.getTime(), timeZone);
    const fileName = formatFileName(
      `${i18n.t('appName')} ${name}`,
      ` ${localDate}.zip`,
    );
    const {status} = await api.sendAuthorized(accessToken =>
      fileSharer.shareDownload(
        {url: `${apiTransport.baseUrl}/members/${id}/export`, accessToken},
        {name: fileName, mimeType: 'application/zip'},
      ),
    );
    if (status !== OK_STATUS) {
      throw new ApiError(status, null);
    }
  };
