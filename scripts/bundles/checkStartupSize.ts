import { gzipSync } from 'node:zlib';

const MAX_STARTUP_BYTE_COUNT = 400_000;
/** The entry chunk contains English, so Japanese is the larger case. */
const LANGUAGE_MODULE_SUFFIX = '/japaneseResources.ts';

export type Chunk = {
  fileName: string;
  code: string;
  isEntry: boolean;
  /** The `fileName` of each static import. */
  imports: string[];
  moduleIds: string[];
};

/** Limits the gzipped JavaScript that the map list waits for. */
export function checkStartupSize(chunks: Chunk[]): string[] {
  const startupChunks = new Set(
    chunks.filter(
      ({ isEntry, moduleIds }) =>
        isEntry || moduleIds.some(id => id.endsWith(LANGUAGE_MODULE_SUFFIX)),
    ),
  );
  let byteCount = 0;
  // The iteration also visits the chunks that it adds.
  for (const { code, imports } of startupChunks) {
    byteCount += gzipSync(code).length;
    chunks
      .filter(({ fileName }) => imports.includes(fileName))
      .forEach(chunk => startupChunks.add(chunk));
  }
  return byteCount > MAX_STARTUP_BYTE_COUNT
    ? [
        `web: gzipped byteCount ${byteCount} exceeds MAX_STARTUP_BYTE_COUNT ${MAX_STARTUP_BYTE_COUNT}`,
      ]
    : [];
}
