import defaultStorage, {
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';

import { DATABASE_NAME } from './databaseName';
import type { KeyValueStorage } from './types';

/** Each key is one SQL variable, and the SQLite of Android 7 to 11 allows 999. */
const MAX_KEY_COUNT = 999;

function splitKeys(keys: string[]): string[][] {
  return Array.from(
    { length: Math.ceil(keys.length / MAX_KEY_COUNT) },
    (_, index) =>
      keys.slice(index * MAX_KEY_COUNT, (index + 1) * MAX_KEY_COUNT),
  );
}

function createChunkedStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    ...storage,
    async getMany(keys) {
      const chunks = await Promise.all(splitKeys(keys).map(storage.getMany));
      return Object.fromEntries(chunks.flatMap(chunk => Object.entries(chunk)));
    },
    async removeMany(keys) {
      for (const chunk of splitKeys(keys)) {
        await storage.removeMany(chunk);
      }
    },
  };
}

/** A SQLite database, which the library excludes from iOS device backups. */
export function createKeyValueStorage(): KeyValueStorage {
  return createChunkedStorage(createAsyncStorage(DATABASE_NAME));
}

/** A second, small store. */
export function createJournalStorage(): KeyValueStorage {
  return createChunkedStorage(defaultStorage);
}
