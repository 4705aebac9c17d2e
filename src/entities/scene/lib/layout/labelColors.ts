import type { PaperColor } from '@abstract/records/types';
import {
  INK_COLOR,
  ON_INK_COLOR,
  STRUCK_TEXT_COLOR,
} from '@shared/config/mapColors';
import { getMarkerPalette } from '@shared/lib/getMarkerPalette';

import type { SceneNode } from './types';

export function getLabelColor(
  { style, treeNode: { markerColor, record } }: SceneNode,
  paperColor: PaperColor,
): string {
  if (style.textColor === 'marker' && markerColor) {
    return getMarkerPalette(markerColor, paperColor).text;
  }
  if (style.textColor === 'onInk') {
    return ON_INK_COLOR;
  }
  return record.textStyles?.includes('strikethrough')
    ? STRUCK_TEXT_COLOR
    : INK_COLOR;
}
