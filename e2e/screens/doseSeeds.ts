import {createDemoHousehold} from '../../dev/demo/createDemoHousehold';
import {createMemberLink, PEER_USER_ID} from '../../test/factories/accounts';
import {appendAnswers, createMedicineAt} from '../../test/factories/answers';
import {
  createMedicineMutations,
  type MedicineOptions,
} from '../../test/factories/medicines';
import type {MemberSeed} from '../../test/seedAccount';

export const LINKED_MEMBER_ID = '44444444-4444-4444-8444-444444444444';

const NINE_MEDICINES: MedicineOptions[] = [
  {name: 'Amlodipine', color: 'rose', stockQty: 0, version: {strength: '5 mg'}},
  {
    name: 'Aspirin',
    color: 'amber',
    mealRelation: 'with',
    version: {strength: '75 mg'},
  },
  {name: 'Bendroflumethiazide', color: 'mint', version: {strength: '2.5 mg'}},
  {
    name: 'Calcium carbonate and colecalciferol',
    color: 'peach',
    instructions: 'chew well',
    version: {strength: null},
  },
  {name: 'Furosemide', color: 'violet', version: {strength: '40 mg'}},
  {
    name: 'Levothyroxine',
    mealRelation: 'before',
    version: {strength: '50 micrograms'},
  },
  {name: 'Metformin', mealRelation: 'after'},
  {name: 'Omeprazole', color: 'amber', version: {strength: '20 mg'}},
  {name: 'Ramipril', color: 'rose', version: {strength: '5 mg'}},
];

export const createDemoSeed = (now: string) => ({
  now,
  members: createDemoHousehold(now),
});

export const createNineMedicineMember = (): MemberSeed => ({
  mutations: NINE_MEDICINES.flatMap(createMedicineMutations),
});

/** A linked parent in Kolkata with a 40-character name, who answered on 2027-02-01. */
export const createLinkedMember = (): MemberSeed => {
  const member: MemberSeed['member'] = {
    id: LINKED_MEMBER_ID,
    name: 'Lakshmi Venkataraman Subramaniam-Johnson',
    relation: 'parent',
    timeZone: 'Asia/Kolkata',
    linkStatus: 'linked',
    link: createMemberLink({
      linkedUserName: 'Lakshmi',
      isLinkedUserPatient: true,
      peerSyncedAt: null,
    }),
  };
  return {
    member,
    mutations: appendAnswers(
      createMedicineAt('05:00', '08:00', '13:30', '20:00'),
      ['2027-02-01T05:00', '2027-02-01T08:00'],
      {member, userId: PEER_USER_ID},
    ),
  };
};
