function mergeMaps<Value>(
  base: ReadonlyMap<string, Value>,
  overlay: ReadonlyMap<string, Value>,
): ReadonlyMap<string, Value> {
  if (base.size === 0) {
    return overlay;
  }
  const merged = new Map(base);
  overlay.forEach((value, key) => merged.set(key, value));
  return merged;
}

/** An immutable map: a large `base` that versions share, and the entries set since. */
class OverlayMap<Value> implements ReadonlyMap<string, Value> {
  readonly base: ReadonlyMap<string, Value>;
  readonly overlay: ReadonlyMap<string, Value>;
  readonly size: number;

  constructor(
    base: ReadonlyMap<string, Value>,
    overlay: ReadonlyMap<string, Value>,
    size: number,
  ) {
    this.base = base;
    this.overlay = overlay;
    this.size = size;
  }

  get(key: string) {
    return this.overlay.get(key) ?? this.base.get(key);
  }

  has(key: string) {
    return this.overlay.has(key) || this.base.has(key);
  }

  forEach(callback: (value: Value, key: string, map: this) => void) {
    const { base, overlay } = this;
    base.forEach((value, key) =>
      callback(overlay.get(key) ?? value, key, this),
    );
    overlay.forEach((value, key) => {
      if (!base.has(key)) {
        callback(value, key, this);
      }
    });
  }

  keys() {
    return this.mergeLayers().keys();
  }

  values() {
    return this.mergeLayers().values();
  }

  entries() {
    return this.mergeLayers().entries();
  }

  [Symbol.iterator]() {
    return this.entries();
  }

  private mergeLayers() {
    return mergeMaps(this.base, this.overlay);
  }
}

function getLayers<Value>(
  map: ReadonlyMap<string, Value>,
): Pick<OverlayMap<Value>, 'base' | 'overlay'> {
  return map instanceof OverlayMap ? map : { base: map, overlay: new Map() };
}

/**
 * Returns `map` with `entries` set. Neither may be mutated afterwards. Only the
 * overlay is copied until its size exceeds the square root of the base's size.
 */
export function setEntries<Value extends object>(
  map: ReadonlyMap<string, Value>,
  entries: ReadonlyMap<string, Value>,
): ReadonlyMap<string, Value> {
  if (entries.size === 0) {
    return map;
  }
  const { base, overlay } = getLayers(map);
  const nextOverlay = mergeMaps(overlay, entries);
  if (nextOverlay.size > Math.sqrt(base.size)) {
    return mergeMaps(base, nextOverlay);
  }
  const addedKeys = [...entries.keys()].filter(key => !map.has(key));
  return new OverlayMap(base, nextOverlay, map.size + addedKeys.length);
}

/** Returns the added, replaced and removed keys. Does not read a shared base. */
export function listChangedKeys<Value extends object>(
  previous: ReadonlyMap<string, Value>,
  next: ReadonlyMap<string, Value>,
): string[] {
  if (previous === next) {
    return [];
  }
  const previousLayers = getLayers(previous);
  const nextLayers = getLayers(next);
  const [previousEntries, nextEntries] =
    previousLayers.base === nextLayers.base
      ? [previousLayers.overlay, nextLayers.overlay]
      : [previous, next];
  const keys: string[] = [];
  nextEntries.forEach((value, key) => {
    if (previous.get(key) !== value) {
      keys.push(key);
    }
  });
  previousEntries.forEach((value, key) => {
    if (!nextEntries.has(key) && next.get(key) !== value) {
      keys.push(key);
    }
  });
  return keys;
}
