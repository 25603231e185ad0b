import {range} from 'es-toolkit';
import {createDemoHousehold} from '../../dev/demo/createDemoHousehold';
import {LAB_REPORT_ID, PRESCRIPTION_ID} from '../../dev/demo/demoRecords';
import {MEMBER_ID} from '../../test/factories/accounts';
import {createMedicineMutations} from '../../test/factories/medicines';
import {createWeeklyReadings} from '../../test/factories/readings';
import {createRecordMutations, RECORD_ID} from '../../test/factories/records';
import {test} from '../fixtures';
import {RECORD_PARAMS} from '../recordSetup';

test('a month of history', async ({phone}) => {
  await phone.launchSeeded({members: createDemoHousehold()});
  await phone.pressControl(/^Insights/);
  await phone.captureScreen('insights-week');
  await phone.pressControl('30 days', 'tab');
  await phone.captureScreen('insights-month');
  await phone.pressControl(/See doses$/);
  await phone.pressControl('Not taken', 'tab');
  await phone.captureScreen('insights-doses');

  await phone.openRoute('RecordInsights', {
    memberId: MEMBER_ID,
    recordId: PRESCRIPTION_ID,
  });
  await phone.getText('Medicines on this record').waitFor();
  await phone.captureScreen('insights-prescription');
  await phone.pressControl('Back');
  await phone.openRoute('RecordInsights', {
    memberId: MEMBER_ID,
    recordId: LAB_REPORT_ID,
  });
  await phone.pressControl(/^Include other records/, 'switch');
  await phone.captureScreen('insights-readings');
  await phone.pressControl('See 3 readings: HbA1c');
  await phone.getText('58 mmol/mol').waitFor();
  await phone.captureScreen('insights-reading-history');
});

test('charts of unusual series', async ({phone}) => {
  const weights = range(200).map(
    index => Math.round(700 + 40 * Math.sin(index / 16) + (index % 7)) / 10,
  );
  const readings = [
    ...createWeeklyReadings([-3.5, 1, -0.5], {
      label: 'Base excess',
      unit: 'mmol/L',
    }),
    ...createWeeklyReadings([99, 104]),
    ...createWeeklyReadings([2.5, 2.5, 2.5], {label: 'INR', unit: ''}),
    ...createWeeklyReadings([250000], {label: 'Platelets', unit: '/µL'}),
    ...createWeeklyReadings(weights, {label: 'Weight', unit: 'kg'}),
  ];
  await phone.launchSeeded({
    members: [{mutations: createRecordMutations({id: RECORD_ID, readings})}],
  });
  await phone.openRoute('RecordInsights', RECORD_PARAMS);
  await phone.getText('Base excess').waitFor();
  await phone.captureScreen('insights-unusual-series');
});

test('nothing entered', async ({phone}) => {
  await phone.launchSeeded({
    members: [{mutations: createRecordMutations({id: RECORD_ID})}],
  });
  await phone.pressControl(/^Insights/);
  await phone.captureScreen('insights-empty');
  await phone.openRoute('RecordInsights', RECORD_PARAMS);
  await phone.getText('Nothing to show yet').waitFor();
  await phone.captureScreen('insights-record-empty');
});

test('a new medicine', async ({phone}) => {
  await phone.launchSeeded({
    members: [
      {
        mutations: createMedicineMutations({
          name: 'Bendroflumethiazide',
          stockQty: 0,
        }),
      },
    ],
  });
  await phone.pressControl(/^Insights/);
  await phone.captureScreen('insights-nothing-counted');
  await phone.setTime('2027-02-02T12:00Z');
  await phone.getText('2 missed').waitFor();
  await phone.captureScreen('insights-all-missed');
});
