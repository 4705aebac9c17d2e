import { listContentEntries } from '../../lib/mapDocument';
import { computeEditTimestamp } from './editTime';
import { computeDueCalendar } from './manifestCalendar';
import { describeImages } from './manifestImages';
import { UnreadableValueError } from './storageErrors';
import { getManifestKey } from './storageKeys';
import type {
  Manifest,
  MapHeader,
  Row,
  SegmentLayout,
  StoredMap,
} from './types';

/** Throws `UnreadableValueError` unless `value` is the manifest of map `mapId`. */
export function parseManifest(mapId: string, value: string): Manifest {
  try {
    const manifest = JSON.parse(value) as Manifest;
    const { chunkCount, logCount } = manifest.layout;
    if (manifest.mapId === mapId && Number.isInteger(chunkCount + logCount)) {
      return manifest;
    }
  } catch {
    // Invalid JSON and a wrong shape are the same failure.
  }
  throw new UnreadableValueError(getManifestKey(mapId));
}

export function getHeader(source: MapHeader): MapHeader {
  return {
    mapId: source.mapId,
    map: source.map,
    spaceId: source.spaceId,
    contentState: source.contentState,
    writerSequences: source.writerSequences,
    dataLoss: source.dataLoss,
    damagedKeys: source.damagedKeys,
    needsFullDownload: source.needsFullDownload,
    expiry: source.expiry,
    schemaVersion: source.schemaVersion,
    firstUpload: source.firstUpload,
    awaitedUpload: source.awaitedUpload,
    copyStartTime: source.copyStartTime,
    announcedConflictIds: source.announcedConflictIds,
    replacementMapId: source.replacementMapId,
    unsentImageIds: source.unsentImageIds,
    versionLog: source.versionLog,
  };
}

export function hasHeaderChanges(storedMap: StoredMap): boolean {
  const { manifest } = storedMap;
  const fieldNames = Object.keys(getHeader(storedMap)) as (keyof MapHeader)[];
  return (
    !!manifest && fieldNames.some(name => storedMap[name] !== manifest[name])
  );
}

export function isDownloadIncomplete({
  contentState,
  hasRoot,
}: Manifest): boolean {
  return (
    contentState === 'downloading' || (contentState === 'complete' && !hasRoot)
  );
}

export function hasContentChanges(storedMap: StoredMap): boolean {
  const { manifest, transaction } = storedMap;
  return (
    storedMap.map !== (manifest?.map ?? null) ||
    storedMap.contentState !== (manifest?.contentState ?? 'complete') ||
    transaction.hasRemovals === true ||
    transaction.rows.some(row => row.collection !== 'queue')
  );
}

/** Describes `storedMap` after its transaction, in time proportional to that. */
export function buildManifest(
  storedMap: StoredMap,
  layout: SegmentLayout,
  time: number,
): Manifest {
  const { manifest: previous, map, transaction } = storedMap;
  const retained = transaction.hasRemovals ? null : previous;
  const manifest: Manifest = {
    ...getHeader(storedMap),
    revision: (previous?.revision ?? 0) + Number(hasContentChanges(storedMap)),
    updatedAt: previous?.updatedAt ?? '',
    editedAt: computeEditTimestamp(storedMap, time),
    oldestTombstoneAt: retained?.oldestTombstoneAt ?? null,
    hasRoot: retained?.hasRoot ?? false,
    recordCount:
      Number(map !== null) +
      storedMap.nodes.size +
      storedMap.decorations.size +
      storedMap.relations.size,
    dueCalendar: computeDueCalendar(storedMap),
    unsentCount: storedMap.queue.size,
    layout,
  };
  if (map && map.updatedAt > manifest.updatedAt) {
    manifest.updatedAt = map.updatedAt;
  }
  const rows: Row[] = transaction.hasRemovals
    ? listContentEntries(storedMap)
    : transaction.rows;
  for (const row of rows) {
    if (row.collection === 'queue') {
      continue;
    }
    const { updatedAt, deletedAt } = row.record;
    if (updatedAt > manifest.updatedAt) {
      manifest.updatedAt = updatedAt;
    }
    if (deletedAt && deletedAt <= (manifest.oldestTombstoneAt ?? deletedAt)) {
      manifest.oldestTombstoneAt = deletedAt;
    }
    manifest.hasRoot ||=
      row.collection === 'nodes' && row.record.parentId === null;
  }
  return { ...manifest, ...describeImages(storedMap, manifest.updatedAt) };
}
