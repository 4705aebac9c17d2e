import type { MapTree } from '@abstract/records/tree';
import type { ImageOptions } from '@entities/scene/lib/renderers/page/types';

import { loadImageEncoders } from '../api/loadEncoders';
import type { ExportOptions } from './types';

/** react-native-svg creates a view per SVG element, so a larger map is rasterized. */
const MAX_VECTOR_ELEMENT_COUNT = 40;
const MAX_RASTER_SIZE = { width: 800, height: 640 };

export async function createPreview(
  tree: MapTree,
  options: Pick<ExportOptions, 'format'> & ImageOptions,
): Promise<{ svg: string } | { uri: string }> {
  const { preloadExporter, renderPreview, renderSvg } =
    await loadImageEncoders();
  const isVector = options.format === 'svg';
  await preloadExporter(isVector);
  const elementCount =
    tree.root.descendantCount +
    1 +
    tree.decorations.length +
    tree.relations.length;
  return isVector && elementCount <= MAX_VECTOR_ELEMENT_COUNT
    ? renderSvg(tree, options)
    : renderPreview(tree, { ...options, maxSize: MAX_RASTER_SIZE });
}
