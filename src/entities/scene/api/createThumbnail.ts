import type { MapTree } from '@abstract/records/tree';

import { ORIGIN } from '../lib/geometry/points';
import { createCenteredRect } from '../lib/geometry/rects';
import { drawPaper } from '../lib/renderers/skia/drawPaper';
import { drawShapes } from '../lib/renderers/skia/drawShapes';
import { encodePicture } from '../lib/renderers/skia/encodePicture';
import { recordRegion } from '../lib/renderers/skia/recordPicture';
import { getPaper } from '../lib/shapes/paper';
import { createThumbnailShapes } from '../lib/shapes/thumbnail/createThumbnailShapes';
import {
  THUMBNAIL_FORMATS,
  type ThumbnailKind,
} from '../lib/shapes/thumbnail/thumbnailFormats';
import type { FontStore } from '../lib/text/types';

/** Returns a data URI that shows the root and the major branches on the map's paper. */
export async function createThumbnail(
  tree: MapTree,
  kind: ThumbnailKind,
  fontStore: FontStore,
): Promise<string> {
  const format = THUMBNAIL_FORMATS[kind];
  const { size, scale } = format;
  fontStore.retryFailedFonts();
  const shapes = await fontStore.computeWithFonts(() =>
    createThumbnailShapes(tree, fontStore.getTextEngine(tree.map.font), format),
  );
  const region = createCenteredRect(ORIGIN, size);
  const picture = recordRegion(region, scale, canvas => {
    drawPaper(canvas, getPaper(tree.map, 1), region);
    drawShapes(canvas, shapes);
  });
  return encodePicture(
    picture,
    { width: size.width * scale, height: size.height * scale },
    'jpeg',
  );
}
