import * as Sentry from '@sentry/react-native';
import {createSentryCrashReporter} from './createSentryCrashReporter';

const mockSendEnvelope = jest.fn();

// Runs the real SDK with a transport that sends nothing.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const createTransport = () => ({
    send: mockSendEnvelope,
    flush: async () => true,
  });
  return {
    ...sdk,
    init: (options: object) =>
      sdk.init({...options, enableNative: false, transport: createTransport}),
  };
});

const createError = (message: string) =>
  Object.assign(new TypeError(message), {
    stack: `TypeError: ${message}\n    at saveRecord (address at index.android.bundle:1:4200)`,
  });

const captureReport = async (error: unknown) => {
  createSentryCrashReporter('https://key@sentry.invalid/1').reportError(error);
  await Sentry.flush();
  expect(mockSendEnvelope).toHaveBeenCalledTimes(1);
  return JSON.stringify(mockSendEnvelope.mock.calls);
};

beforeEach(() => {
  // In development the SDK asks Metro to symbolicate each stack.
  Object.assign(globalThis, {__DEV__: false});
  mockSendEnvelope.mockReset().mockResolvedValue({});
});

test('reports the class and stack of an error', async () => {
  const report = await captureReport(createError('failed'));

  expect(report).toContain('"type":"TypeError"');
  expect(report).toContain('"function":"saveRecord"');
});

test.each([
  ['message', createError('title="Biopsy" is invalid')],
  [
    'message line that resembles a frame',
    createError('notes="Seen\n at Biopsy clinic (Leeds:10:30)'),
  ],
  [
    'cause',
    Object.assign(createError('failed'), {cause: createError('Biopsy')}),
  ],
  ['thrown object', {title: 'Biopsy'}],
  ['thrown string', 'Biopsy'],
])('omits user text in a %s', async (_description, error) => {
  expect(await captureReport(error)).not.toContain('Biopsy');
});

test('omits user text in the scope', async () => {
  Sentry.setUser({email: 'biopsy@example.com'});
  Sentry.setExtra('title', 'Biopsy');
  Sentry.setTag('title', 'Biopsy');
  Sentry.setContext('device', {name: 'Biopsy clinic phone'});
  Sentry.addBreadcrumb({message: 'Biopsy'});

  expect(await captureReport(createError('failed'))).not.toMatch(/biopsy/i);
});

test('does not throw when Sentry is unreachable', async () => {
  mockSendEnvelope.mockRejectedValue(new TypeError('Network request failed'));

  await expect(captureReport(createError('failed'))).resolves.toContain(
    'TypeError',
  );
});
