import { createSeededRandom, type SeededRandom } from './createSeededRandom';

/** Makes `Math.random` and `createId` follow `seed` in the calling Jest file. */
export function seedGlobalRandom(seed: number): SeededRandom {
  const random = createSeededRandom(seed);
  const randomUUID = () =>
    'xxxxxxxx-0000-4000-8000-xxxxxxxxxxxx'.replace(/x/g, () =>
      random.getInteger(16).toString(16),
    );
  Math.random = random.getFloat;
  Object.defineProperty(globalThis, 'crypto', {
    value: { randomUUID },
    configurable: true,
  });
  return random;
}
