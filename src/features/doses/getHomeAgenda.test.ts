import {createMemberData} from '../../../test/factories/accounts';
import {appendAnswers, createMedicineAt} from '../../../test/factories/answers';
import {createMedicineMutations} from '../../../test/factories/medicines';
import type {Mutation} from '../../shared/api/types';
import {buildLocalDateTime} from '../../shared/time';
import {getHomeAgenda} from './getHomeAgenda';

const getAgenda = (
  mutations: Mutation[],
  now: string,
  retainAnswersSince = now,
) =>
  getHomeAgenda(
    createMemberData(mutations),
    Date.parse(now),
    Date.parse(retainAnswersSince),
  );

const listCardTimes = (...parameters: Parameters<typeof getAgenda>) =>
  getAgenda(...parameters).cardSlots.map(slot => slot.timeOfDay);

test('lists the due slots before the latest missed one', () => {
  const mutations = createMedicineAt(
    '06:00',
    '08:00',
    '12:00',
    '13:00',
    '20:00',
  );
  expect(listCardTimes(mutations, '2027-02-01T13:05Z')).toEqual([
    '12:00',
    '13:00',
    '08:00',
  ]);
});

test('lists the next slot after a missed one when none is due', () => {
  expect(
    listCardTimes(
      createMedicineAt('08:00', '18:00', '20:00'),
      '2027-02-01T12:00Z',
    ),
  ).toEqual(['08:00', '18:00']);
});

test('keeps a just-answered missed slot above an older missed one', () => {
  const mutations = appendAnswers(createMedicineAt('06:00', '08:00'), [
    '2027-02-01T08:00',
  ]);
  expect(
    listCardTimes(mutations, '2027-02-01T12:00Z', '2027-02-01T08:00Z'),
  ).toEqual(['08:00', '06:00']);
});

test('stops asking about a missed slot after 24 hours', () => {
  const mutations = createMedicineMutations({version: {endDate: '2027-02-01'}});
  expect(listCardTimes(mutations, '2027-02-02T08:00Z')).toEqual([]);
});

test('offers a slot shortly after midnight as the next one', () => {
  const mutations = appendAnswers(createMedicineAt('00:30'), [
    '2027-02-01T00:30',
  ]);
  expect(listCardTimes(mutations, '2027-02-01T23:00Z')).toEqual(['00:30']);
});

test('offers no card for tomorrow morning', () => {
  const mutations = appendAnswers(createMedicineAt('08:00'), [
    '2027-02-01T08:00',
  ]);
  expect(listCardTimes(mutations, '2027-02-01T23:00Z')).toEqual([]);
});

test('finds the next slot several days ahead', () => {
  const {nextSlot} = getAgenda(
    createMedicineMutations({version: {startDate: '2027-02-06'}}),
    '2027-02-01T09:00Z',
  );
  expect(nextSlot && buildLocalDateTime(nextSlot)).toBe('2027-02-06T08:00');
});
