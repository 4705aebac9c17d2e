import defaultStorage, {
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';

import { DATABASE_NAME } from './databaseName';
import type { KeyValueStorage } from './types';

/** SQLite on phones and IndexedDB on the web. */
export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}

/**
 * A second, small store. On the web it is localStorage, whose writes complete
 * even while the page unloads.
 */
export function createJournalStorage(): KeyValueStorage {
  return defaultStorage;
}
