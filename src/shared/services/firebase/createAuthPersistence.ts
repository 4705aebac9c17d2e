import type { Persistence } from 'firebase/auth';

import type { KeyValueStorage } from '../storage/types';

/** The SDK serializes the ID token as `accessToken`. */
const MEMORY_ONLY_FIELDS = ['accessToken', 'expirationTime'];

const omitMemoryOnlyField = (name: string, value: unknown) =>
  MEMORY_ONLY_FIELDS.includes(name) ? undefined : value;

/**
 * Stores the user and the refresh token in `storage`, but not the ID token.
 * Every built-in persistence stores both tokens, and the browser build accepts
 * no storage adapter, so this implements the SDK's persistence contract.
 * createFirebaseClient.emulator.test.ts checks it against the installed SDK.
 */
export function createAuthPersistence(storage: KeyValueStorage) {
  let storageListener: (() => Promise<void>) | null = null;

  const persistence: Persistence = class {
    static readonly type = 'LOCAL';
    readonly type = 'LOCAL';

    _isAvailable() {
      return Promise.resolve(true);
    }

    _set(key: string, value: unknown) {
      return storage.setItem(key, JSON.stringify(value, omitMemoryOnlyField));
    }

    async _get(key: string): Promise<unknown> {
      return JSON.parse((await storage.getItem(key)) ?? 'null');
    }

    _remove(key: string) {
      return storage.removeItem(key);
    }

    _addListener(_key: string, listener: () => Promise<void>) {
      storageListener = listener;
    }

    _removeListener() {
      storageListener = null;
    }
  };

  async function reloadStoredUser() {
    await storageListener?.();
  }

  return { persistence, reloadStoredUser };
}
