import { createLazyModule } from '@shared/lib/createLazyModule';

import { loadSkia } from '../lib/renderers/skia/loadSkia';

export const { loadModule: loadSurface, useModule: useSurfaceModule } =
  createLazyModule(async () => {
    await loadSkia();
    return import('./SceneSurface');
  });
