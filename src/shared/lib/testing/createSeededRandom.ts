export type SeededRandom = ReturnType<typeof createSeededRandom>;

/** A 32-bit Weyl sequence with an integer hash as its output function. */
export function createSeededRandom(seed: number) {
  let state = Math.imul(seed, 0x2c1b3c6d);

  /** Returns a number in [0, 1). */
  function getFloat(): number {
    state = (state + 0x9e3779b9) | 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  }
  /** Returns an integer in [0, `limit`). */
  const getInteger = (limit: number) => Math.floor(getFloat() * limit);

  return {
    getFloat,
    getInteger,
    pickItem: <Item>(items: readonly Item[]) =>
      items[getInteger(items.length)] as Item,
  };
}
