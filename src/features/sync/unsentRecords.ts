import type {UnknownAction} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';
import type {
  MedicalRecord,
  Member,
  MemberProfile,
  Mutation,
} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';
import {selectNow} from '../../shared/store/deviceSlice';
import type {RootState} from '../../shared/store/types';
import {selectUserId} from '../account/accountSlice';
import {memberCreated, mutationsQueued} from '../entities/entitiesSlice';
import {listMemberQueue} from '../entities/entitiesState';
import type {MemberData} from '../entities/memberData';
import {selectMemberData} from '../entities/selectors';
import {createOwnedMember} from '../members/addMember';
import {MAX_MEMBER_NAME_LENGTH} from '../members/memberNameSchema';
import {selectPagesToUpload} from '../pages/transferQueue';

const NO_RECORD_DETAILS: Partial<MedicalRecord> = {
  doctorName: null,
  facility: null,
  notes: null,
};

/** A record that the server has is copied only to hold its unsent pages and readings. */
const listCopyMutations = (state: RootState, data: MemberData): Mutation[] => {
  const unsentIds = new Set([
    ...selectPagesToUpload(state).map(page => page.id),
    ...listMemberQueue(state.entities, data.member.id).flatMap(({mutation}) =>
      mutation.operation === 'create' ? [mutation.row.id] : [],
    ),
  ]);
  const isUnsent = ({id}: {id: string}) => unsentIds.has(id);
  const pages = Object.values(data.recordPages).filter(isUnsent);
  const readings = Object.values(data.labReadings).filter(isUnsent);
  const parentIds = new Set([...pages, ...readings].map(row => row.recordId));
  const records = Object.values(data.records)
    .filter(record => isUnsent(record) || parentIds.has(record.id))
    .map(record =>
      isUnsent(record) ? record : {...record, ...NO_RECORD_DETAILS},
    );
  const operation = 'create';
  return [
    ...records.map((row): Mutation => ({
      operation,
      entityType: 'records',
      row,
    })),
    ...pages.map((row): Mutation => ({
      operation,
      entityType: 'recordPages',
      row,
    })),
    ...readings.map((row): Mutation => ({
      operation,
      entityType: 'labReadings',
      row,
    })),
  ];
};

const createCopyProfile = ({name, timeZone}: Member): MemberProfile => {
  const suffix = i18n.t('sync:unsentNameSuffix');
  const characters = [...name].slice(0, MAX_MEMBER_NAME_LENGTH - suffix.length);
  return {
    name: characters.join('').trimEnd() + suffix,
    relation: 'other',
    timeZone,
    birthYear: null,
    allergies: null,
    conditions: null,
    emergencyContact: null,
  };
};

/**
 * Copies the records, pages and readings that exist only on this phone from another account's
 * member to a new member that the user owns. Returns no action when there are none.
 */
export const listUnsentRecordActions = (
  state: RootState,
  memberId: string,
): UnknownAction[] => {
  const data = selectMemberData(state, memberId);
  if (!data || data.member.ownerUserId === selectUserId(state)) {
    return [];
  }
  const mutations = listCopyMutations(state, data);
  if (mutations.length === 0) {
    return [];
  }
  const profile = createCopyProfile(data.member);
  const member = createOwnedMember(state, {
    ...profile,
    id: createUuid(),
    createdAt: selectNow(state),
  });
  return [
    memberCreated({member, profile}),
    mutationsQueued({memberId: member.id, mutations}),
  ];
};
