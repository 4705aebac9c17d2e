import { cacheImport } from '@shared/lib/cacheImport';

import { loadSkia } from '../lib/skia/loadSkia';
import type * as imageRenderers from './imageRenderers';

const importRenderers = cacheImport(async () => {
  await loadSkia();
  return import('./imageRenderers');
});

/** Defers loading Skia and the renderers until the first call. */
function createLazyRenderer<Parameters extends unknown[], Result>(
  selectRenderer: (
    renderers: typeof imageRenderers,
  ) => (...parameters: Parameters) => Promise<Result>,
) {
  return async (...parameters: Parameters): Promise<Result> => {
    return selectRenderer(await importRenderers())(...parameters);
  };
}

export const measureImage = createLazyRenderer(
  renderers => renderers.measureImage,
);
export const renderPng = createLazyRenderer(renderers => renderers.renderPng);
export const renderSvg = createLazyRenderer(renderers => renderers.renderSvg);
export const preloadExporter = createLazyRenderer(
  renderers => renderers.preloadExporter,
);
export const renderPreview = createLazyRenderer(
  renderers => renderers.renderPreview,
);
export const renderThumbnail = createLazyRenderer(
  renderers => renderers.renderThumbnail,
);
