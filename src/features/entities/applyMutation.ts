import type {Mutation} from '../../shared/api/types';
import {deleteRow} from './deleteRow';
import type {MemberData} from './memberData';
import {upsertRows} from './upsertRows';

export const applyMutation = (
  data: MemberData,
  mutation: Mutation,
): MemberData => {
  if (mutation.operation === 'create') {
    return upsertRows(data, {[mutation.entityType]: [mutation.row]});
  }
  if (mutation.operation === 'delete') {
    return deleteRow(data, mutation.entityType, mutation.id);
  }
  if (mutation.entityType === 'member') {
    return {...data, member: {...data.member, ...mutation.fields}};
  }
  const row = data[mutation.entityType][mutation.id];
  // A delete beats an edit.
  return row
    ? upsertRows(data, {[mutation.entityType]: [{...row, ...mutation.fields}]})
    : data;
};
