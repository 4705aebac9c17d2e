import type { NodeImage } from '@abstract/records/images';
import { ORIGIN } from '@entities/scene/lib/geometry/points';
import { createCenteredRect } from '@entities/scene/lib/geometry/rects';
import { tracePath } from '@entities/scene/lib/geometry/tracePath';
import type { Size } from '@entities/scene/lib/geometry/types';
import type {
  GroupShape,
  PathShape,
  Shape,
  TextShape,
} from '@entities/scene/lib/shapes/types';
import { GLYPH_UNITS_PER_EM } from '@shared/lib/fonts/serializeGlyph';

import { formatNumber } from '../encoders/createShapeSerializer';
import type { ContentBuffer } from './ContentBuffer';
import type { Resources } from './createResources';
import {
  formatClip,
  formatColor,
  formatNumbers,
  formatPathData,
  formatTransform,
} from './operators';

/** The resource name and pixel size of each embedded image, by image id. */
export type EmbeddedImages = Map<string, Size & { name: string }>;

/** Returns a function that writes the operators of a shape to `buffer`. */
export function createShapeWriter(
  buffer: ContentBuffer,
  { formatState, getGlyphName }: Resources,
  images: EmbeddedImages,
) {
  const pathDataCache = new Map<string, string>();

  const writeGeometry = (path: PathShape['path']) => {
    if (typeof path === 'string') {
      const operators = pathDataCache.get(path) ?? formatPathData(path);
      pathDataCache.set(path, operators);
      buffer.writeText(operators);
    } else {
      tracePath(path, buffer);
    }
  };

  const writePath = (shape: PathShape, opacity: number) => {
    const { path, fill, stroke, strokeWidth = 1, dashPattern = [] } = shape;
    if (path.length === 0) {
      return;
    }
    buffer.writeText(formatState(opacity, shape.isMultiplied));
    if (fill) {
      buffer.writeText(`${formatColor(fill)} rg\n`);
      writeGeometry(path);
      buffer.writeText('f\n');
    }
    if (stroke) {
      buffer.writeText(
        `q ${formatColor(stroke)} RG ${formatNumber(strokeWidth)} w [${formatNumbers(dashPattern)}] 0 d\n`,
      );
      writeGeometry(path);
      buffer.writeText('S Q\n');
    }
  };

  const writeText = (shape: TextShape, opacity: number) => {
    const { x, y, runs, pathGlyphs } = shape;
    const color = formatColor(shape.color);
    for (const run of runs) {
      const { fontSize, outlineWidth, glyphIds, coordinates } = run;
      const scale = fontSize / GLYPH_UNITS_PER_EM;
      const getUnits = (index: number) =>
        index < 0 ? 0 : Math.round((coordinates[index] ?? 0) / scale);
      const getOffset = (index: number) =>
        getUnits(index) - getUnits(index - 2);
      buffer.writeText(
        `q ${formatTransform({ x, y, scale })}${formatState(opacity)}${color} rg ${color} RG ${formatNumber(outlineWidth * GLYPH_UNITS_PER_EM)} w\n`,
      );
      glyphIds.forEach((glyphId, index) =>
        buffer.writeText(
          `1 0 0 1 ${getOffset(2 * index)} ${getOffset(2 * index + 1)} cm ${getGlyphName(run, glyphId)} Do\n`,
        ),
      );
      buffer.writeText('Q\n');
    }
    if (pathGlyphs?.length) {
      writeGroup({ x, y, children: pathGlyphs }, opacity);
    }
  };

  /** Returns false when the image is missing. */
  const writeImage = (image: NodeImage, opacity: number) => {
    const source = images.get(image.id);
    if (!source) {
      return false;
    }
    const ratio = source.width / source.height;
    const width = Math.max(image.width, image.height * ratio);
    const height = width / ratio;
    buffer.writeText(
      formatClip(createCenteredRect(ORIGIN, image)) +
        formatState(opacity) +
        `${formatNumbers([width, 0, 0, -height, -width / 2, height / 2])} cm ${source.name} Do\n`,
    );
    return true;
  };

  const writeGroup = (group: GroupShape, opacity: number) => {
    buffer.writeText(`q ${formatTransform(group)}`);
    if (!group.image || !writeImage(group.image, opacity)) {
      group.children.forEach(child => writeShape(child, opacity));
    }
    buffer.writeText('Q\n');
  };

  const writeShape = (shape: Shape, parentOpacity = 1): void => {
    const opacity = parentOpacity * (shape.opacity ?? 1);
    if ('path' in shape) {
      writePath(shape, opacity);
    } else if ('runs' in shape) {
      writeText(shape, opacity);
    } else {
      writeGroup(shape, opacity);
    }
  };

  return writeShape;
}
