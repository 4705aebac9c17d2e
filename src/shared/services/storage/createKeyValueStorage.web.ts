import defaultStorage, {
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';

import { DATABASE_NAME } from './databaseName';
import type { KeyValueStorage } from './types';

/** IndexedDB. */
export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}

/** localStorage, whose writes complete even while the page unloads. */
export function createJournalStorage(): KeyValueStorage {
  return defaultStorage;
}
