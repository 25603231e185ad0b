import {act, screen} from '@testing-library/react-native';
import {startStore} from '../../../test/createTestStore';
import {createUser, MEMBER_ID} from '../../../test/factories/accounts';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  stubApiRoutes,
  type StubbedRoutes,
} from '../../../test/fakes/stubApiRoutes';
import {
  enterText,
  openRoute,
  pressControl,
  renderApp,
  renderStore,
} from '../../../test/renderApp';
import type {AppStore} from '../../app/store/createStore';
import {selectUser, sessionExpired} from '../../features/account/accountSlice';
import {selectMembers} from '../../features/members/selectors';
import {commitAction} from '../../shared/store/commitAction';

const NEW_TOKENS = {accessToken: 'new-access', refreshToken: 'new-refresh'};
const CODE_SENT = {
  'POST /auth/code/request': {body: {destination: 'margaret@example.com'}},
};

const createVerifyRoute = (user = createUser()) => ({
  'POST /auth/code/verify': {body: {tokens: NEW_TOKENS, user}},
});

const requestCode = async (routes: StubbedRoutes) => {
  const services = createFakeServices();
  stubApiRoutes(services, routes);
  const store = await startStore(services);
  await renderStore(store);
  await pressControl('Use my e-mail');
  await pressControl('I understand');
  await enterText('E-mail address', 'margaret@example.com');
  await pressControl('Send my code');
  return {store, services};
};

const expireSession = (store: AppStore) =>
  act(() => store.dispatch(commitAction(sessionExpired())));

describe('requesting a code', () => {
  test('asks to try again in a minute after a 429', async () => {
    await requestCode({
      'POST /auth/code/request': {status: 429, body: {code: 'rate_limited'}},
    });

    expect(await screen.findByText(/try again in a minute/)).toBeOnTheScreen();
  });

  test('keeps the typed address when there is no connection', async () => {
    await requestCode({});

    await screen.findByText(/There is no connection/);
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
      'margaret@example.com',
    );
  });
});

describe('entering the code', () => {
  test.each([
    ['code_wrong', /That code is not right/],
    ['code_expired', /That code has expired/],
    ['code_exhausted', /That code was tried too many times/],
  ])('explains the error %s', async (code, expectedMessage) => {
    await requestCode({
      ...CODE_SENT,
      'POST /auth/code/verify': {status: 400, body: {code}},
    });

    await enterText('6-digit code', '123456');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('signs in after six digits on the keypad', async () => {
    const {services} = await requestCode({
      ...CODE_SENT,
      ...createVerifyRoute(),
    });

    for (const digit of '120456') {
      await pressControl(digit);
    }

    await screen.findByText('We could not finish yet');
    expect(services.tokenStorage.tokens).toEqual(NEW_TOKENS);
  });

  test('reads a pasted code that contains spaces', async () => {
    await requestCode(CODE_SENT);

    await enterText('6-digit code', ' 123 456 ');

    await screen.findByRole('button', {name: 'Try again'});
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
  });

  test('records when a new user accepted the disclaimer', async () => {
    const {store} = await requestCode({
      ...CODE_SENT,
      ...createVerifyRoute(createUser({disclaimerAcceptedAt: null})),
    });

    await enterText('6-digit code', '123456');

    await screen.findByText('We could not finish yet');
    expect(selectUser(store.getState())?.disclaimerAcceptedAt).toBe(
      Date.parse('2027-02-01T07:00Z'),
    );
  });
});

test('creates the own member from the entered name', async () => {
  const {store} = await renderApp({members: []});

  await enterText('Your name', ' Margaret ');
  await pressControl('Continue');

  expect(selectMembers(store.getState())).toMatchObject([
    {name: 'Margaret', relation: 'self', timeZone: 'Europe/London'},
  ]);
});

test('returns to Welcome from the name screen of an unintended new account', async () => {
  await renderApp({members: []});

  await pressControl(/^Used Dosefolio before/);

  expect(await screen.findByText('Let’s get you signed in')).toBeOnTheScreen();
});

describe('an expired session', () => {
  test('leaves the dose flow available after "Not now"', async () => {
    const {store} = await renderApp({
      now: '2027-02-01T08:02Z',
      mutations: createMedicineMutations(),
    });
    await expireSession(store);

    await pressControl('Not now');

    expect(screen.getByRole('button', {name: 'Taken'})).toBeOnTheScreen();
  });

  test('does not cover the Dose screen', async () => {
    const {store} = await renderApp({
      now: '2027-02-01T08:02Z',
      mutations: createMedicineMutations(),
    });
    await openRoute('Dose', {
      memberId: MEMBER_ID,
      localDate: '2027-02-01',
      timeOfDay: '08:00',
    });

    await expireSession(store);

    expect(
      screen.getByRole('button', {name: 'Snooze 10 min'}),
    ).toBeOnTheScreen();
  });

  test('returns to Home after signing in again', async () => {
    const {store, services} = await renderApp();
    stubApiRoutes(services, {...CODE_SENT, ...createVerifyRoute()});
    await expireSession(store);

    await pressControl('Send my code');
    await enterText('6-digit code', '123456');

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
  });

  test('does not store the tokens of a different user', async () => {
    const {store, services} = await renderApp();
    stubApiRoutes(services, {
      ...CODE_SENT,
      ...createVerifyRoute(createUser({id: 'other-user'})),
    });
    await expireSession(store);

    await pressControl('Send my code');
    await enterText('6-digit code', '123456');

    await screen.findByText(/That is not the account/);
    expect(services.tokenStorage.tokens?.accessToken).toBe('access-token');
  });
});
