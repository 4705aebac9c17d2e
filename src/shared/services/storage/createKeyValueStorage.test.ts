import { createKeyValueStorage } from './createKeyValueStorage';
import { createMemoryStorage as mockCreateMemoryStorage } from './testing/createMemoryStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage() {
    const storage = mockCreateMemoryStorage();
    const limitKeys = method => keys =>
      keys.length > 999
        ? Promise.reject(new Error('too many SQL variables'))
        : method(keys);
    return {
      ...storage,
      getMany: limitKeys(storage.getMany),
      removeMany: limitKeys(storage.removeMany),
    };
  },
}));

it.each([0, 999, 1000, 2500])('reads and removes %i keys', async keyCount => {
  const storage = createKeyValueStorage();
  const keys = Array.from({ length: keyCount }, (_, index) => `key${index}`);
  const entries = Object.fromEntries(keys.map(key => [key, `${key} value`]));
  await storage.setMany({ ...entries, other: 'kept' });

  expect(await storage.getMany(keys)).toEqual(entries);
  await storage.removeMany(keys);
  expect(await storage.getAllKeys()).toEqual(['other']);
});
