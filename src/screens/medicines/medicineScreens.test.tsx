import {screen} from '@testing-library/react-native';
import {getMemberData} from '../../../test/createTestStore';
import {PEER_USER_ID} from '../../../test/factories/accounts';
import {
  createConflictingEdits,
  createEdit,
  createEditableMedicine,
  createOnceDaily,
  LINKED_MEMBER,
} from '../../../test/factories/medicineChanges';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {pressControl, renderApp} from '../../../test/renderApp';
import {listMedicineStates} from '../../features/doses/medicineState';
import type {Mutation} from '../../shared/api/types';

const METFORMIN_CARD = /^Metformin 500 mg, /;

const renderWithMetformin = async (mutations: Mutation[] = []) => {
  const app = await renderApp({
    now: '2027-02-01T07:00Z',
    members: [
      {
        member: LINKED_MEMBER,
        mutations: [...createEditableMedicine(), ...mutations],
      },
    ],
  });
  const listStatuses = () =>
    listMedicineStates(getMemberData(app.store), app.services.clock.time).map(
      ({medicine, status}) => `${medicine.name} ${status}`,
    );
  return {...app, listStatuses};
};

const openMedicinesTab = async (mutations?: Mutation[]) => {
  const app = await renderWithMetformin(mutations);
  await pressControl('Medicines', 'tab');
  return app;
};

const openDetail = async (mutations?: Mutation[]) => {
  const app = await openMedicinesTab(mutations);
  await pressControl(METFORMIN_CARD);
  return app;
};

test('a medicine that starts later shows its start date', async () => {
  await openMedicinesTab([createEdit({startDate: '2027-02-10'})]);
  expect(screen.getByText('Starts 10 Feb')).toBeOnTheScreen();
});

describe('medicine detail', () => {
  test('shows a pending change beside the current schedule', async () => {
    const schedules = createOnceDaily('08:00', 2);
    await openDetail([
      createEdit({effectiveFrom: '2027-02-04T00:00', schedules}),
    ]);
    expect(
      screen.getByText('1 tablet at 8:00 AM, every day.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('From Thursday 4 February')).toBeOnTheScreen();
    expect(
      screen.getByText('2 tablets at 8:00 AM, every day.'),
    ).toBeOnTheScreen();
  });

  test('Pause shows a banner on the Medicines tab', async () => {
    await openDetail();
    await pressControl(/^Pause, /);
    await pressControl('Pause this medicine');
    await pressControl('Back');
    expect(await screen.findByText('Metformin is paused')).toBeOnTheScreen();
  });

  test('Stop moves the medicine to Past', async () => {
    await openDetail();
    await pressControl(/^Stop, /);
    await pressControl('Stop this medicine');
    await pressControl('Back');
    await pressControl('Past', 'tab');
    expect(screen.getByText('Stopped 1 Feb 2027')).toBeOnTheScreen();
  });

  test('Start again resumes a stopped medicine after a review', async () => {
    const {listStatuses} = await openMedicinesTab([
      createEdit({mode: 'stopped'}),
    ]);
    await pressControl('Past', 'tab');
    await pressControl(METFORMIN_CARD);
    await pressControl('Start again');
    await pressControl('Yes, resume it');
    await screen.findByText('The medicine is resumed.');
    expect(listStatuses()).toEqual(['Metformin taking']);
  });

  test('Delete removes the medicine once confirmed', async () => {
    await openDetail();
    await pressControl('Delete this medicine');
    await pressControl('Delete');
    expect(await screen.findByText('No medicines yet')).toBeOnTheScreen();
  });

  test('Delete says that the linked account gets no message', async () => {
    await openDetail();
    await pressControl('Delete this medicine');
    expect(screen.getByText(/Anil gets no message/)).toBeOnTheScreen();
  });

  test('Delete keeps the medicine when cancelled', async () => {
    const {listStatuses} = await openDetail();
    await pressControl('Delete this medicine');
    await pressControl('Cancel');
    expect(listStatuses()).toEqual(['Metformin taking']);
  });
});

describe('pausing all medicines', () => {
  const openPauseAll = async () => {
    const app = await openMedicinesTab(
      [{name: 'Ramipril'}, {name: 'Warfarin'}].flatMap(createMedicineMutations),
    );
    await pressControl(/^Pause all medicines/);
    return app;
  };

  test('shows one banner for all of them', async () => {
    await openPauseAll();
    await pressControl('Pause 3 medicines');
    expect(
      await screen.findByText('All medicines are paused'),
    ).toBeOnTheScreen();
  });

  test('leaves out an unchecked medicine', async () => {
    const {listStatuses} = await openPauseAll();
    await pressControl(/^Ramipril/, 'checkbox');
    await pressControl('Pause 2 medicines');
    await screen.findByText('2 medicines are paused');
    expect(listStatuses()).toEqual([
      'Metformin paused',
      'Ramipril taking',
      'Warfarin paused',
    ]);
  });

  test('ends with one decision for each medicine', async () => {
    const {listStatuses} = await openPauseAll();
    await pressControl('Pause 3 medicines');
    await pressControl('Review and resume');
    await pressControl('Keep paused: Ramipril', 'radio');
    await pressControl('Stop: Warfarin', 'radio');
    await pressControl('Save these choices');
    await screen.findByText('Ramipril is paused');
    expect(listStatuses()).toEqual([
      'Metformin taking',
      'Ramipril paused',
      'Warfarin stopped',
    ]);
  });
});

describe('a schedule conflict', () => {
  const openConflict = async () => {
    const app = await openMedicinesTab(createConflictingEdits());
    await pressControl('Compare them: Metformin');
    return app;
  };

  test('names the author of each schedule', async () => {
    await openConflict();
    expect(screen.getByText('Entered by Anil')).toBeOnTheScreen();
    expect(screen.getByText('Entered by you')).toBeOnTheScreen();
  });

  test('warns when a choice drops a dose today', async () => {
    const {setTime} = await openConflict();
    await setTime('2027-02-01T09:30Z');
    expect(
      screen.getByText(
        'If you choose this, today has no reminder at 10:00 AM.',
      ),
    ).toBeOnTheScreen();
  });

  test('is no longer shown after a choice', async () => {
    await openConflict();
    await pressControl(/^This one is right: 1 tablet at 9:00/);
    await screen.findByText('1 tablet at 9:00 AM');
    expect(screen.queryByText(/changed on two phones/)).toBeNull();
  });
});

describe('a change by the linked account', () => {
  const NOTICE = 'Changed by Anil: was 1 tablet, now 2 tablets';
  const peerEdit = createEdit({
    schedules: createOnceDaily('08:00', 2),
    createdByUserId: PEER_USER_ID,
  });

  test('is shown on Home', async () => {
    await renderWithMetformin([peerEdit]);
    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
  });

  test('is hidden by Got it', async () => {
    await renderWithMetformin([peerEdit]);
    await pressControl('Got it');
    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});
