export type Cache<Value> = {
  get: (key: string) => Value | undefined;
  getOrCreate: (key: string, createValue: (key: string) => Value) => Value;
  clear: () => void;
};

/**
 * Creates a two-generation cache that keeps at least the `capacity` most
 * recently used values, and at most twice as many. A hit costs one look-up.
 */
export function createCache<Value extends object>(
  capacity: number,
  disposeValue?: (value: Value) => void,
): Cache<Value> {
  let recentValues = new Map<string, Value>();
  let olderValues = new Map<string, Value>();

  const rotateGenerations = () => {
    olderValues.forEach(value => disposeValue?.(value));
    olderValues = recentValues;
    recentValues = new Map();
  };

  const storeValue = (key: string, value: Value) => {
    olderValues.delete(key);
    if (recentValues.size >= capacity) {
      rotateGenerations();
    }
    recentValues.set(key, value);
    return value;
  };
  const getValue = (key: string) => {
    const recentValue = recentValues.get(key);
    const olderValue = recentValue ? undefined : olderValues.get(key);
    return olderValue ? storeValue(key, olderValue) : recentValue;
  };

  return {
    get: getValue,
    getOrCreate: (key, createValue) =>
      getValue(key) ?? storeValue(key, createValue(key)),
    clear() {
      rotateGenerations();
      rotateGenerations();
    },
  };
}
