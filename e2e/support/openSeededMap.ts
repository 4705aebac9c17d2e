import { parseNotation } from '@entities/map/testing/createCommandHarness';

import { waitForCanvas } from './canvas';
import { seedMaps } from './seed';

/** `seed` is a `MapSeed`, or a tree in the notation `Root(A(A1 A2) B)`. */
export async function openSeededMap(page, seed) {
  const [mapId] = await seedMaps(page, [
    typeof seed === 'string' ? { root: parseNotation(seed) } : seed,
  ]);
  await page.goto(`/?screen=map&mapId=${mapId}`);
  await waitForCanvas(page);
}
