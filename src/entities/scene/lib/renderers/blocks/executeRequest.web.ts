import { scaleRect } from '../../geometry/rects';
import { createRasterizer } from '../skia/createRasterizer.web';
import { drawContent } from '../skia/drawContent';
import { recordRegion } from '../skia/recordPicture';
import {
  disposeSegments,
  drawSegments,
  recordSegments,
  type Segments,
} from '../skia/segments';
import { createTexture } from '../skia/textures/createTexture';
import { MAX_BLOCK_PIXEL_COUNT } from './limits';
import type { Block, PlacedDefinition, RasterRequest } from './types';

const segmentsById = new Map<number, Segments>();
const rasterizer = createRasterizer(MAX_BLOCK_PIXEL_COUNT);

function rasterizeBlock({
  scale,
  pixelRect,
  tileRects,
  paper,
  drawables: placedDefinitions,
}: Block<PlacedDefinition>): Promise<ImageBitmap>[] {
  const region = scaleRect(pixelRect, 1 / scale);
  const drawables = placedDefinitions.map(({ texturePixels, ...item }) => ({
    ...item,
    texture:
      (texturePixels && createTexture(texturePixels.pixels, texturePixels)) ??
      undefined,
  }));
  const picture = recordRegion(region, scale, canvas =>
    drawContent(
      canvas,
      region,
      { paper, drawables },
      drawables.map(({ definitionId }) => segmentsById.get(definitionId)),
      drawSegments,
    ),
  );
  const pixels = rasterizer.rasterizePicture(picture, pixelRect, !paper);
  const bitmaps = tileRects.map(({ x, y, width, height }) =>
    createImageBitmap(pixels, x - pixelRect.x, y - pixelRect.y, width, height, {
      // Opaque pixels need no conversion, which takes twice as long as the copy.
      premultiplyAlpha: paper ? 'none' : 'premultiply',
    }),
  );
  picture.dispose();
  drawables.forEach(({ texture }) => texture?.dispose());
  return bitmaps;
}

/** Resolves to the tiles of all blocks, in order. */
export function executeRequest(request: RasterRequest): Promise<ImageBitmap[]> {
  request.definitions.forEach((definition, id) =>
    segmentsById.set(id, recordSegments(definition)),
  );
  const bitmaps = request.blocks.flatMap(rasterizeBlock);
  for (const id of request.evictedDefinitionIds) {
    disposeSegments(segmentsById.get(id) ?? {});
    segmentsById.delete(id);
  }
  return Promise.all(bitmaps);
}
