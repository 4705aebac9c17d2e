import { getMarkerPalette } from '@shared/lib/getMarkerPalette';

import { translateRect } from '../../geometry/rects';
import type { Wobble } from '../../geometry/wobble';
import { getPartScale } from '../../layout/contentParts';
import { getLabelColor } from '../../layout/labelColors';
import type { Scene, SceneNode } from '../../layout/types';
import { createTextShapes } from '../textShapes';
import type { Shape } from '../types';
import { PART_SHAPE_FACTORIES } from './partShapes';

export function createPartShapes(
  node: SceneNode,
  { tree: { map }, textEngine }: Scene,
  wobble: Wobble,
  omitsLink: boolean,
): Shape[] {
  const { style, treeNode } = node;
  return node.metrics.box.parts.flatMap((part): Shape[] => {
    if (!('text' in part) || (omitsLink && part.kind === 'link')) {
      return [];
    }
    const rect = translateRect(part.rect, node);
    if (part.kind === 'ordinal') {
      const color = getLabelColor(node, map.paperColor);
      return createTextShapes(part.text, textEngine, {
        rect,
        style,
        color,
        align: 'right',
      });
    }
    const scale = getPartScale(style);
    const children = PART_SHAPE_FACTORIES[part.kind]({
      size: { width: rect.width / scale, height: rect.height / scale },
      text: part.text,
      record: treeNode.record,
      palette: getMarkerPalette(treeNode.markerColor, map.paperColor),
      textEngine,
      wobble,
    });
    return [{ x: rect.x, y: rect.y, scale, children }];
  });
}
