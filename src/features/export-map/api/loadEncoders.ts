import { loadSkia } from '@entities/scene/lib/renderers/skia/loadSkia';
import { cacheImport } from '@shared/lib/cacheImport';

export const loadImageEncoders = cacheImport(async () => {
  await loadSkia();
  return import('./imageEncoders');
});

export const loadPdfEncoders = cacheImport(async () => {
  await loadSkia();
  return import('./pdfEncoders');
});

export const loadDocumentEncoders = cacheImport(
  () => import('./documentEncoders'),
);
