import {omitBy, partition} from 'es-toolkit';
import type {Mutation, Schemas} from '../../shared/api/types';
import {deleteRows} from './deleteRows';
import {
  isBatchMutation,
  setMemberData,
  type EntitiesState,
  type QueuedMutation,
} from './entitiesState';

export type ResultsBySequenceNumber = Record<number, Schemas['MutationResult']>;

export type SubjectKey = {memberId: string; subjectId: string};

export const getRowId = ({mutation, memberId}: QueuedMutation): string => {
  if (mutation.operation === 'create') {
    return mutation.row.id;
  }
  return 'id' in mutation ? mutation.id : memberId;
};

/** True when the entry creates the person, medicine or record itself. */
export const isSubjectCreation = (entry: QueuedMutation): boolean =>
  entry.mutation.operation === 'createMember' ||
  (entry.mutation.operation === 'create' &&
    entry.mutation.row.id === entry.subject.id);

export const hasSubject = (entry: QueuedMutation, key: SubjectKey): boolean =>
  entry.memberId === key.memberId && entry.subject.id === key.subjectId;

/** Returns what is left of `rejected`, so that it cannot undo a later correction. */
const omitSupersededChanges = (
  rejected: QueuedMutation,
  appliedEntries: QueuedMutation[],
): QueuedMutation[] => {
  const listLaterMutations = (rowId: string): Mutation[] =>
    appliedEntries
      .filter(
        entry =>
          entry.memberId === rejected.memberId &&
          entry.sequenceNumber > rejected.sequenceNumber &&
          getRowId(entry) === rowId,
      )
      .map(entry => entry.mutation)
      .filter(isBatchMutation);
  const rowMutations = listLaterMutations(getRowId(rejected));
  const isDeleted = [
    ...rowMutations,
    ...listLaterMutations(rejected.subject.id),
  ].some(({operation}) => operation === 'delete');
  if (isDeleted) {
    return [];
  }
  if (rejected.mutation.operation !== 'update') {
    return [rejected];
  }
  const fields: {} = omitBy<Record<string, unknown>>(
    rejected.mutation.fields,
    (_value, name) =>
      rowMutations.some(
        later => later.operation === 'update' && name in later.fields,
      ),
  );
  return Object.keys(fields).length > 0
    ? [{...rejected, mutation: {...rejected.mutation, fields}}]
    : [];
};

export const receiveResults = (
  state: EntitiesState,
  results: ResultsBySequenceNumber,
): EntitiesState => {
  const [appliedEntries, remainingEntries] = partition(
    state.mutationQueue,
    entry => results[entry.sequenceNumber]?.status === 'applied',
  );
  const mutationQueue = remainingEntries.flatMap(entry => {
    const result = results[entry.sequenceNumber];
    const nextEntry: QueuedMutation = result
      ? {...entry, rejectionReason: result.reason ?? 'invalid'}
      : entry;
    return nextEntry.rejectionReason
      ? omitSupersededChanges(nextEntry, appliedEntries)
      : [nextEntry];
  });
  return {...state, mutationQueue};
};

export const retryRejections = (
  state: EntitiesState,
  key: SubjectKey,
): EntitiesState => ({
  ...state,
  mutationQueue: state.mutationQueue.map(entry =>
    hasSubject(entry, key) ? {...entry, rejectionReason: undefined} : entry,
  ),
});

/** Removes created rows now. Resets the cursor, so that a pull restores edited and deleted rows. */
export const discardRejections = (
  state: EntitiesState,
  key: SubjectKey,
): EntitiesState => {
  const isRejected = (entry: QueuedMutation) =>
    hasSubject(entry, key) && entry.rejectionReason !== undefined;
  const isSubjectDiscarded = state.mutationQueue
    .filter(isRejected)
    .some(isSubjectCreation);
  const [discardedEntries, mutationQueue] = partition(
    state.mutationQueue,
    entry => (isSubjectDiscarded ? hasSubject(entry, key) : isRejected(entry)),
  );
  const createdRows = discardedEntries.flatMap(({mutation}) =>
    mutation.operation === 'create'
      ? [{entityType: mutation.entityType, id: mutation.row.id}]
      : [],
  );
  const nextState = {...state, mutationQueue};
  const data = state.members[key.memberId];
  return data
    ? setMemberData(nextState, {
        ...deleteRows(data, createdRows),
        syncedVersion: 0,
      })
    : nextState;
};
