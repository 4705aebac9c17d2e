/**
 * Reports a write to a property of `object`, which exists in two runtimes. On a
 * phone the other runtime would not see it, and a release build says nothing.
 */
export function guardCopiedObject(object, reportError) {
  for (const [key, descriptor] of Object.entries(
    Object.getOwnPropertyDescriptors(object),
  )) {
    if (descriptor.configurable && descriptor.enumerable && !descriptor.get) {
      Object.defineProperty(object, key, {
        get: () => descriptor.value,
        set: () =>
          reportError(
            new Error(
              `Property ${key} was written after its object was copied between runtimes`,
            ).stack,
          ),
      });
    }
  }
  return object;
}
