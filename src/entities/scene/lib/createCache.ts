export type Cache<Value> = {
  getOrCreate: (key: string, createValue: (key: string) => Value) => Value;
  clear: () => void;
};

/**
 * Creates a two-generation cache that keeps at least the `capacity` most
 * recently used values, and at most twice as many. A hit costs one look-up.
 */
export function createCache<Value>(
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

  return {
    getOrCreate(key, createValue) {
      let value = recentValues.get(key);
      if (value === undefined) {
        value = olderValues.get(key) ?? createValue(key);
        olderValues.delete(key);
        if (recentValues.size >= capacity) {
          rotateGenerations();
        }
        recentValues.set(key, value);
      }
      return value;
    },
    clear() {
      rotateGenerations();
      rotateGenerations();
    },
  };
}
