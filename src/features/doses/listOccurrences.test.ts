import {createMemberData, USER_ID} from '../../../test/factories/accounts';
import {
  createMedicineMutations,
  createSchedule,
  createScheduleVersion,
} from '../../../test/factories/medicines';
import {upsertRows} from '../entities/upsertRows';
import {createAnswerEvent} from './answerDoses';
import {listDoses} from './listDoses';

const TODAY = {startDate: '2027-02-01', endDate: '2027-02-01'};
const NOW = Date.parse('2027-02-01T09:00Z');

test('moving a time does not repeat a dose that was answered under another doseTimeId', () => {
  const data = createMemberData(createMedicineMutations({id: 'medicine'}));
  const doseEvents = listDoses(data, TODAY, NOW).map(dose =>
    createAnswerEvent(dose, {status: 'taken'}, {userId: USER_ID, now: NOW}),
  );
  const scheduleVersions = [
    createScheduleVersion('medicine', {
      sequenceNumber: 2,
      schedules: [createSchedule({doseTimeId: 'other', timeOfDay: '08:00'})],
    }),
    createScheduleVersion('medicine', {
      sequenceNumber: 3,
      effectiveFrom: '2027-02-01T09:00',
      schedules: [createSchedule({doseTimeId: 'other', timeOfDay: '20:00'})],
    }),
  ];

  const doses = listDoses(
    upsertRows(data, {doseEvents, scheduleVersions}),
    TODAY,
    NOW,
  );

  expect(doses).toMatchObject([{timeOfDay: '08:00', status: 'taken'}]);
});
