import { useEffect, useState } from 'react';

import type * as WorkspaceModule from './EditorWorkspace';

let loadedModule: typeof WorkspaceModule | null = null;

/** Loads the bars, sheets and gesture code of the editor. */
export async function loadEditorWorkspace(): Promise<typeof WorkspaceModule> {
  loadedModule = await import('./EditorWorkspace');
  return loadedModule;
}

/**
 * Returns `null` while loading. `React.lazy` would suspend even when the module
 * is preloaded, and React then delays the content by up to 300 ms.
 */
export function useEditorWorkspace() {
  const [module, setModule] = useState(loadedModule);

  useEffect(() => {
    loadEditorWorkspace().then(setModule, (error: unknown) =>
      // An error thrown by an updater reaches the screen's error boundary.
      setModule(() => {
        throw error;
      }),
    );
  }, []);

  return module?.EditorWorkspace ?? null;
}
