import type {
  Member,
  MemberProfile,
  Mutation,
  Schemas,
  User,
} from '../../src/shared/api/types';
import {applyMutation} from '../../src/features/entities/applyMutation';
import {
  createEmptyMemberData,
  type MemberData,
} from '../../src/features/entities/memberData';

export const USER_ID = '11111111-1111-4111-8111-111111111111';
export const PEER_USER_ID = '11111111-1111-4111-8111-111111111112';
export const MEMBER_ID = '22222222-2222-4222-8222-222222222222';

const CREATED_AT = Date.parse('2027-01-01T09:00Z');

export const createUser = (overrides: Partial<User> = {}): User => ({
  id: USER_ID,
  email: 'margaret@example.com',
  phone: null,
  displayName: 'Margaret',
  textSize: 'large',
  disclaimerAcceptedAt: CREATED_AT,
  createdAt: CREATED_AT,
  ...overrides,
});

export const createMemberProfile = (
  overrides: Partial<MemberProfile> = {},
): MemberProfile => ({
  name: 'Margaret',
  relation: 'self',
  birthYear: null,
  timeZone: 'Europe/London',
  allergies: null,
  conditions: null,
  emergencyContact: null,
  ...overrides,
});

export const createMember = (overrides: Partial<Member> = {}): Member => ({
  ...createMemberProfile(),
  id: MEMBER_ID,
  ownerUserId: USER_ID,
  linkStatus: 'none',
  link: null,
  version: 0,
  createdAt: CREATED_AT,
  ...overrides,
});

export const createMemberLink = (
  overrides: Partial<Schemas['MemberLink']> = {},
): Schemas['MemberLink'] => ({
  ownerName: 'Margaret',
  linkedUserId: PEER_USER_ID,
  linkedUserName: 'Anil',
  isLinkedUserPatient: false,
  peerSyncedVersion: 0,
  peerSyncedAt: Date.parse('2027-02-01T06:40Z'),
  ...overrides,
});

export const createMemberData = (
  mutations: Mutation[],
  member: Partial<Member> = {},
): MemberData =>
  mutations.reduce(applyMutation, createEmptyMemberData(createMember(member)));
