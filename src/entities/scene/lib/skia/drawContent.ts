import type { SkCanvas } from '@shopify/react-native-skia';

import type { Rect } from '../../model/types';
import type { Cache } from '../createCache';
import { prepareLabels } from '../drawables/prepareLabels';
import {
  DRAWING_PASSES,
  type Drawable,
  type DrawingPass,
  type LayerContent,
} from '../shapes/types';
import { drawPaper } from './drawPaper';

export type PassParts<Part> = Partial<Record<DrawingPass, Part>>;

/** The form in which a painter keeps each pass of a drawable. */
type PartFormat<Part> = {
  cache: Cache<PassParts<Part>>;
  createParts: (drawable: Drawable) => PassParts<Part>;
  drawPart: (canvas: SkCanvas, part: Part, opacity?: number) => void;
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
    drawables.forEach(({ position, opacity }, index) => {
      const part = partsByDrawable[index]?.[pass];
      if (part) {
        canvas.save();
        canvas.translate(position.x, position.y);
        drawPart(canvas, part, opacity);
        canvas.restore();
      }
    });
  }
}
