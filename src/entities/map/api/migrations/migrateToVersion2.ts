import type { KeyValueStorage } from '@shared/services/storage/types';

// Frozen at version 1, so that a later change of the keys leaves this step valid.
const THUMBNAIL_PREFIX = 'thumbnail/';

/**
 * Version 2 only adds optional fields, so manifests and rows stay as they are.
 * Version 1 thumbnails can lack glyphs, and are drawn again.
 */
export async function migrateToVersion2(
  storage: KeyValueStorage,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter(key => key.startsWith(THUMBNAIL_PREFIX)),
  );
}
