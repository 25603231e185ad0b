import {takeWhile, zipObject} from 'es-toolkit';
import {getResponseData, throwOnError} from '../../shared/api/errors';
import type {ErrorCode, MemberProfile, Schemas} from '../../shared/api/types';
import type {RootState} from '../../shared/store/types';
import {memberRemoved, resultsReceived} from '../entities/entitiesSlice';
import {
  isBatchMutation,
  listMemberQueue,
  type QueuedMutation,
} from '../entities/entitiesState';
import type {SyncRun} from './syncRun';

const MAX_MUTATIONS_PER_PUSH = 100;

/** Any other error of a member request is temporary, and leaves the mutation unsent. */
const REJECTION_REASON_BY_ERROR_CODE: Partial<
  Record<ErrorCode, Schemas['RejectionReason']>
> = {
  invalid_request: 'invalid',
  limit_exceeded: 'limit_exceeded',
  own_member_required: 'invalid',
  owner_only: 'owner_only',
};

export const listSendableEntries = (
  state: RootState,
  memberId: string,
): QueuedMutation[] => {
  const entries = listMemberQueue(state.entities, memberId);
  const isMemberRejected = entries.some(
    ({mutation, rejectionReason}) =>
      mutation.operation === 'createMember' && rejectionReason,
  );
  return entries.filter(
    ({mutation, rejectionReason}) =>
      !rejectionReason && !(isMemberRejected && isBatchMutation(mutation)),
  );
};

/** Includes later edits, so that correcting a rejected profile lets its retry succeed. */
const getLatestProfile = (
  state: RootState,
  memberId: string,
  profile: MemberProfile,
): MemberProfile =>
  listMemberQueue(state.entities, memberId).reduce(
    (latestProfile, {mutation}) =>
      mutation.operation === 'update' && mutation.entityType === 'member'
        ? {...latestProfile, ...mutation.fields}
        : latestProfile,
    profile,
  );

const pushMemberMutation = async (
  run: SyncRun,
  {memberId, mutation, sequenceNumber}: QueuedMutation,
): Promise<void> => {
  const params = {path: {memberId}};
  const isCreation = mutation.operation === 'createMember';
  const result = isCreation
    ? await run.getClient().PUT('/members/{memberId}', {
        params,
        body: getLatestProfile(run.getState(), memberId, mutation.profile),
      })
    : await run.getClient().DELETE('/members/{memberId}', {params});

  const isRemoved = isCreation
    ? result.error?.code === 'member_deleted'
    : result.response.ok;
  if (isRemoved) {
    await run.commit(() => [memberRemoved({memberId})]);
    return;
  }
  const reason =
    (result.error && REJECTION_REASON_BY_ERROR_CODE[result.error.code]) ?? null;
  if (!reason) {
    throwOnError(result);
  }
  const status = reason ? 'rejected' : 'applied';
  await run.commit(() => [
    resultsReceived({[sequenceNumber]: {status, reason}}),
  ]);
};

const pushBatch = async (
  run: SyncRun,
  memberId: string,
  entries: QueuedMutation[],
): Promise<void> => {
  const batch = takeWhile(entries.slice(0, MAX_MUTATIONS_PER_PUSH), entry =>
    isBatchMutation(entry.mutation),
  );
  const mutations = batch.map(entry => entry.mutation).filter(isBatchMutation);
  const {results} = getResponseData(
    await run.getClient().PUT('/members/{memberId}/changes', {
      params: {path: {memberId}},
      body: {mutations},
    }),
  );
  if (results.length !== batch.length) {
    throw new Error(
      `results.length=${results.length} differs from batch.length=${batch.length}`,
    );
  }
  const sequenceNumbers = batch.map(entry => entry.sequenceNumber);
  await run.commit(() => [
    resultsReceived(zipObject(sequenceNumbers, results)),
  ]);
};

/** Sends the member's queue in order, including whatever is queued meanwhile. */
export const pushMutations = async (
  run: SyncRun,
  memberId: string,
): Promise<void> => {
  const entries = listSendableEntries(run.getState(), memberId);
  const [firstEntry] = entries;
  if (!firstEntry) {
    return;
  }
  if (isBatchMutation(firstEntry.mutation)) {
    await pushBatch(run, memberId, entries);
  } else {
    await pushMemberMutation(run, firstEntry);
  }
  await pushMutations(run, memberId);
};
