import type { NodeImage } from '@abstract/records/images';
import { convertToDegrees } from '@entities/scene/lib/geometry/points';
import type {
  GroupShape,
  PathShape,
  Shape,
  TextShape,
} from '@entities/scene/lib/shapes/types';
import type { GlyphRun } from '@entities/scene/lib/text/types';
import { GLYPH_UNITS_PER_EM } from '@shared/lib/fonts/serializeGlyph';
import type { FontId } from '@shared/lib/fonts/typefaces';

import type { AsciiBuffer } from './AsciiBuffer';
import { writePathData } from './writePathData';

/** The id of the `<path>` of each used glyph, by font and glyph id. */
export type GlyphElementIds = Map<FontId, Map<number, string>>;

export function formatNumber(value: number, precision = 100): string {
  return String(Math.round(value * precision) / precision);
}

function serializeOpacity(opacity: number, hasStroke: boolean): string {
  if (opacity === 1) {
    return '';
  }
  const value = formatNumber(opacity, 1000);
  return ` fill-opacity="${value}"${hasStroke ? ` stroke-opacity="${value}"` : ''}`;
}

function writePathShape(
  buffer: AsciiBuffer,
  { path, fill = 'none', stroke, strokeWidth, isMultiplied }: PathShape,
  opacity: number,
): void {
  buffer.writeText('<path d="');
  if (typeof path === 'string') {
    buffer.writeText(path);
  } else {
    writePathData(buffer, path);
  }
  const line = stroke
    ? ` stroke="${stroke}" stroke-width="${strokeWidth}"`
    : '';
  const blending = isMultiplied ? ' style="mix-blend-mode:multiply"' : '';
  buffer.writeText(
    `" fill="${fill}"${line}${serializeOpacity(opacity, Boolean(stroke))}${blending}/>`,
  );
}

/** Leaves the group's `transform` attribute open. */
function writeGroupStart(buffer: AsciiBuffer, x: number, y: number): void {
  buffer.writeText('<g transform="translate(');
  buffer.writeHundredths(Math.round(x * 100) | 0);
  buffer.writeText(' ');
  buffer.writeHundredths(Math.round(y * 100) | 0);
  buffer.writeText(')');
}

/** Writes shapes as SVG elements, and collects the glyphs to which they refer. */
export function createShapeSerializer(imageUris: Map<string, string>) {
  const glyphElementIds: GlyphElementIds = new Map();
  let glyphCount = 0;

  const writeGlyphs = (
    buffer: AsciiBuffer,
    { fontId, glyphIds, coordinates }: GlyphRun,
    scale: number,
  ) => {
    const elementIds = glyphElementIds.get(fontId) ?? new Map<number, string>();
    glyphElementIds.set(fontId, elementIds);
    for (let index = 0; index < glyphIds.length; index++) {
      const glyphId = glyphIds[index] as number;
      let elementId = elementIds.get(glyphId);
      if (!elementId) {
        elementIds.set(glyphId, (elementId = `g${glyphCount++}`));
      }
      const x = Math.round((coordinates[2 * index] as number) / scale) | 0;
      const y = Math.round((coordinates[2 * index + 1] as number) / scale) | 0;
      buffer.writeText('<use xlink:href="#');
      buffer.writeText(elementId);
      buffer.writeText('" x="');
      buffer.writeHundredths(100 * x);
      buffer.writeText(y ? `" y="${y}"/>` : '"/>');
    }
  };

  const writeTextShape = (
    buffer: AsciiBuffer,
    { x, y, runs, color, pathGlyphs }: TextShape,
    opacity: number,
  ) => {
    for (const run of runs) {
      const scale = run.fontSize / GLYPH_UNITS_PER_EM;
      const outline = run.outlineWidth
        ? ` stroke="${color}" stroke-width="${formatNumber(run.outlineWidth * GLYPH_UNITS_PER_EM)}"`
        : '';
      writeGroupStart(buffer, x, y);
      buffer.writeText(
        ` scale(${formatNumber(scale, 1e6)})" fill="${color}"${outline}${serializeOpacity(opacity, Boolean(outline))}>`,
      );
      writeGlyphs(buffer, run, scale);
      buffer.writeText('</g>');
    }
    if (pathGlyphs?.length) {
      writeGroup(buffer, { x, y, children: pathGlyphs }, opacity);
    }
  };

  const serializeImage = ({ id, width, height }: NodeImage) =>
    imageUris.has(id)
      ? `<image x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" preserveAspectRatio="xMidYMid slice" xlink:href="${imageUris.get(id)}"/>`
      : undefined;

  const writeGroup = (
    buffer: AsciiBuffer,
    { x, y, rotation, scale, image, children }: GroupShape,
    opacity: number,
  ): void => {
    writeGroupStart(buffer, x, y);
    if (rotation) {
      buffer.writeText(` rotate(${formatNumber(convertToDegrees(rotation))})`);
    }
    buffer.writeText(scale ? ` scale(${scale})">` : '">');
    const imageElement = image && serializeImage(image);
    if (imageElement) {
      buffer.writeText(imageElement);
    } else {
      children.forEach(child => writeShape(buffer, child, opacity));
    }
    buffer.writeText('</g>');
  };

  const writeShape = (buffer: AsciiBuffer, shape: Shape, parentOpacity = 1) => {
    const opacity = parentOpacity * (shape.opacity ?? 1);
    if ('path' in shape) {
      writePathShape(buffer, shape, opacity);
    } else if ('runs' in shape) {
      writeTextShape(buffer, shape, opacity);
    } else {
      writeGroup(buffer, shape, opacity);
    }
  };

  return { writeShape, glyphElementIds };
}
