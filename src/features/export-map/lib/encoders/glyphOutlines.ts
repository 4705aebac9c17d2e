import type { FontStore } from '@entities/scene/lib/text/types';
import type { GlyphLayer } from '@shared/lib/fonts/types';

import { formatNumber, type GlyphElementIds } from './createShapeSerializer';
import { getGlyphLayers } from './getGlyphLayers';

function serializeLayer({ pathData, color, opacity = 1 }: GlyphLayer): string {
  return `<path d="${pathData}"${color ? ` fill="${color}"` : ''}${opacity < 1 ? ` opacity="${formatNumber(opacity)}"` : ''}/>`;
}

export function serializeGlyphOutlines(
  glyphElementIds: GlyphElementIds,
  fontStore: FontStore,
): string {
  const definitions = [...glyphElementIds].flatMap(([fontId, elementIds]) =>
    [...elementIds].map(([glyphId, id]) => {
      const layers = getGlyphLayers(fontStore.getFontFile(fontId), glyphId);
      return `<g id="${id}">${layers.map(serializeLayer).join('')}</g>`;
    }),
  );
  return `<defs>${definitions.join('')}</defs>`;
}
