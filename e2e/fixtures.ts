import {expect, test as base, type Page} from '@playwright/test';
import type {User} from '../src/shared/api/types';
import {Phone} from './Phone';

export type PhoneOptions = {textSize: User['textSize']};

type PhoneFixtures = {
  phone: Phone;
  /** Has storage of its own. */
  secondPhone: Phone;
};

const providePhone = async (
  page: Page,
  textSize: User['textSize'],
  runTest: (phone: Phone) => Promise<void>,
) => {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', error => uncaughtErrors.push(error));
  await runTest(new Phone(page, textSize));
  expect(uncaughtErrors).toEqual([]);
};

export const test = base.extend<PhoneOptions & PhoneFixtures>({
  textSize: ['large', {option: true}],
  phone: ({page, textSize}, runTest) => providePhone(page, textSize, runTest),
  secondPhone: async ({browser, textSize}, runTest) => {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), textSize, runTest);
    await context.close();
  },
});

export {expect};
