// Creates the demo account on the development server unless it exists.

import {retry} from 'es-toolkit';
import createClient, {type Client} from 'openapi-fetch';
import {getResponseData, throwOnError} from '../../src/shared/api/errors';
import type {paths} from '../../src/shared/api/schema';
import {DEV_API_URL, fetchLatestCode} from '../fetchSentCodes';
import {createDemoHousehold} from './createDemoHousehold';
import {DEMO_EMAIL} from './demoAccount';
import {pushDemoMember} from './pushDemoMember';

const signIn = async (): Promise<Client<paths>> => {
  const client = createClient<paths>({baseUrl: DEV_API_URL});
  const contact = {channel: 'email', destination: DEMO_EMAIL} as const;
  // The server starts at the same time as this script.
  await retry(() => client.POST('/auth/code/request', {body: contact}), {
    retries: 120,
    delay: 500,
  });
  const body = {
    ...contact,
    code: await fetchLatestCode(DEV_API_URL, DEMO_EMAIL),
  };
  const {tokens} = getResponseData(
    await client.POST('/auth/code/verify', {body}),
  );
  return createClient<paths>({
    baseUrl: DEV_API_URL,
    headers: {Authorization: `Bearer ${tokens.accessToken}`},
  });
};

const seedDemoAccount = async (): Promise<void> => {
  const client = await signIn();
  const {members} = getResponseData(await client.GET('/members'));
  if (members.length === 0) {
    throwOnError(
      await client.PATCH('/users/me', {body: {displayName: 'Margaret'}}),
    );
    for (const member of createDemoHousehold(
      new Date().toISOString(),
      Intl.DateTimeFormat().resolvedOptions().timeZone,
    )) {
      await pushDemoMember(client, member);
    }
  }
  console.log(
    `\nOpen http://127.0.0.1:5183 and sign in with the e-mail ${DEMO_EMAIL}.\n` +
      'The code appears beside the phone. Any other contact starts an empty account.\n',
  );
};

seedDemoAccount();
