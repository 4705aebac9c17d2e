import { createLazyModule } from '@shared/lib/createLazyModule';

/** The bars, sheets and gesture code of the editor. */
export const {
  loadModule: loadEditorWorkspace,
  useModule: useWorkspaceModule,
} = createLazyModule(() => import('./EditorWorkspace'));
