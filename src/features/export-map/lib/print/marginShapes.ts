import { createPolygonPath } from '@entities/scene/lib/geometry/paths';
import type { Page } from '@entities/scene/lib/renderers/page/types';
import { MARK_SIZE } from '@entities/scene/lib/shapes/drawables/createMarkDrawable';
import { createTextShapes } from '@entities/scene/lib/shapes/textShapes';
import type { Shape } from '@entities/scene/lib/shapes/types';
import type { TextStyle } from '@entities/scene/lib/text/types';
import { INK_COLOR } from '@shared/config/mapColors';
import { i18n } from '@shared/lib/i18n/i18n';

import { TILE_OVERLAP } from './computeTiling';
import { FOOTER_HEIGHT, PAGE_MARGIN } from './pageGeometry';
import type { PrintPage, Tile } from './types';

const HEADING_STYLE = { fontSize: 15, lineHeight: 22, maxWidth: 530 };
const FOOTER_STYLE = { fontSize: 10, lineHeight: 14, maxWidth: 400 };
const FOOTER_OFFSET = 7;
const MARK_SCALE = 0.64;
const GUIDE = { gap: 1.5, length: 5, width: 0.5 };

/** Returns ticks in the margin at the edges of the tiles to the left and above. */
function createOverlapGuides({ frame, rowIndex, columnIndex }: Tile): Shape {
  const listSpans = (start: number, length: number) =>
    [start - GUIDE.gap - GUIDE.length, start + length + GUIDE.gap].map(
      position => [position, position + GUIDE.length],
    );
  const lines = [
    ...(columnIndex > 0 ? listSpans(frame.y, frame.height) : []).map(span =>
      span.map(y => ({ x: frame.x + TILE_OVERLAP, y })),
    ),
    ...(rowIndex > 0 ? listSpans(frame.x, frame.width) : []).map(span =>
      span.map(x => ({ x, y: frame.y + TILE_OVERLAP })),
    ),
  ];
  return {
    path: lines.flatMap(points => createPolygonPath(points, false)),
    stroke: INK_COLOR,
    strokeWidth: GUIDE.width,
  };
}

/** Returns the heading, page number, overlap guides and mark of `page`. */
export function createMarginShapes(
  { size, heading, tile }: PrintPage,
  { scene, mark }: Page,
  numbers: { pageNumber: number; pageCount: number },
  isTiled: boolean,
): Shape[] {
  const footerY = size.height - PAGE_MARGIN - FOOTER_HEIGHT + FOOTER_OFFSET;
  const shapes: Shape[] = [];
  const appendText = (text: string, style: TextStyle, y: number) =>
    shapes.push(
      ...createTextShapes(text, scene.textEngine, {
        rect: { ...size, x: PAGE_MARGIN, y },
        style,
        color: INK_COLOR,
        align: 'left',
      }),
    );

  if (heading) {
    appendText(heading, HEADING_STYLE, PAGE_MARGIN);
  }
  if (tile && isTiled) {
    shapes.push(createOverlapGuides(tile));
    const text = i18n.t('export:pdf.tileNumber', {
      ...numbers,
      rowNumber: tile.rowIndex + 1,
      columnNumber: tile.columnIndex + 1,
    });
    appendText(text, FOOTER_STYLE, footerY);
  } else if (numbers.pageCount > 1) {
    appendText(i18n.t('export:pdf.pageNumber', numbers), FOOTER_STYLE, footerY);
  }
  if (mark) {
    shapes.push({
      x: size.width - PAGE_MARGIN - MARK_SIZE.width * MARK_SCALE,
      y: footerY,
      scale: MARK_SCALE,
      opacity: mark.opacity,
      children: Object.values(mark.createShapes()).flat(),
    });
  }
  return shapes;
}
