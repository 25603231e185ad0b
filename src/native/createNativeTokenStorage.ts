import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Mutex} from 'async-mutex';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenPair} from '../shared/api/types';
import type {
  CrashReporter,
  TokenStorage,
} from '../shared/services/deviceServices';

const SERVICE = 'app.dosefolio.tokens';
const USERNAME = 'session';
const IS_INITIALIZED_KEY = 'isKeychainInitialized';

const readTokens = async (): Promise<TokenPair | null> => {
  const credentials = await getGenericPassword({service: SERVICE});
  return credentials ? JSON.parse(credentials.password) : null;
};

const writeTokens = async (tokens: TokenPair): Promise<void> => {
  // Background sync reads the tokens while the phone is locked.
  const result = await setGenericPassword(USERNAME, JSON.stringify(tokens), {
    service: SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`setGenericPassword returned false for service=${SERVICE}`);
  }
};

const clearTokens = async (): Promise<void> => {
  await resetGenericPassword({service: SERVICE});
};

// iOS keeps keychain items after an uninstall, but deletes this database. It is separate from the
// app's database, which signing out clears.
const clearTokensOfPreviousInstallation = async (): Promise<void> => {
  const database = createAsyncStorage('installation');
  if ((await database.getItem(IS_INITIALIZED_KEY)) === null) {
    await clearTokens();
    await database.setItem(IS_INITIALIZED_KEY, 'true');
  }
};

export const createNativeTokenStorage = (
  crashReporter: CrashReporter,
): TokenStorage => {
  const mutex = new Mutex();
  mutex
    .runExclusive(clearTokensOfPreviousInstallation)
    .catch(error => crashReporter.reportError(error));

  // The check at launch can fail, so each operation repeats it.
  const runOperation = <Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> =>
    mutex.runExclusive(() =>
      clearTokensOfPreviousInstallation().then(operation),
    );

  return {
    readTokens: () => runOperation(readTokens),
    writeTokens: tokens => runOperation(() => writeTokens(tokens)),
    clearTokens: () => runOperation(clearTokens),
  };
};
