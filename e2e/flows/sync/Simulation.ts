import {sumBy, uniqBy} from 'es-toolkit';
import fc from 'fast-check';
import {
  listUndoableAnswers,
  undoAnswers,
} from '../../../src/features/doses/undoAnswers';
import {requestSync} from '../../../src/features/sync/syncNow';
import type {DoseEvent} from '../../../src/shared/api/types';
import {convertToLocalTime, HOUR_MS} from '../../../src/shared/time';
import {API_URL} from '../../environment';
import type {Device} from './Device';
import {
  addRefill,
  renameMedicine,
  replaceSchedules,
  syncDevices,
} from './scenarios';

const STEP_COUNT = 250;
const START_TIME = Date.parse('2027-02-10T08:00Z');
const STEP_DURATION_MS = 4 * HOUR_MS;
const CLOCK_SKEWS_MS = [0, -30 * HOUR_MS, 7 * HOUR_MS];

// A repeated value is drawn more often.
const ACTIONS = [
  'take',
  'take',
  'take',
  'skip',
  'undo',
  'refill',
  'rename',
  'reschedule',
  'toggleConnection',
  'restart',
  'expireToken',
  'waitForSync',
  'waitForSync',
] as const;
const FAULTS = [
  'none',
  'none',
  'none',
  'none',
  'none',
  'none',
  'lostRequest',
  'lostResponse',
  'delayedRequest',
  'serverError',
] as const;

/** Runs seeded actions and network faults, and records what the devices must end with. */
export class Simulation {
  readonly expectedAnswers = new Map<string, DoseEvent>();
  readonly pushFaults = new Set<string>();
  private readonly undoneAnswerIds = new Set<string>();
  private readonly delayedRequests: Request[] = [];
  private refilledQty = 0;

  constructor(
    private readonly devices: Device[],
    private readonly seed: number,
  ) {}

  /** The medicine has one dose a day, of one tablet. */
  get expectedStockChange() {
    const takenAnswers = [...this.expectedAnswers.values()].filter(
      answer => answer.status === 'taken',
    );
    const takenDoses = uniqBy(takenAnswers, answer => answer.localDate);
    return this.refilledQty - sumBy(takenDoses, dose => dose.doseQty);
  }

  async runSteps() {
    this.devices.forEach((device, index) => {
      this.injectFaults(device, this.seed * this.devices.length + index);
      this.recordAnswers(device);
    });
    const steps = fc.sample(
      fc.tuple(
        fc.constantFrom(...this.devices),
        fc.constantFrom(...ACTIONS),
        fc.integer({min: 10, max: 22}),
      ),
      {seed: this.seed, numRuns: STEP_COUNT, unbiased: true},
    );
    for (const [stepIndex, step] of steps.entries()) {
      this.setClocks(START_TIME + stepIndex * STEP_DURATION_MS);
      await this.runAction(...step);
      // Lets requests in flight advance by about one round trip, so that steps interrupt syncs.
      await fetch(`${API_URL}/auth/methods`);
    }
  }

  async recoverNetwork() {
    this.devices.forEach(device => (device.sendRequest = fetch));
    await syncDevices(...this.devices);
    for (const request of this.delayedRequests) {
      await fetch(request);
    }
    await syncDevices(...this.devices);
  }

  private setClocks(time: number) {
    this.devices.forEach((device, index) => {
      device.services.clock.time = time + (CLOCK_SKEWS_MS[index] ?? 0);
    });
  }

  private recordAnswers({store}: Device) {
    store.subscribe(() => {
      for (const {mutation} of store.getState().entities.mutationQueue) {
        if (
          mutation.operation === 'create' &&
          mutation.entityType === 'doseEvents'
        ) {
          this.expectedAnswers.set(mutation.row.id, mutation.row);
        } else if (mutation.operation === 'delete') {
          this.undoneAnswerIds.add(mutation.id);
        }
      }
      this.undoneAnswerIds.forEach(id => this.expectedAnswers.delete(id));
    });
  }

  private injectFaults(device: Device, seed: number) {
    const faults = fc.sample(fc.constantFrom(...FAULTS), {
      seed,
      numRuns: 10 * STEP_COUNT,
      unbiased: true,
    });
    device.sendRequest = async request => {
      const fault = faults.pop() ?? 'none';
      const isPush = request.method === 'PUT';
      if (fault === 'none') {
        return fetch(request);
      }
      if (isPush) {
        this.pushFaults.add(fault);
      }
      if (fault === 'serverError') {
        return new Response('Bad Gateway', {status: 502});
      }
      if (fault === 'lostResponse') {
        await fetch(request);
      } else if (fault === 'delayedRequest' && isPush) {
        this.delayedRequests.push(request);
      }
      throw new Error(`fault=${fault}`);
    };
  }

  private async runAction(
    device: Device,
    action: (typeof ACTIONS)[number],
    value: number,
  ) {
    const {clock, networkMonitor} = device.services;
    const {id: memberId, timeZone} = device.data.member;
    const {localDate} = convertToLocalTime(clock.time, timeZone);
    const doses = device.listDoses(localDate);
    switch (action) {
      case 'take':
        return device.answerDoses('taken', localDate, doses[0]?.timeOfDay);
      case 'skip':
        return device.answerDoses('skipped', localDate, doses[0]?.timeOfDay);
      case 'undo':
        return device.store.dispatch(
          undoAnswers(memberId, listUndoableAnswers(doses, clock.time)),
        );
      case 'refill':
        this.refilledQty += value;
        return addRefill(device, value);
      case 'rename':
        return renameMedicine(device, `Medicine ${value}`);
      case 'reschedule':
        return replaceSchedules(device, `${localDate}T00:00`, [
          {timeOfDay: `${value}:00`},
        ]);
      case 'toggleConnection':
        return device.setOnline(!networkMonitor.isOnline);
      case 'restart':
        await device.restart();
        return this.recordAnswers(device);
      case 'expireToken':
        return device.invalidateAccessToken();
      case 'waitForSync':
        return device.store.dispatch(requestSync());
    }
  }
}
