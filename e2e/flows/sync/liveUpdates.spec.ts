import {expect, test as base} from '@playwright/test';
import {
  appBackgrounded,
  appForegrounded,
} from '../../../src/shared/store/lifecycleActions';
import type {Device} from './Device';
import {createLinkedDevice, createOwnerDevice, MEDICINE_ID} from './scenarios';

const enterForeground = async (device: Device) => {
  const {apiTransport} = device.services;
  const {openWebSocket} = apiTransport;
  const firstMessage = new Promise<void>(resolve => {
    apiTransport.openWebSocket = url => {
      const socket = openWebSocket(url);
      socket.addEventListener('message', resolve);
      return socket;
    };
  });
  device.store.dispatch(appForegrounded());
  await firstMessage;
  await device.syncNow();
};

const test = base.extend<{devices: {owner: Device; patient: Device}}>({
  devices: async ({}, runTest) => {
    const owner = await createOwnerDevice();
    const patient = await createLinkedDevice(owner, {isPatient: true});
    await runTest({owner, patient});
    owner.store.dispatch(appBackgrounded());
    patient.store.dispatch(appBackgrounded());
  },
});

test('shows a dose taken on the linked account without a refresh', async ({
  devices: {owner, patient},
}) => {
  await enterForeground(owner);

  await patient.answerDoses('taken');

  await expect.poll(() => owner.calculateStock(MEDICINE_ID)).toBe(9);
});

test('tells the sender once the other phone has the change', async ({
  devices: {owner, patient},
}) => {
  await enterForeground(owner);
  await enterForeground(patient);

  await patient.answerDoses('taken');

  // The member, three medicine rows, the link and the answer.
  await expect.poll(() => patient.data.member.link?.peerSyncedVersion).toBe(6);
});

test('connects after the access token has expired', async ({
  devices: {owner, patient},
}) => {
  owner.invalidateAccessToken();
  await enterForeground(owner);

  await patient.answerDoses('taken');

  await expect.poll(() => owner.calculateStock(MEDICINE_ID)).toBe(9);
});
