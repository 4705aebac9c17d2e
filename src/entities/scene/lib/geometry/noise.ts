/** Returns the 32-bit FNV-1a hash of `text`. `prefixHash` is that of any preceding text. */
export function hashText(text: string, prefixHash = 0x811c9dc5): number {
  let hash = prefixHash;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash;
}

export function getRecordSeed(record: { mapId: string; id: string }): number {
  return hashText(record.id, hashText(record.mapId));
}

/** Returns element `index` of the random sequence of `seed`, in [-1, 1). */
export function getRandomValue(seed: number, index: number): number {
  let hash = seed ^ Math.imul(index, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) / 0x80000000;
}

/** Eases from 0 to 1 as `progress` goes from 0 to 1, and is constant outside. */
export function applySmoothstep(progress: number): number {
  const clamped = Math.max(0, Math.min(1, progress));
  return clamped * clamped * (3 - 2 * clamped);
}

/** Returns smooth value noise in [-1, 1), with one random value per unit. */
export function sampleNoise(seed: number, position: number): number {
  const index = Math.floor(position);
  const start = getRandomValue(seed, index);
  return (
    start +
    (getRandomValue(seed, index + 1) - start) *
      applySmoothstep(position - index)
  );
}
