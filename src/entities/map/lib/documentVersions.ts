import type { MapDocument } from '@abstract/records/types';

const lineageKeys = new WeakMap<MapDocument, object>();

/** Returns a cache key that all versions of `document` share. It retains none of them. */
export function getLineageKey(document: MapDocument): object {
  const key = lineageKeys.get(document) ?? {};
  lineageKeys.set(document, key);
  return key;
}

/** Returns `content` as a version in the lineage of `previous`. */
export function createNextVersion(
  previous: MapDocument,
  content: MapDocument,
): MapDocument {
  lineageKeys.set(content, getLineageKey(previous));
  // Immer does not traverse a frozen object, so a reducer stores it in O(1).
  return Object.freeze(content);
}
