import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import type { Rect } from '../../geometry/types';
import type { Paper } from '../../shapes/paper';
import { DRAWING_PASSES, type Drawable } from '../../shapes/types';
import { drawPaper } from './drawPaper';
import type { PassParts } from './types';

type Placement = Pick<Drawable, 'position' | 'clip'>;

/** `partsByDrawable` has the passes of each drawable in the form that `drawPart` takes. */
export function drawContent<Part, Item extends Placement>(
  canvas: SkCanvas,
  region: Rect,
  { paper, drawables }: { paper: Paper | null; drawables: Item[] },
  partsByDrawable: (PassParts<Part> | undefined)[],
  drawPart: (canvas: SkCanvas, part: Part, drawable: Item) => void,
): void {
  if (paper) {
    drawPaper(canvas, paper, region);
  }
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
