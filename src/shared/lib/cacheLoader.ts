/**
 * Calls `load` again only after it has failed. Also use it for an `import()`,
 * which a browser resolves in a later task even when it is repeated.
 */
export function cacheLoader<Value>(
  load: () => Promise<Value>,
): () => Promise<Value> {
  let loading: Promise<Value> | undefined;
  return () =>
    (loading ??= load().catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
}
