import {randomUUID} from 'node:crypto';
import {fetchLatestCode} from '../dev/fetchSentCodes';
import {API_URL} from './environment';
import type {Phone} from './Phone';

export const createUniqueEmail = (): string =>
  `${randomUUID().slice(0, 8)}@example.com`;

export const enterSentCode = async (
  phone: Phone,
  destination: string,
): Promise<void> => {
  await phone.getControl('6-digit code', 'textbox').waitFor();
  await phone.enterText(
    '6-digit code',
    await fetchLatestCode(API_URL, destination),
  );
};

/** Goes from Welcome to the code screen. */
const requestCode = async (phone: Phone, email: string): Promise<void> => {
  await phone.pressControl('Use my e-mail');
  await phone.pressControl('I understand');
  await phone.enterText('E-mail address', email);
  await phone.pressControl('Send my code');
};

/** Launches a new installation and signs in. An account with medicines ends in reminder set-up. */
export const signIn = async (
  phone: Phone,
  email: string,
  now?: string,
): Promise<void> => {
  await phone.launch(now);
  await requestCode(phone, email);
  await enterSentCode(phone, email);
};

/** Creates an account through the screens, ends on Home and returns the account's e-mail. */
export const signUp = async (
  phone: Phone,
  name = 'Margaret',
  now?: string,
): Promise<string> => {
  const email = createUniqueEmail();
  await signIn(phone, email, now);
  await phone.enterText('Your name', name);
  await phone.pressControl('Continue');
  await phone.getControl('Home', 'tab').waitFor();
  await phone.applyTextSize();
  return email;
};

export const completeReminderSetup = async (phone: Phone): Promise<void> => {
  await phone.pressControl('Turn on reminders');
  await phone.pressControl('Done');
  await phone.getControl('Done').waitFor({state: 'hidden'});
};
