import { hasNewText } from '../recordContent';
import type { MapVersion, VersionChange } from './types';
import {
  getChangeKey,
  isEffectiveChange,
  removesSeveralNodes,
} from './versionChanges';

function combineChanges(versions: MapVersion[]): VersionChange[] {
  const changesByKey = new Map<string, VersionChange>();
  for (const change of versions.flatMap(({ changes }) => changes)) {
    const key = getChangeKey(change);
    changesByKey.set(key, {
      ...(changesByKey.get(key) ?? change),
      after: change.after,
    });
  }
  return [...changesByKey.values()].filter(isEffectiveChange);
}

/** Filters `versions`, oldest first. The changes of an omitted one pass to its predecessor. */
export function mergeVersions(
  versions: MapVersion[],
  isKept: (version: MapVersion, index: number) => boolean,
): MapVersion[] {
  const groups: [MapVersion, ...MapVersion[]][] = [];
  versions.forEach((version, index) => {
    if (isKept(version, index)) {
      groups.push([version]);
    } else {
      groups.at(-1)?.push(version);
    }
  });
  return groups.map(group => ({ ...group[0], changes: combineChanges(group) }));
}

const removesContent = ({ before, after }: VersionChange) =>
  !!before && !after && (hasNewText(before, undefined) || 'imageId' in before);

/**
 * Every removal starts a version, because the stickers of a synced branch can
 * arrive before its nodes. One that removed no text or photo is not significant.
 */
export function isSignificantVersion(
  { trigger, changes }: MapVersion,
  index: number,
): boolean {
  return (
    index === 0 ||
    trigger !== 'removal' ||
    changes.some(removesContent) ||
    removesSeveralNodes(changes)
  );
}
