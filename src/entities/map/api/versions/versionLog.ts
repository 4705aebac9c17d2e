export const VERSION_PREFIX = 'version/';

/** Locates the versions of a map: the segments from `startIndex` up to `endIndex`. */
export type VersionLog = {
  startIndex: number;
  endIndex: number;
  /** `endIndex` after the last compaction. */
  compactedIndex: number;
  /** In characters. */
  length: number;
  /** The images that a version may show and that have left a node since. */
  imageIds: string[];
  /** The newest version, to which rows are appended. */
  versionId: string;
  intervalStartTime: number;
  lastRemovalTime?: number;
};

const getVersionKey = (mapId: string, index: number) =>
  `${VERSION_PREFIX}${mapId}/${index}`;

export const getVersionKeyIndex = (key: string) => Number(key.split('/')[2]);

export function listVersionKeys(mapId: string, log?: VersionLog): string[] {
  const { startIndex = 0, endIndex = 0 } = log ?? {};
  return Array.from({ length: endIndex - startIndex }, (_, offset) =>
    getVersionKey(mapId, startIndex + offset),
  );
}

/** Returns `log` with the segments `values` at its end, and the entries that store them. */
export function appendSegments(
  mapId: string,
  log: VersionLog,
  values: string[],
): { log: VersionLog; entries: Record<string, string> } {
  return {
    log: {
      ...log,
      endIndex: log.endIndex + values.length,
      length: values.reduce((sum, { length }) => sum + length, log.length),
    },
    entries: Object.fromEntries(
      values.map((value, offset) => [
        getVersionKey(mapId, log.endIndex + offset),
        value,
      ]),
    ),
  };
}
