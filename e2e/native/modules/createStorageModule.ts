/** SQLite's limit before 3.32, which Android 7 to 11 ship. */
const MAX_SQL_VARIABLE_COUNT = 999;

/** AsyncStorage: the database in `device.storage`, and the legacy store. */
export function createStorageModule({ platform, storage }) {
  const legacyStorage = new Map();
  const bindKeys = keys => {
    if (platform === 'android' && keys.length > MAX_SQL_VARIABLE_COUNT) {
      throw new Error('too many SQL variables');
    }
    return keys;
  };

  return {
    getKeys: async () => [...storage.keys()],
    getValues: async (_databaseName, keys) =>
      bindKeys(keys).map(key => ({ key, value: storage.get(key) ?? null })),
    setValues: async (_databaseName, entries) =>
      entries.forEach(({ key, value }) => storage.set(key, value)),
    removeValues: async (_databaseName, keys) =>
      bindKeys(keys).forEach(key => storage.delete(key)),
    legacy_getAllKeys: async () => [...legacyStorage.keys()],
    legacy_multiGet: async keys =>
      keys.map(key => [key, legacyStorage.get(key) ?? null]),
    legacy_multiSet: async entries =>
      entries.forEach(([key, value]) => legacyStorage.set(key, value)),
    legacy_multiRemove: async keys =>
      keys.forEach(key => legacyStorage.delete(key)),
  };
}
