import { GLYPH_UNITS_PER_EM } from '@shared/lib/fonts/serializeGlyph';
import { TYPEFACES, type FontId } from '@shared/lib/fonts/typefaces';

import { convertToDegrees } from '../geometry/points';
import type { GroupShape, PathShape, Shape, TextShape } from '../shapes/types';
import { serializePath } from './serializePath';

/** The id of the `<path>` of each used glyph, by font and glyph id. */
export type GlyphElementIds = Map<FontId, Map<number, string>>;

export function formatNumber(value: number, precision = 100): string {
  return String(Math.round(value * precision) / precision);
}

function serializePathShape(
  { path, fill = 'none', stroke, strokeWidth, isMultiplied }: PathShape,
  opacity: number,
): string {
  const pathData = typeof path === 'string' ? path : serializePath(path);
  const line = stroke
    ? ` stroke="${stroke}" stroke-width="${strokeWidth}"`
    : '';
  const blending = isMultiplied ? ' style="mix-blend-mode:multiply"' : '';
  return `<path d="${pathData}" fill="${fill}"${line}${serializeOpacity(opacity, Boolean(stroke))}${blending}/>`;
}

function serializeOpacity(opacity: number, hasStroke: boolean): string {
  if (opacity === 1) {
    return '';
  }
  const value = formatNumber(opacity, 1000);
  return ` fill-opacity="${value}"${hasStroke ? ` stroke-opacity="${value}"` : ''}`;
}

/** Converts shapes to SVG elements, and collects the glyphs to which they refer. */
export function createShapeSerializer() {
  const glyphElementIds: GlyphElementIds = new Map();
  let glyphCount = 0;

  const getGlyphElementId = (fontId: FontId, glyphId: number) => {
    const elementIds = glyphElementIds.get(fontId) ?? new Map<number, string>();
    if (!elementIds.has(glyphId)) {
      glyphElementIds.set(fontId, elementIds.set(glyphId, `g${glyphCount++}`));
    }
    return elementIds.get(glyphId);
  };

  const serializeText = ({ x, y, runs, color }: TextShape, opacity: number) =>
    runs
      .map(({ fontId, fontSize, glyphIds, coordinates }) => {
        const scale = fontSize / GLYPH_UNITS_PER_EM;
        const { outlineWidth } = TYPEFACES[fontId];
        const outline = outlineWidth
          ? ` stroke="${color}" stroke-width="${outlineWidth * GLYPH_UNITS_PER_EM}"`
          : '';
        const glyphs = glyphIds.map((glyphId, index) => {
          const glyphX = Math.round((coordinates[2 * index] ?? 0) / scale);
          const glyphY = Math.round((coordinates[2 * index + 1] ?? 0) / scale);
          return `<use xlink:href="#${getGlyphElementId(fontId, glyphId)}" x="${glyphX}"${glyphY ? ` y="${glyphY}"` : ''}/>`;
        });
        return `<g transform="translate(${formatNumber(x)} ${formatNumber(y)}) scale(${formatNumber(scale, 1e6)})" fill="${color}"${outline}${serializeOpacity(opacity, Boolean(outline))}>${glyphs.join('')}</g>`;
      })
      .join('');

  const serializeGroup = (
    { x, y, rotation, scale, children }: GroupShape,
    opacity: number,
  ): string => {
    const transform = [
      `translate(${formatNumber(x)} ${formatNumber(y)})`,
      rotation ? ` rotate(${formatNumber(convertToDegrees(rotation))})` : '',
      scale ? ` scale(${scale})` : '',
    ].join('');
    return `<g transform="${transform}">${children.map(child => serializeShape(child, opacity)).join('')}</g>`;
  };

  const serializeShape = (shape: Shape, parentOpacity = 1): string => {
    const opacity = parentOpacity * (shape.opacity ?? 1);
    if ('path' in shape) {
      return serializePathShape(shape, opacity);
    }
    return 'runs' in shape
      ? serializeText(shape, opacity)
      : serializeGroup(shape, opacity);
  };

  return { serializeShape, glyphElementIds };
}
