import type { MapTree } from '@abstract/records/tree';
import { cacheImport } from '@shared/lib/cacheImport';

import { createPage } from '../lib/export/createPage';
import { preloadPngEncoder } from '../lib/export/createPngEncoder';
import { encodePage } from '../lib/export/encodePage';
import { getImageSize } from '../lib/export/getImageSize';
import { renderSmallImage } from '../lib/export/renderSmallImage';
import { summarizeTree } from '../lib/export/summarizeTree';
import type {
  ImageOptions,
  ImageSize,
  Page,
  ProgressOptions,
} from '../lib/export/types';
import { createCenteredRect, getRectCenter } from '../lib/geometry/rects';
import {
  computeWithFonts,
  getTextEngine,
  listFailedFonts,
  resetFailedFonts,
} from '../model/fontStore';
import { getScene } from '../model/getScene';
import type { Size } from '../model/types';

const THUMBNAIL_FILL_RATIO = 0.92;
/** A thumbnail shows at least this width of map space, so a lone root stays small. */
const THUMBNAIL_MIN_WIDTH = 480;

const importSvgSerializer = cacheImport(
  () => import('../lib/export/serializeSvg'),
);

/** Rejects when a font that the map needs cannot be loaded. */
async function preparePage(
  tree: MapTree,
  { isTransparent, includeMark }: Partial<ImageOptions>,
): Promise<Page> {
  resetFailedFonts();
  const page = await computeWithFonts(() => {
    const markEngine = includeMark ? getTextEngine('patrickHand') : null;
    return createPage(getScene(tree), !isTransparent, markEngine);
  });
  const failedFontIds = listFailedFonts();
  if (failedFontIds.length > 0) {
    throw new Error(`Cannot load fontIds ${failedFontIds.join(', ')}`);
  }
  return page;
}

export async function measureImage(
  tree: MapTree,
  options: Partial<ImageOptions> & { scale: number },
): Promise<ImageSize> {
  return getImageSize((await preparePage(tree, options)).region, options.scale);
}

export async function renderPng(
  tree: MapTree,
  options: ImageOptions & ProgressOptions & { scale: number },
): Promise<ImageSize & { content: Uint8Array | Blob }> {
  const page = await preparePage(tree, options);
  const size = getImageSize(page.region, options.scale);
  return { ...size, content: await encodePage(page, size, options) };
}

export async function renderSvg(
  tree: MapTree,
  options: ImageOptions & ProgressOptions,
): Promise<Size & { svg: string }> {
  const [page, { serializeSvg }] = await Promise.all([
    preparePage(tree, options),
    importSvgSerializer(),
  ]);
  const { width, height } = page.region;
  return { width, height, svg: await serializeSvg(page, options) };
}

/** Loads the code and the typeface that an export of `tree` needs. */
export async function preloadExporter(
  { map }: MapTree,
  isVector: boolean,
): Promise<void> {
  if (!isVector) {
    preloadPngEncoder?.();
    return;
  }
  const [{ preloadGlyphOutlines }] = await Promise.all([
    import('../lib/export/glyphOutlines'),
    importSvgSerializer(),
  ]);
  await preloadGlyphOutlines(map.font);
}

/** Returns the exported image as a data URI, reduced to fit `maxSize` pixels. */
export async function renderPreview(
  tree: MapTree,
  { maxSize, ...options }: ImageOptions & { maxSize: Size },
): Promise<Size & { uri: string }> {
  const page = await preparePage(tree, options);
  const { region } = page;
  const size = getImageSize(
    region,
    Math.min(maxSize.width / region.width, maxSize.height / region.height),
  );
  return { ...size, uri: renderSmallImage(page, size) };
}

/** Returns a data URI of exactly `size` pixels, with the map centred on its paper. */
export async function renderThumbnail(
  tree: MapTree,
  size: Size,
): Promise<string> {
  const { scene } = await preparePage(summarizeTree(tree), {});
  const { bounds } = scene;
  const scale =
    THUMBNAIL_FILL_RATIO *
    Math.min(
      size.width / Math.max(bounds.width, THUMBNAIL_MIN_WIDTH),
      size.height / bounds.height,
    );
  const region = createCenteredRect(getRectCenter(bounds), {
    width: size.width / scale,
    height: size.height / scale,
  });
  return renderSmallImage(
    { scene, region, hasPaper: true, mark: null },
    { ...size, scale },
  );
}
