import type {KeyValueStorage} from '../../shared/services/deviceServices';
import type {RootState} from '../../shared/store/types';
import {
  listChangedEntityEntries,
  parseEntities,
  type StorageEntry,
} from './entityPartitions';
import {PERSISTED_SLICE_NAMES} from './rootReducer';

const SCHEMA_VERSION = '1';
const ACTIVE_USER_KEY = 'activeUserId';
const USERS_PREFIX = 'users/';

const getUserPrefix = (userId: string): string => `${USERS_PREFIX}${userId}/`;

const listKeys = async (
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

/** Writes nothing while no user is signed in. */
export const writeStateChanges = async (
  storage: KeyValueStorage,
  previous: RootState,
  next: RootState,
): Promise<void> => {
  const userId = next.account.user?.id;
  if (previous.account.user && previous.account.user.id !== userId) {
    // The previous user's queue would be sent with the next user's token.
    throw new Error('account.user.id cannot change without clearState');
  }
  const entries: StorageEntry[] = [
    ...listChangedEntityEntries(previous.entities, next.entities),
    ...PERSISTED_SLICE_NAMES.filter(name => previous[name] !== next[name]).map(
      (name): StorageEntry => [name, JSON.stringify(next[name])],
    ),
  ];
  if (!userId || entries.length === 0) {
    return;
  }
  const prefix = getUserPrefix(userId);
  await storage.setMany({
    [ACTIVE_USER_KEY]: userId,
    [`${prefix}schemaVersion`]: SCHEMA_VERSION,
    ...Object.fromEntries(entries.map(([key, value]) => [prefix + key, value])),
  });
};

export const clearStoredState = async (
  storage: KeyValueStorage,
): Promise<void> => {
  await storage.removeMany([ACTIVE_USER_KEY]);
  await storage.removeMany(await listKeys(storage, USERS_PREFIX));
};

/** A field that the stored slice lacks takes its value from `initialState`. */
export const readStoredState = async (
  storage: KeyValueStorage,
  initialState: RootState,
): Promise<Partial<RootState>> => {
  const userId = (await storage.getMany([ACTIVE_USER_KEY]))[ACTIVE_USER_KEY];
  if (!userId) {
    // Completes a sign-out that was interrupted.
    await clearStoredState(storage);
    return {};
  }
  const prefix = getUserPrefix(userId);
  const values = await storage.getMany(await listKeys(storage, prefix));
  const schemaVersion = values[`${prefix}schemaVersion`];
  if (schemaVersion !== SCHEMA_VERSION) {
    throw new Error(
      `stored schemaVersion=${schemaVersion} is not SCHEMA_VERSION=${SCHEMA_VERSION}`,
    );
  }
  const entries = Object.entries(values).flatMap(
    ([key, value]): StorageEntry[] =>
      value === null ? [] : [[key.slice(prefix.length), value]],
  );
  const slices = PERSISTED_SLICE_NAMES.map(name => [
    name,
    {...initialState[name], ...JSON.parse(values[prefix + name] ?? '{}')},
  ]);
  return {...Object.fromEntries(slices), entities: parseEntities(entries)};
};
