import { GLYPH_UNITS_PER_EM } from '@shared/lib/fonts/serializeGlyph';
import { TYPEFACES, type FontId } from '@shared/lib/fonts/typefaces';

import { PATH_VERB, type PathCommands } from '../geometry/paths';
import { convertToDegrees } from '../geometry/points';
import type { GroupShape, PathShape, Shape, TextShape } from '../shapes/types';

/** The id of the `<path>` of each used glyph, by font and glyph id. */
export type GlyphElementIds = Map<FontId, Map<number, string>>;

const PATH_LETTERS: Record<number, string> = {
  [PATH_VERB.move]: 'M',
  [PATH_VERB.line]: 'L',
  [PATH_VERB.quad]: 'Q',
  [PATH_VERB.cubic]: 'C',
  [PATH_VERB.close]: 'Z',
};

export function formatNumber(value: number, precision = 100): string {
  return String(Math.round(value * precision) / precision);
}

const CACHED_TENTHS_LIMIT = 8_000;
const formattedTenths: (string | undefined)[] = Array.from({
  length: 2 * CACHED_TENTHS_LIMIT,
});

/** Rounds to 0.1. Coordinates are relative to their node, so most values recur. */
function formatCoordinate(value: number): string {
  const tenths = Math.round(value * 10);
  return Math.abs(tenths) < CACHED_TENTHS_LIMIT
    ? (formattedTenths[tenths + CACHED_TENTHS_LIMIT] ??= String(tenths / 10))
    : String(tenths / 10);
}

function serializeCommands(commands: PathCommands): string {
  const tokens = [];
  let previousVerb;
  for (const command of commands) {
    const verb = command[0] ?? PATH_VERB.close;
    if (verb !== previousVerb) {
      tokens.push(PATH_LETTERS[verb]);
      previousVerb = verb;
    }
    for (let index = 1; index < command.length; index++) {
      tokens.push(formatCoordinate(command[index] ?? 0));
    }
  }
  return tokens.join(' ');
}

function serializePath(
  { path, fill, stroke, strokeWidth, isMultiplied }: PathShape,
  opacity: number,
): string {
  return [
    `<path d="${typeof path === 'string' ? path : serializeCommands(path)}" fill="${fill ?? 'none'}"`,
    stroke ? ` stroke="${stroke}" stroke-width="${strokeWidth}"` : '',
    serializeOpacity(opacity, Boolean(stroke)),
    isMultiplied ? ' style="mix-blend-mode:multiply"' : '',
    '/>',
  ].join('');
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
      .map(({ fontId, fontSize, glyphIds, positions }) => {
        const scale = fontSize / GLYPH_UNITS_PER_EM;
        const { outlineWidth } = TYPEFACES[fontId];
        const outline = outlineWidth
          ? ` stroke="${color}" stroke-width="${outlineWidth * GLYPH_UNITS_PER_EM}"`
          : '';
        const glyphs = positions.map((position, index) => {
          const glyphY = Math.round(position.y / scale);
          return `<use xlink:href="#${getGlyphElementId(fontId, glyphIds[index] ?? 0)}" x="${Math.round(position.x / scale)}"${glyphY ? ` y="${glyphY}"` : ''}/>`;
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
      return serializePath(shape, opacity);
    }
    return 'runs' in shape
      ? serializeText(shape, opacity)
      : serializeGroup(shape, opacity);
  };

  return { serializeShape, glyphElementIds };
}
