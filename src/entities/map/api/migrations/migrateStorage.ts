import type { KeyValueStorage } from '@shared/services/storage/types';

import { FORMAT_VERSION_KEY } from '../store/storageKeys';
import { migrateToVersion2 } from './migrateToVersion2';

type Migration = {
  version: number;
  /** Must be idempotent: it runs again after an interruption. */
  migrateValues: (storage: KeyValueStorage) => Promise<void>;
};

/** In ascending order. The last `version` equals `FORMAT_VERSION`. */
const MIGRATIONS: Migration[] = [
  { version: 2, migrateValues: migrateToVersion2 },
];

/** Runs each migration above `storedVersion`, and stores its version after it. */
export async function migrateStorage(
  storage: KeyValueStorage,
  storedVersion: number,
): Promise<void> {
  for (const { version, migrateValues } of MIGRATIONS) {
    if (version > storedVersion) {
      await migrateValues(storage);
      await storage.setItem(FORMAT_VERSION_KEY, String(version));
    }
  }
}
