import type { NodeImage } from '@abstract/records/images';
import { convertToDegrees } from '@entities/scene/lib/geometry/points';
import type {
  GroupShape,
  PathShape,
  Shape,
  TextShape,
} from '@entities/scene/lib/shapes/types';
import { GLYPH_UNITS_PER_EM } from '@shared/lib/fonts/serializeGlyph';
import type { FontId } from '@shared/lib/fonts/typefaces';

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
export function createShapeSerializer(imageUris: Map<string, string>) {
  const glyphElementIds: GlyphElementIds = new Map();
  let glyphCount = 0;

  const getGlyphElementId = (fontId: FontId, glyphId: number) => {
    const elementIds = glyphElementIds.get(fontId) ?? new Map<number, string>();
    if (!elementIds.has(glyphId)) {
      glyphElementIds.set(fontId, elementIds.set(glyphId, `g${glyphCount++}`));
    }
    return elementIds.get(glyphId);
  };

  const serializeRuns = ({ x, y, runs, color }: TextShape, opacity: number) =>
    runs
      .map(({ fontId, fontSize, outlineWidth, glyphIds, coordinates }) => {
        const scale = fontSize / GLYPH_UNITS_PER_EM;
        const outline = outlineWidth
          ? ` stroke="${color}" stroke-width="${formatNumber(outlineWidth * GLYPH_UNITS_PER_EM)}"`
          : '';
        const glyphs = glyphIds.map((glyphId, index) => {
          const glyphX = Math.round((coordinates[2 * index] ?? 0) / scale);
          const glyphY = Math.round((coordinates[2 * index + 1] ?? 0) / scale);
          return `<use xlink:href="#${getGlyphElementId(fontId, glyphId)}" x="${glyphX}"${glyphY ? ` y="${glyphY}"` : ''}/>`;
        });
        return `<g transform="translate(${formatNumber(x)} ${formatNumber(y)}) scale(${formatNumber(scale, 1e6)})" fill="${color}"${outline}${serializeOpacity(opacity, Boolean(outline))}>${glyphs.join('')}</g>`;
      })
      .join('');

  const serializeImage = ({ id, width, height }: NodeImage) =>
    imageUris.has(id)
      ? `<image x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" preserveAspectRatio="xMidYMid slice" xlink:href="${imageUris.get(id)}"/>`
      : undefined;

  const serializeGroup = (
    { x, y, rotation, scale, image, children }: GroupShape,
    opacity: number,
  ): string => {
    const transform = [
      `translate(${formatNumber(x)} ${formatNumber(y)})`,
      rotation ? ` rotate(${formatNumber(convertToDegrees(rotation))})` : '',
      scale ? ` scale(${scale})` : '',
    ].join('');
    const content =
      (image && serializeImage(image)) ??
      children.map(child => serializeShape(child, opacity)).join('');
    return `<g transform="${transform}">${content}</g>`;
  };

  const serializeText = (shape: TextShape, opacity: number) => {
    const { x, y, pathGlyphs } = shape;
    return (
      serializeRuns(shape, opacity) +
      (pathGlyphs?.length
        ? serializeGroup({ x, y, children: pathGlyphs }, opacity)
        : '')
    );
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
