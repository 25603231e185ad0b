import {getResponseData} from '../../shared/api/errors';
import type {ChangesPage} from '../../shared/api/types';
import {changesReceived} from '../entities/entitiesSlice';
import {selectMemberData} from '../entities/selectors';
import type {SyncRun} from './syncRun';

const pullPage = async (
  run: SyncRun,
  memberId: string,
  since: number,
): Promise<ChangesPage> => {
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
  const page = await pullPage(run, memberId, data.syncedVersion);
  // The other account learns what this phone has stored from the `since` of its next pull.
  const needsAcknowledgement =
    page.member.link !== null && page.version > data.syncedVersion;
  if (page.hasMore || needsAcknowledgement) {
    await pullChanges(run, memberId);
  }
};
