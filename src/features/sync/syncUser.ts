import {getResponseData} from '../../shared/api/errors';
import {userReceived} from '../account/accountSlice';
import type {SyncRun} from './syncRun';

export const syncUser = async (run: SyncRun): Promise<void> => {
  const sentUpdate = run.getState().account.pendingUserUpdate;
  const user = getResponseData(
    sentUpdate
      ? await run.getClient().PATCH('/users/me', {body: sentUpdate})
      : await run.getClient().GET('/users/me'),
  );
  await run.commit(() => [userReceived({user, sentUpdate})]);
};
