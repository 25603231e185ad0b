import type {Member, Mutation} from '../../shared/api/types';
import {findDoseEvents} from './doseEventTable';
import type {MemberData} from './memberData';

/** The person, medicine or record that a mutation is about. */
export type MutationSubject = {
  type: 'member' | 'medicine' | 'record';
  id: string;
  /** Outlives a deleted subject. Null when the subject is new. */
  previousName: string | null;
};

type RowMutation = Exclude<Mutation, {entityType: 'member'}>;

const findRow = (
  data: MemberData,
  mutation: RowMutation,
): {id: string; medicineId?: string; recordId?: string | null} => {
  if (mutation.operation === 'create') {
    return mutation.row;
  }
  const {entityType, id} = mutation;
  const row =
    entityType === 'doseEvents'
      ? findDoseEvents(data.doseEventsByDate, new Set([id]))[0]
      : data[entityType][id];
  return row ?? {id};
};

export const getMemberSubject = ({id, name}: Member): MutationSubject => ({
  type: 'member',
  id,
  previousName: name,
});

/** `data` is the state before `mutation`. */
export const getMutationSubject = (
  data: MemberData,
  mutation: Mutation,
): MutationSubject => {
  switch (mutation.entityType) {
    case 'member':
      return getMemberSubject(data.member);
    case 'records':
    case 'recordPages':
    case 'labReadings': {
      const row = findRow(data, mutation);
      const id = row.recordId ?? row.id;
      const previousName = data.records[id]?.title ?? null;
      return {type: 'record', id, previousName};
    }
    default: {
      const row = findRow(data, mutation);
      const id = row.medicineId ?? row.id;
      const previousName = data.medicines[id]?.name ?? null;
      return {type: 'medicine', id, previousName};
    }
  }
};
