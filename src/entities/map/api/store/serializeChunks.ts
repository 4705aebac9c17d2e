/** UTF-16 code units. At three UTF-8 bytes each, a value stays below 1 MB. */
const MAX_VALUE_LENGTH = 300_000;

/** Serializes `items` as JSON arrays of at most `MAX_VALUE_LENGTH` code units. */
export function serializeChunks(items: readonly unknown[]): string[] {
  const chunks: string[][] = [];
  let chunkLength = Infinity;
  for (const item of items) {
    const json = JSON.stringify(item);
    if (chunkLength + json.length >= MAX_VALUE_LENGTH) {
      chunks.push([]);
      chunkLength = 1;
    }
    chunks.at(-1)?.push(json);
    chunkLength += json.length + 1;
  }
  return chunks.map(chunk => `[${chunk.join(',')}]`);
}
