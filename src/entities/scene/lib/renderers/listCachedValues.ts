import type { Cache } from '@shared/lib/createCache';

import { prepareLabels } from '../shapes/drawables/prepareLabels';
import type { Drawable } from '../shapes/types';

/** Returns the value of each drawable's key. `createValue` may create its shapes. */
export function listCachedValues<Value>(
  drawables: Drawable[],
  cache: Cache<Value>,
  createValue: (drawable: Drawable) => Value,
): Value[] {
  prepareLabels(drawables.filter(({ key }) => !cache.get(key)));
  return drawables.map(drawable =>
    cache.getOrCreate(drawable.key, () => createValue(drawable)),
  );
}
