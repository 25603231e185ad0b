import {createSelector} from '@reduxjs/toolkit';
import {commitAction} from '../../shared/store/commitAction';
import type {Schemas} from '../../shared/api/types';
import type {AppThunk} from '../../shared/store/types';
import {
  memberRemoved,
  rejectionsDiscarded,
  rejectionsRetried,
} from '../entities/entitiesSlice';
import type {QueuedMutation} from '../entities/entitiesState';
import type {MutationSubject} from '../entities/getMutationSubject';
import type {MemberData} from '../entities/memberData';
import {hasSubject, isSubjectCreation} from '../entities/mutationResults';
import {selectMutationQueue} from '../entities/selectors';
import {requestSync} from './syncNow';

/** The rejected mutations of one subject, which are retried or discarded together. */
export type RejectedChange = {
  key: string;
  memberId: string;
  subject: MutationSubject;
  /** The first mutation's reason, from which the later ones usually follow. */
  reason: Schemas['RejectionReason'];
  /** The subject itself never reached the server. */
  isCreation: boolean;
  mutations: QueuedMutation['mutation'][];
};

export const selectRejectedChanges = createSelector(
  [selectMutationQueue],
  (mutationQueue): RejectedChange[] => {
    const changes = new Map<string, RejectedChange>();
    for (const entry of mutationQueue) {
      const {memberId, subject, mutation, rejectionReason} = entry;
      if (rejectionReason) {
        const key = `${memberId}/${subject.id}`;
        const change = changes.get(key) ?? {
          key,
          memberId,
          subject,
          reason: rejectionReason,
          isCreation: isSubjectCreation(entry),
          mutations: [],
        };
        change.mutations.push(mutation);
        changes.set(key, change);
      }
    }
    return [...changes.values()];
  },
);

/** `data` is undefined for a deleted member. */
export const findSubjectName = (
  data: MemberData | undefined,
  {type, id, previousName}: MutationSubject,
): string | null => {
  const currentNames = {
    member: data?.member.name,
    medicine: data?.medicines[id]?.name,
    record: data?.records[id]?.title,
  };
  return currentNames[type] ?? previousName;
};

export const retryRejectedChange =
  ({
    memberId,
    subject,
  }: RejectedChange): AppThunk<Promise<'applied' | 'rejected' | 'queued'>> =>
  async (dispatch, getState) => {
    const subjectKey = {memberId, subjectId: subject.id};
    await dispatch(commitAction(rejectionsRetried(subjectKey)));
    await dispatch(requestSync());
    const entry = selectMutationQueue(getState()).find(candidate =>
      hasSubject(candidate, subjectKey),
    );
    if (!entry) {
      return 'applied';
    }
    return entry.rejectionReason ? 'rejected' : 'queued';
  };

export const discardRejectedChange = ({
  memberId,
  subject,
  isCreation,
}: RejectedChange): AppThunk =>
  commitAction(
    isCreation && subject.type === 'member'
      ? memberRemoved({memberId})
      : rejectionsDiscarded({memberId, subjectId: subject.id}),
  );
