import { listVersionKeys } from '../versions/versionLog';
import type { Manifest, SegmentLayout } from './types';

export const FORMAT_VERSION_KEY = 'format-version';
export const DEVICE_ID_KEY = 'device-id';
export const MANIFEST_PREFIX = 'manifest/';
export const SEGMENT_PREFIX = 'map/';

export const getManifestKey = (mapId: string) => `${MANIFEST_PREFIX}${mapId}`;
export const getThumbnailKey = (mapId: string) => `thumbnail/${mapId}`;
export const getQuarantinePrefix = (mapId: string) => `unreadable/${mapId}/`;

/** Returns the map id in a manifest or segment key. */
export const getKeyMapId = (key: string) => key.split('/')[1] ?? '';

/** Returns the keys of all segments, in the order in which their rows apply. */
export function listSegmentKeys(
  mapId: string,
  layout: SegmentLayout | undefined,
): string[] {
  if (!layout) {
    return [];
  }
  const { generation, chunkCount, logCount } = layout;
  const prefix = `${SEGMENT_PREFIX}${mapId}/${generation}/`;
  return Array.from({ length: chunkCount + logCount }, (_, index) =>
    index < chunkCount
      ? `${prefix}${index}`
      : `${prefix}${chunkCount}.${index - chunkCount}`,
  );
}

export function listRetainedKeys({
  mapId,
  layout,
  damagedKeys = [],
  versionLog,
}: Manifest): string[] {
  return [
    ...listSegmentKeys(mapId, layout),
    ...listVersionKeys(mapId, versionLog),
    ...damagedKeys,
  ];
}
