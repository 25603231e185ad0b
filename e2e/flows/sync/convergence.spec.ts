import {expect, test} from '@playwright/test';
import {omit, sortBy} from 'es-toolkit';
import {createUniqueEmail} from '../../signIn';
import type {Device} from './Device';
import {
  createDevice,
  createLinkedDevice,
  createOwnerDevice,
  MEDICINE_ID,
} from './scenarios';
import {Simulation} from './Simulation';

const SEEDS = [1, 2, 3, 4, 5];
const INITIAL_STOCK_QTY = 500;

const getRows = (device: Device) => ({
  ...omit(device.data, ['member', 'doseEventsByDate']),
  answers: sortBy(device.listAnswers(), ['id']),
});

for (const seed of SEEDS) {
  test(`three devices on a faulty network converge with every answer counted once, seed=${seed}`, async () => {
    const email = createUniqueEmail();
    const owner = await createOwnerDevice(email, INITIAL_STOCK_QTY);
    const devices = [
      owner,
      await createDevice(email),
      await createLinkedDevice(owner, {isPatient: true}),
    ];
    const simulation = new Simulation(devices, seed);

    await simulation.runSteps();
    await simulation.recoverNetwork();

    expect(simulation.pushFaults.size).toBeGreaterThan(0);
    const serverRows = getRows(await createDevice(email));
    expect(serverRows.answers.map(answer => answer.id)).toEqual(
      [...simulation.expectedAnswers.keys()].sort(),
    );
    for (const device of devices) {
      device.setOnline(false);
      await device.restart();
      expect(getRows(device)).toEqual(serverRows);
      expect(device.calculateStock(MEDICINE_ID)).toBe(
        INITIAL_STOCK_QTY + simulation.expectedStockChange,
      );
      expect(device.state.entities.mutationQueue).toEqual([]);
      expect(device.services.crashReporter.errors).toEqual([]);
    }
  });
}
