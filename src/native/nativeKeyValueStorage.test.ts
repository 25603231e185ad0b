import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {nativeKeyValueStorage} from './nativeKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const database = createAsyncStorage('dosefolio');
const keys = Array.from({length: 1200}, (_, index) => `key${index}`);
const entries = Object.fromEntries(keys.map(key => [key, `${key}Value`]));

beforeEach(() => nativeKeyValueStorage.setMany(entries));

test('reads 1,200 keys in queries of at most 500', async () => {
  const getMany = jest.spyOn(database, 'getMany');

  expect(await nativeKeyValueStorage.getMany(keys)).toEqual(entries);
  expect(getMany.mock.calls.map(([queryKeys]) => queryKeys.length)).toEqual([
    500, 500, 200,
  ]);
});

test('removes 1,200 keys in queries of at most 500', async () => {
  const removeMany = jest.spyOn(database, 'removeMany');

  await nativeKeyValueStorage.removeMany(keys);

  expect(await nativeKeyValueStorage.getAllKeys()).toEqual([]);
  expect(removeMany.mock.calls.map(([queryKeys]) => queryKeys.length)).toEqual([
    500, 500, 200,
  ]);
});
