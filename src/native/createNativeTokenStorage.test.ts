import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';
import * as Keychain from 'react-native-keychain';
import {FakeCrashReporter} from '../../test/fakes/FakeCrashReporter';
import {createNativeTokenStorage} from './createNativeTokenStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keychain', () => {
  let credentials: {password: string} | false = false;
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: jest.fn(async () => credentials),
    setGenericPassword: jest.fn(
      async (_username, password) => (credentials = {password}),
    ),
    resetGenericPassword: jest.fn(async () => (credentials = false)),
  };
});

const TOKENS = {accessToken: 'access', refreshToken: 'refresh'};

const createStorage = () => createNativeTokenStorage(new FakeCrashReporter());

beforeEach(clearAllMockStorages);

test('keeps the tokens across a restart', async () => {
  await createStorage().writeTokens(TOKENS);

  expect(await createStorage().readTokens()).toEqual(TOKENS);
});

test('discards the tokens of a previous installation', async () => {
  await createStorage().writeTokens(TOKENS);
  clearAllMockStorages();

  expect(await createStorage().readTokens()).toBeNull();
});

test('keeps tokens that were written after the first clean-up failed', async () => {
  jest
    .mocked(Keychain.resetGenericPassword)
    .mockRejectedValueOnce(new Error('keychain unavailable'));
  await createStorage().writeTokens(TOKENS);

  expect(await createStorage().readTokens()).toEqual(TOKENS);
});

test('returns null after clearTokens', async () => {
  const storage = createStorage();
  await storage.writeTokens(TOKENS);
  await storage.clearTokens();

  expect(await storage.readTokens()).toBeNull();
});

test('rejects when the keychain cannot be read', async () => {
  jest
    .mocked(Keychain.getGenericPassword)
    .mockRejectedValueOnce(new Error('keychain unavailable'));

  await expect(createStorage().readTokens()).rejects.toThrow(
    'keychain unavailable',
  );
});

test('rejects when the keychain refuses a write', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);

  await expect(createStorage().writeTokens(TOKENS)).rejects.toThrow(
    'setGenericPassword returned false',
  );
});
