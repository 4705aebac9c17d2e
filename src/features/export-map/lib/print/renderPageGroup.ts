import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import { ORIGIN } from '@entities/scene/lib/geometry/points';
import { unionRects } from '@entities/scene/lib/geometry/rects';
import type { Size } from '@entities/scene/lib/geometry/types';
import { createPageRecorder } from '@entities/scene/lib/renderers/page/createPageRecorder';
import { MIN_DETAIL_SCALE } from '@entities/scene/lib/renderers/page/renderSmallImage';
import type { Page } from '@entities/scene/lib/renderers/page/types';
import { createSurface } from '@entities/scene/lib/renderers/skia/createSurface';
import {
  drawShapes,
  getPaint,
} from '@entities/scene/lib/renderers/skia/drawShapes';
import { createOverviewDrawable } from '@entities/scene/lib/shapes/drawables/createOverviewDrawable';
import { PAPER_COLOR_VALUES } from '@shared/config/mapColors';

import { runSteps } from '../encoders/runSteps';
import type { ProgressOptions } from '../encoders/types';
import type { PrintPage } from './types';

/** In points. */
const PAGE_GAP = 24;

/** Returns `pages` side by side, as their tiles fit together, as a PNG data URI. */
export async function renderPageGroup(
  source: Page,
  pages: PrintPage[],
  { maxSize, signal }: ProgressOptions & { maxSize: Size },
): Promise<string> {
  const rects = pages.map(({ size, tile }) => ({
    ...size,
    x: (tile?.columnIndex ?? 0) * (size.width + PAGE_GAP),
    y: (tile?.rowIndex ?? 0) * (size.height + PAGE_GAP),
  }));
  const bounds = rects.reduce(unionRects);
  const scale = Math.min(
    maxSize.width / bounds.width,
    maxSize.height / bounds.height,
  );
  const mapScale = scale * (pages[0]?.tile?.scale ?? 1);
  const overview = mapScale < MIN_DETAIL_SCALE && [
    createOverviewDrawable(source.scene, 1 / mapScale),
  ];
  const recorder = createPageRecorder(source, mapScale);
  const surface = createSurface({
    width: Math.ceil(bounds.width * scale),
    height: Math.ceil(bounds.height * scale),
  });

  const drawPage = async (canvas: SkCanvas, page: PrintPage) => {
    const { size, tile } = page;
    canvas.drawRect({ ...ORIGIN, ...size }, getPaint(PAPER_COLOR_VALUES.white));
    if (tile) {
      const picture = await recorder.recordPageRegion(
        tile.region,
        overview || tile.drawables,
      );
      canvas.save();
      canvas.clipRect(tile.frame, ClipOp.Intersect, true);
      canvas.translate(tile.frame.x, tile.frame.y);
      canvas.scale(1 / scale, 1 / scale);
      canvas.drawPicture(picture);
      canvas.restore();
      picture.dispose();
    }
    drawShapes(canvas, page.createShapes?.() ?? []);
  };
  const drawStep = async (index: number) => {
    const { x, y } = rects[index] ?? bounds;
    const canvas = surface.getCanvas();
    canvas.save();
    canvas.scale(scale, scale);
    canvas.translate(x - bounds.x, y - bounds.y);
    await drawPage(canvas, pages[index] as PrintPage);
    canvas.restore();
  };

  try {
    await runSteps(pages.length, drawStep, { signal });
    const image = surface.makeImageSnapshot();
    const base64 = image.encodeToBase64();
    image.dispose();
    return `data:image/png;base64,${base64}`;
  } finally {
    recorder.dispose();
    surface.dispose();
  }
}
