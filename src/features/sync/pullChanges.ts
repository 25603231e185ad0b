import {getResponseData} from '../../shared/api/errors';
import {changesReceived} from '../entities/entitiesSlice';
import {selectMemberData} from '../entities/selectors';
import type {SyncRun} from './syncRun';

const pullPage = async (
  run: SyncRun,
  memberId: string,
  since: number,
): Promise<{hasMore: boolean}> => {
  const page = getResponseData(
    await run.getClient().GET('/members/{memberId}/changes', {
      params: {path: {memberId}, query: {since}},
    }),
  );
  // During the request the user can delete the member, or reset its cursor by discarding a change.
  await run.commit(state =>
    selectMemberData(state, memberId)?.syncedVersion === since
      ? [changesReceived(page)]
      : [],
  );
  return page;
};

/** Stores each page with its cursor, so that an interrupted pull resumes. */
export const pullChanges = async (
  run: SyncRun,
  memberId: string,
): Promise<void> => {
  const data = selectMemberData(run.getState(), memberId);
  if (!data) {
    return;
  }
  const {hasMore} = await pullPage(run, memberId, data.syncedVersion);
  if (hasMore) {
    await pullChanges(run, memberId);
  }
};
