import { loadSkia } from '@entities/scene/lib/renderers/skia/loadSkia';
import { cacheLoader } from '@shared/lib/cacheLoader';

export const loadImageEncoders = cacheLoader(async () => {
  await loadSkia();
  return import('./imageEncoders');
});

export const loadPdfEncoders = cacheLoader(async () => {
  await loadSkia();
  return import('./pdfEncoders');
});

export const loadDocumentEncoders = cacheLoader(
  () => import('./documentEncoders'),
);
