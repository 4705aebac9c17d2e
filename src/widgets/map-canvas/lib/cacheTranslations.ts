import type { TFunction } from 'i18next';

import { createCache } from '@shared/lib/createCache';

type Translate = TFunction<'canvas'>;

const CACHE_CAPACITY = 500;

/** Memoizes `t`, since each edit describes up to 400 unchanged decorations and relations again. */
export function cacheTranslations(t: Translate): Translate {
  const cache = createCache<{ text: unknown }>(CACHE_CAPACITY);
  return new Proxy(t, {
    apply: (_target, _receiver, parameters) =>
      cache.getOrCreate(JSON.stringify(parameters), () => ({
        text: Reflect.apply(t, undefined, parameters),
      })).text,
  });
}
