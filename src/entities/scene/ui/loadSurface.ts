import { createLazyModule } from '@shared/lib/createLazyModule';

import { loadSkia } from '../lib/renderers/skia/loadSkia';
import { importSurface } from './importSurface';

export const { loadModule: loadSurface, useModule: useSurfaceModule } =
  createLazyModule(async () => {
    await loadSkia();
    return importSurface();
  });
