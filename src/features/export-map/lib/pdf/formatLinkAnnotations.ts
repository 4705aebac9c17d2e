import {
  intersectRects,
  scaleRect,
  translateRect,
} from '@entities/scene/lib/geometry/rects';

import { encodeUrl } from '../encoders/escaping';
import { getTileTransform } from '../print/pageGeometry';
import type { PrintPage } from '../print/types';
import { formatNumbers } from './operators';

/** Returns the dictionary entries of each link on a page. Their y axis points up. */
export function formatLinkAnnotations({ size, tile }: PrintPage): string[] {
  if (!tile) {
    return [];
  }
  const { view, region, scale } = tile;
  return view.listLinks(region).map(({ url, rect }) => {
    const { x, y, width, height } = translateRect(
      scaleRect(intersectRects(rect, region), scale),
      getTileTransform(tile),
    );
    const top = size.height - y;
    const uri = encodeUrl(url).replace(/[()]/g, '\\$&');
    return `/Type /Annot /Subtype /Link /Border [0 0 0] /Rect [${formatNumbers([x, top - height, x + width, top])}] /A << /S /URI /URI (${uri}) >>`;
  });
}
