import { DAY_MS } from '@abstract/entitlement/constants';
import { listImageIds } from '@abstract/records/images';
import { MAX_IMAGE_BYTE_COUNT } from '@abstract/records/limits';
import type { AppDependencies } from '@shared/lib/store/types';
import type { KeyValueStorage } from '@shared/services/storage/types';

import { HOUR_MS, thinVersions } from '../../lib/versions/thinVersions';
import type { MapVersion } from '../../lib/versions/types';
import {
  DEVICE_VERSION_BUDGET,
  MAP_VERSION_BUDGET,
} from '../../lib/versions/versionLimits';
import type { StoredMap } from '../store/types';
import { readVersions } from './readVersions';
import { encodeVersionSegments } from './versionCodec';
import { appendSegments, type VersionLog } from './versionLog';

const MAX_APPENDED_SEGMENT_COUNT = 8;
/** The length of the largest image in Base64. */
const IMAGE_SIZE = (MAX_IMAGE_BYTE_COUNT * 4) / 3;
const BUDGET_REDUCTION_FACTOR = 0.9;

const encodeVersions = (versions: MapVersion[]) =>
  encodeVersionSegments(
    versions.flatMap(({ changes, ...header }) => [header, ...changes]),
  );

const getLogSize = (log?: Pick<VersionLog, 'length' | 'imageIds'>) =>
  log ? log.length + log.imageIds.length * IMAGE_SIZE : 0;

/** Returns the newest of `versions` that fit in `budget`, with the images that only they need. */
function selectWithinBudget(
  { manifest }: StoredMap,
  versions: MapVersion[],
  budget: number,
) {
  let selection = { versionCount: 0, length: 0, imageIds: [] as string[] };
  for (const version of [...versions].reverse()) {
    const imageIds = listImageIds(
      version.changes.flatMap(({ before }) =>
        before && 'parentId' in before ? before : [],
      ),
    ).filter(imageId => !manifest?.imageIds?.includes(imageId));
    const nextSelection = {
      versionCount: selection.versionCount + 1,
      length: selection.length + encodeVersions([version]).join('').length,
      imageIds: [...new Set([...selection.imageIds, ...imageIds])],
    };
    if (getLogSize(nextSelection) > budget) {
      break;
    }
    selection = nextSelection;
  }
  return {
    versions: versions.slice(versions.length - selection.versionCount),
    imageIds: selection.imageIds,
    isComplete: selection.versionCount === versions.length,
  };
}

/** Over `budget`, versions become sparser before the oldest are dropped. */
async function compactLog(
  storage: KeyValueStorage,
  storedMap: StoredMap,
  budget: number,
): Promise<void> {
  const { mapId, versionLog } = storedMap;
  const storedVersions = await readVersions(storage, storedMap);
  const selectVersions = (minPeriodMs: number) =>
    selectWithinBudget(
      storedMap,
      thinVersions(storedVersions, minPeriodMs),
      budget,
    );
  const { versions, imageIds } = [HOUR_MS, DAY_MS].reduce(
    (selection, minPeriodMs) =>
      selection.isComplete ? selection : selectVersions(minPeriodMs),
    selectVersions(0),
  );
  if (!versionLog || versions.length === 0) {
    storedMap.versionLog = undefined;
    return;
  }
  const { log, entries } = appendSegments(
    mapId,
    { ...versionLog, startIndex: versionLog.endIndex, length: 0, imageIds },
    encodeVersions(versions),
  );
  // The commit switches the manifest to these segments and deletes the others.
  await storage.setMany(entries);
  storedMap.versionLog = { ...log, compactedIndex: log.endIndex };
}

/** Returns a budget per map at which logs of `sizes` fit in `deviceBudget`. */
function computeMapBudget(sizes: number[], deviceBudget: number): number {
  const sumSizes = (maxSize: number) =>
    sizes.reduce((sum, size) => sum + Math.min(size, maxSize), 0);
  let budget = MAP_VERSION_BUDGET;
  while (sumSizes(budget) > deviceBudget) {
    budget *= BUDGET_REDUCTION_FACTOR;
  }
  return budget;
}

/** Thins and rewrites each version log that has grown or exceeds its budget. */
export function compactVersions(
  { mapRepository: { mapStore }, services }: AppDependencies,
  deviceBudget = DEVICE_VERSION_BUDGET,
): Promise<void> {
  const manifests = mapStore.listReadableManifests();
  const budget = computeMapBudget(
    manifests.map(({ versionLog }) => getLogSize(versionLog)),
    deviceBudget,
  );
  return mapStore.updateReadableMaps(
    manifests
      .filter(
        ({ versionLog: log }) =>
          log &&
          (log.endIndex - log.compactedIndex > MAX_APPENDED_SEGMENT_COUNT ||
            getLogSize(log) > budget),
      )
      .map(({ mapId }) => mapId),
    storedMap => compactLog(services.storage, storedMap, budget),
  );
}
