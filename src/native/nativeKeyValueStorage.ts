import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {chunk} from 'es-toolkit';
import type {KeyValueStorage} from '../shared/services/deviceServices';

// Each key is one SQL variable, and SQLite on Android 11 and older allows 999.
const MAX_KEYS_PER_QUERY = 500;

const database = createAsyncStorage('dosefolio');

export const nativeKeyValueStorage: KeyValueStorage = {
  getAllKeys: () => database.getAllKeys(),

  getMany: async keys => {
    const entries: Record<string, string | null> = {};
    for (const keyChunk of chunk(keys, MAX_KEYS_PER_QUERY)) {
      Object.assign(entries, await database.getMany(keyChunk));
    }
    return entries;
  },

  // A single call is a single transaction, so writes are not chunked.
  setMany: entries => database.setMany(entries),

  removeMany: async keys => {
    for (const keyChunk of chunk(keys, MAX_KEYS_PER_QUERY)) {
      await database.removeMany(keyChunk);
    }
  },
};
