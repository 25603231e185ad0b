import {screen, within} from '@testing-library/react-native';
import {Circle} from 'react-native-svg';
import {createMemberData, MEMBER_ID} from '../../../test/factories/accounts';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {createWeeklyReadings} from '../../../test/factories/readings';
import {
  createRecordMutations,
  RECORD_ID,
} from '../../../test/factories/records';
import {openRoute, pressControl, renderApp} from '../../../test/renderApp';
import {createAnswerEvent} from '../../features/doses/answerDoses';
import {listDoses} from '../../features/doses/listDoses';
import type {Mutation} from '../../shared/api/types';

// The charts start animation timers that would outlive a test.
jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});

const RECORD_PARAMS = {memberId: MEMBER_ID, recordId: RECORD_ID};

const createAnswers = (
  medicine: Mutation[],
  status: 'taken' | 'skipped',
  startDate: string,
  endDate = startDate,
) => {
  const data = createMemberData(medicine);
  return listDoses(data, {startDate, endDate}, 0).map((dose): Mutation => ({
    operation: 'create',
    entityType: 'doseEvents',
    row: createAnswerEvent(
      dose,
      {status},
      {userId: data.member.ownerUserId, now: dose.scheduledAt},
    ),
  }));
};

const getAdherenceLabel = () =>
  screen
    .getByRole('button', {name: /See doses$/})
    .props.accessibilityLabel.replace(/\s/g, ' ');

describe('Insights', () => {
  const metformin = createMedicineMutations();
  const threeTakenDoses = [
    ...metformin,
    ...createAnswers(metformin, 'taken', '2027-02-01', '2027-02-03'),
  ];

  test('acceptance check 5: a dose untouched for 3 hours is missed and lowers adherence', async () => {
    const {setTime} = await renderApp({
      now: '2027-02-04T10:59Z',
      mutations: threeTakenDoses,
    });
    await pressControl(/^Insights/);
    expect(getAdherenceLabel()).toBe('100%, 3 of 3 doses taken, See doses');

    await setTime('2027-02-04T11:00Z');

    expect(getAdherenceLabel()).toBe(
      '75%, 3 of 4 doses taken, 1 missed, See doses',
    );
  });

  test('shows the same 30-day adherence as History and the doctor’s summary', async () => {
    await renderApp({
      now: '2027-03-10T09:00Z',
      mutations: [
        ...metformin,
        ...createAnswers(metformin, 'taken', '2027-02-01', '2027-03-05'),
        ...createAnswers(metformin, 'skipped', '2027-03-06'),
      ],
    });
    const expectedLabel =
      '86%, 25 of 29 doses taken, 1 skipped, 3 missed, See doses';

    await openRoute('Tabs', {screen: 'Reminders', params: {tab: 'history'}});
    expect(await screen.findByText('86%')).toBeOnTheScreen();
    expect(screen.getByText('25 taken, 1 skipped, 3 missed')).toBeOnTheScreen();

    await openRoute('Insights');
    await pressControl('30 days', 'tab');
    expect(getAdherenceLabel()).toBe(expectedLabel);

    await openRoute('DoctorSummary', {memberId: MEMBER_ID});
    expect(getAdherenceLabel()).toBe(expectedLabel);
  });

  test('gives the bar chart a text equivalent', async () => {
    await renderApp({
      now: '2027-02-02T12:00Z',
      mutations: [
        ...metformin,
        ...createAnswers(metformin, 'taken', '2027-02-01'),
      ],
    });

    await openRoute('Insights');

    expect(
      screen.getByRole('img', {
        name: 'Bar chart of doses taken each day. 1 February: 1 of 1. 2 February: 0 of 1.',
      }),
    ).toBeOnTheScreen();
  });

  test('shows a dash while no dose counts', async () => {
    await renderApp({mutations: metformin});

    await openRoute('Insights');

    expect(screen.getByText('—')).toBeOnTheScreen();
  });

  test('opens the doses that were not taken from the figure', async () => {
    await renderApp({now: '2027-02-04T12:00Z', mutations: threeTakenDoses});
    await openRoute('Insights');

    await pressControl(/See doses$/);
    await pressControl('Not taken', 'tab');

    expect(screen.getByRole('button', {name: /^8:00 AM/})).toHaveTextContent(
      /Missed/,
    );
  });

  test('opens Refill from a medicine that is running low', async () => {
    await renderApp({mutations: createMedicineMutations({stockQty: 3})});
    await openRoute('Insights');

    await pressControl('Refill Metformin 500 mg');

    expect(
      screen.getByRole('heading', {name: 'Add a refill'}),
    ).toBeOnTheScreen();
  });

  test('opens the records behind a count', async () => {
    await renderApp({
      mutations: [
        ...createRecordMutations(),
        ...createRecordMutations({type: 'bill', title: 'New glasses'}),
      ],
    });
    await openRoute('Insights');

    await pressControl('1 bill');

    expect(await screen.findByText('New glasses')).toBeOnTheScreen();
    expect(screen.queryByText('Diabetes review')).toBeNull();
  });
});

describe('RecordInsights', () => {
  const recordWithTwoReadings = createRecordMutations({
    id: RECORD_ID,
    readings: createWeeklyReadings([99, 104]),
  });

  test('acceptance check 12: two readings give a line chart of two points', async () => {
    await renderApp({mutations: recordWithTwoReadings});
    await openRoute('RecordDetail', RECORD_PARAMS);

    await pressControl('Insights');

    const chart = screen.getByRole('img', {
      name: 'Line chart of Glucose, 2 readings: 99 mg/dL on 1 January 2027; 104 mg/dL on 8 January 2027',
    });
    expect(within(chart).UNSAFE_getAllByType(Circle)).toHaveLength(2);
  });

  test('adds the same reading from other records when the switch is on', async () => {
    const otherRecord = createRecordMutations({
      readings: [{label: 'glucose', value: 110}, {label: 'Cholesterol'}],
    });
    await renderApp({mutations: [...recordWithTwoReadings, ...otherRecord]});
    await openRoute('RecordInsights', RECORD_PARAMS);

    await pressControl('Include other records, 1 more reading', 'switch');

    expect(screen.getByRole('img', {name: /^Line chart/})).toHaveAccessibleName(
      /3 readings/,
    );
  });

  test('counts only the record’s medicines since the record’s date', async () => {
    const ramipril = createMedicineMutations({
      name: 'Ramipril',
      recordId: RECORD_ID,
    });
    await renderApp({
      now: '2027-02-04T12:00Z',
      mutations: [
        ...createRecordMutations({id: RECORD_ID, recordDate: '2027-02-03'}),
        ...createMedicineMutations(),
        ...ramipril,
        ...createAnswers(ramipril, 'taken', '2027-02-01', '2027-02-03'),
      ],
    });

    await openRoute('RecordInsights', RECORD_PARAMS);

    expect(getAdherenceLabel()).toBe(
      '50%, 1 of 2 doses taken, 1 missed, See doses',
    );
  });

  test('shows the days that the stock covers', async () => {
    await renderApp({
      mutations: [
        ...createRecordMutations({id: RECORD_ID}),
        ...createMedicineMutations({recordId: RECORD_ID, stockQty: 23}),
      ],
    });

    await openRoute('RecordInsights', RECORD_PARAMS);

    expect(screen.getByText('Enough for 23 days')).toBeOnTheScreen();
  });
});
