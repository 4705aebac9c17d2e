import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import type { Cache } from '@shared/lib/createCache';

import type { Rect } from '../../geometry/types';
import { prepareLabels } from '../../shapes/drawables/prepareLabels';
import {
  DRAWING_PASSES,
  type Drawable,
  type DrawingPass,
  type LayerContent,
} from '../../shapes/types';
import { drawPaper } from './drawPaper';
import type { TexturedDrawable } from './types';

export type PassParts<Part> = Partial<Record<DrawingPass, Part>>;

/** The form in which a painter keeps each pass of a drawable. */
type PartFormat<Part> = {
  cache: Cache<PassParts<Part>>;
  createParts: (drawable: Drawable) => PassParts<Part>;
  drawPart: (canvas: SkCanvas, part: Part, drawable: TexturedDrawable) => void;
};

export function drawContent<Part>(
  canvas: SkCanvas,
  region: Rect,
  { paper, drawables }: LayerContent,
  { cache, createParts, drawPart }: PartFormat<Part>,
): void {
  if (paper) {
    drawPaper(canvas, paper, region);
  }
  prepareLabels(drawables.filter(({ key }) => !cache.get(key)));
  const partsByDrawable = drawables.map(drawable =>
    cache.getOrCreate(drawable.key, () => createParts(drawable)),
  );
  for (const pass of DRAWING_PASSES) {
    drawables.forEach((drawable, index) => {
      const part = partsByDrawable[index]?.[pass];
      if (part) {
        canvas.save();
        if (drawable.clip) {
          canvas.clipRect(drawable.clip, ClipOp.Intersect, false);
        }
        canvas.translate(drawable.position.x, drawable.position.y);
        drawPart(canvas, part, drawable);
        canvas.restore();
      }
    });
  }
}
