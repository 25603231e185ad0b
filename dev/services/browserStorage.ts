import {
  createStore,
  del,
  delMany,
  get,
  getMany,
  keys,
  set,
  setMany,
} from 'idb-keyval';
import type {
  KeyValueStorage,
  TokenStorage,
} from '../../src/shared/services/deviceServices';

const valueStore = createStore('dosefolio-values', 'values');
const tokenStore = createStore('dosefolio-tokens', 'tokens');
const TOKENS_KEY = 'tokens';

export const browserKeyValueStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(valueStore),
  getMany: async requestedKeys => {
    const values = await getMany<string>(requestedKeys, valueStore);
    return Object.fromEntries(
      requestedKeys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: entries => setMany(Object.entries(entries), valueStore),
  removeMany: removedKeys => delMany(removedKeys, valueStore),
};

export const browserTokenStorage: TokenStorage = {
  readTokens: async () => (await get(TOKENS_KEY, tokenStore)) ?? null,
  writeTokens: tokens => set(TOKENS_KEY, tokens, tokenStore),
  clearTokens: () => del(TOKENS_KEY, tokenStore),
};
