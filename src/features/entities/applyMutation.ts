import type {Mutation, Schemas} from '../../shared/api/types';
import {deleteRows} from './deleteRows';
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
    return deleteRows(data, [mutation]);
  }
  if (mutation.entityType === 'member') {
    return {...data, member: {...data.member, ...mutation.fields}};
  }
  const row = data[mutation.entityType][mutation.id];
  // A deletion takes precedence over an update.
  return row
    ? upsertRows(data, {[mutation.entityType]: [{...row, ...mutation.fields}]})
    : data;
};

const groupCreatedRows = (
  mutations: Mutation[],
): Partial<Schemas['RowsByEntityType']> => {
  const rowsByEntityType: Partial<Schemas['RowsByEntityType']> = {};
  for (const mutation of mutations) {
    if (mutation.operation === 'create') {
      const rows: {id: string}[] = (rowsByEntityType[mutation.entityType] ??=
        []);
      rows.push(mutation.row);
    }
  }
  return rowsByEntityType;
};

/** Applies all creates, then the updates, then all deletes, since a deleted id never returns. */
export const applyMutations = (
  data: MemberData,
  mutations: Mutation[],
): MemberData => {
  const updates = mutations.filter(mutation => mutation.operation === 'update');
  const deletes = mutations.filter(mutation => mutation.operation === 'delete');
  const dataWithCreates = upsertRows(data, groupCreatedRows(mutations));
  return deleteRows(updates.reduce(applyMutation, dataWithCreates), deletes);
};
