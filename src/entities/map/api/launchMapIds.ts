import { readJsonItem } from '@shared/services/storage/readJsonItem';
import type { KeyValueStorage } from '@shared/services/storage/types';

const LAUNCH_MAP_IDS_KEY = 'launch-map-ids';

/** A smaller library loads whole about as fast. */
export const MIN_STAGED_MAP_COUNT = 300;

/** The maps of the list's first screen. A cache: any failure gives no ids. */
export async function readLaunchMapIds(
  storage: KeyValueStorage,
): Promise<string[]> {
  const value = await readJsonItem<unknown>(storage, LAUNCH_MAP_IDS_KEY);
  return Array.isArray(value) ? value.map(String) : [];
}

export function writeLaunchMapIds(
  storage: KeyValueStorage,
  mapIds: string[],
): void {
  storage.setItem(LAUNCH_MAP_IDS_KEY, JSON.stringify(mapIds)).catch(() => {});
}
