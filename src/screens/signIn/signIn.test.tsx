import {act, screen} from '@testing-library/react-native';
import {startStore} from '../../../test/createTestStore';
import {createUser, MEMBER_ID} from '../../../test/factories/accounts';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import type {FakeApiTransport} from '../../../test/fakes/FakeApiTransport';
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
const REQUEST_ROUTE = 'POST /auth/code/request';
const VERIFY_ROUTE = 'POST /auth/code/verify';

const addSignInRoutes = (transport: FakeApiTransport, user = createUser()) => {
  transport.setResponse(REQUEST_ROUTE, {destination: 'margaret@example.com'});
  transport.setResponse(VERIFY_ROUTE, {tokens: NEW_TOKENS, user});
};

/** A signed-out phone whose server accepts any code for `user`. */
const renderWelcome = async (user = createUser()) => {
  const services = createFakeServices();
  addSignInRoutes(services.apiTransport, user);
  const store = await startStore(services);
  await renderStore(store);
  return {store, services, transport: services.apiTransport};
};

const requestCode = async () => {
  await pressControl('Use my e-mail');
  await pressControl('I understand');
  await enterText('E-mail address', 'margaret@example.com');
  await pressControl('Send my code');
};

const expireSession = (store: AppStore) =>
  act(() => store.dispatch(commitAction(sessionExpired())));

test('offers only e-mail while the server has not confirmed an SMS gateway', async () => {
  await renderWelcome();

  expect(screen.getByRole('button', {name: /^Use my/})).toHaveAccessibleName(
    'Use my e-mail',
  );
});

test('shows the disclaimer only once', async () => {
  await renderWelcome();
  await pressControl('Use my e-mail');
  await pressControl('I understand');
  await pressControl('Back');

  await pressControl('Use my e-mail');

  expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
});

describe('requesting a code', () => {
  test('asks to try again in a minute after a 429', async () => {
    const {transport} = await renderWelcome();
    transport.setResponse(REQUEST_ROUTE, {code: 'rate_limited'}, 429);

    await requestCode();

    expect(await screen.findByText(/try again in a minute/)).toBeOnTheScreen();
  });

  test('requests another code on "Send a new code"', async () => {
    const {transport} = await renderWelcome();
    await requestCode();

    await pressControl('Send a new code');

    await screen.findByText('A new code is on its way.');
    expect(transport.countRequests(REQUEST_ROUTE)).toBe(2);
  });

  test('keeps the typed address when there is no connection', async () => {
    const {transport} = await renderWelcome();
    delete transport.handlers[REQUEST_ROUTE];

    await requestCode();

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
    const {transport} = await renderWelcome();
    transport.setResponse(VERIFY_ROUTE, {code}, 400);
    await requestCode();

    await enterText('6-digit code', '123456');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('signs in after six digits on the keypad', async () => {
    const {services} = await renderWelcome();
    await requestCode();

    for (const digit of '120456') {
      await pressControl(digit);
    }

    await screen.findByText('We could not finish yet');
    expect(services.tokenStorage.tokens).toEqual(NEW_TOKENS);
  });

  test('reads a pasted code that contains spaces', async () => {
    const {transport} = await renderWelcome();
    delete transport.handlers[VERIFY_ROUTE];
    await requestCode();

    await enterText('6-digit code', ' 123 456 ');

    await screen.findByRole('button', {name: 'Try again'});
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
  });

  test('records when a new user accepted the disclaimer', async () => {
    const {store} = await renderWelcome(
      createUser({disclaimerAcceptedAt: null}),
    );
    await requestCode();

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
    addSignInRoutes(services.apiTransport);
    await expireSession(store);

    await pressControl('Send my code');
    await enterText('6-digit code', '123456');

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
  });

  test('does not store the tokens of a different user', async () => {
    const {store, services} = await renderApp();
    addSignInRoutes(services.apiTransport, createUser({id: 'other-user'}));
    await expireSession(store);

    await pressControl('Send my code');
    await enterText('6-digit code', '123456');

    await screen.findByText(/That is not the account/);
    expect(services.tokenStorage.tokens?.accessToken).toBe('access-token');
  });
});
