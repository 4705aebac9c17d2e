/** A browser resolves even a repeated `import()` in a later task, often after a frame. */
export function cacheImport<Module>(
  importModule: () => Promise<Module>,
): () => Promise<Module> {
  let loadedModule: Module | undefined;
  return async () => (loadedModule ??= await importModule());
}
