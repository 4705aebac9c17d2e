import { useEffect, useState } from 'react';

import { cacheLoader } from './cacheLoader';

/**
 * Wraps a dynamic import for use in components. `React.lazy` suspends even when
 * the module is preloaded, and React then delays the content by up to 300 ms.
 */
export function createLazyModule<Module extends object>(
  importModule: () => Promise<Module>,
) {
  let loadedModule: Module | null = null;

  const loadModule = cacheLoader(async () => {
    loadedModule = await importModule();
    return loadedModule;
  });

  /** Returns `null` while loading. A failure reaches the error boundary. */
  function useModule(): Module | null {
    const [module, setModule] = useState(loadedModule);

    useEffect(() => {
      loadModule().then(setModule, (error: unknown) =>
        setModule(() => {
          throw error;
        }),
      );
    }, []);

    return module;
  }

  return { loadModule, useModule };
}
