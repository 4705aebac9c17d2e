import { strFromU8, strToU8 } from 'fflate';

import type { Rect } from '@entities/scene/lib/geometry/types';
import { listPageDrawables } from '@entities/scene/lib/renderers/page/createPage';
import type {
  ImageOptions,
  Page,
} from '@entities/scene/lib/renderers/page/types';
import { prepareLabels } from '@entities/scene/lib/shapes/drawables/prepareLabels';
import {
  getPaper,
  RULING_LINE_WIDTH,
  type Paper,
} from '@entities/scene/lib/shapes/paper';
import {
  DRAWING_PASSES,
  type Drawable,
} from '@entities/scene/lib/shapes/types';

import { readImages } from '../readImages';
import { AsciiBuffer } from './AsciiBuffer';
import { concatenateBytes } from './concatenateBytes';
import { createShapeSerializer, formatNumber } from './createShapeSerializer';
import { escapeXml } from './escaping';
import { serializeGlyphOutlines } from './glyphOutlines';
import { runSteps } from './runSteps';
import type { ProgressOptions } from './types';

const DRAWABLES_PER_STEP = 64;

function serializePaper(
  { type, color, rulingColor, rulingOpacity, spacing, dotDiameter }: Paper,
  { x, y, width, height }: Rect,
): string {
  const serializeRect = (fill: string) =>
    `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
  if (type === 'plain') {
    return serializeRect(color);
  }
  const radius = dotDiameter / 2;
  const line = `<rect width="${spacing}" height="${RULING_LINE_WIDTH}"/>`;
  const ruling = {
    lined: line,
    grid: `${line}<rect width="${RULING_LINE_WIDTH}" height="${spacing}"/>`,
    dot: `<circle cx="${radius}" cy="${radius}" r="${radius}"/>`,
  }[type];
  return `<defs><pattern id="ruling" width="${spacing}" height="${spacing}" patternUnits="userSpaceOnUse"><g fill="${rulingColor}" fill-opacity="${rulingOpacity}">${ruling}</g></pattern></defs>${serializeRect(color)}${serializeRect('url(#ruling)')}`;
}

/** Invisible text, for search and for screen readers. */
function serializeLabels(drawables: Drawable[]): string {
  const labels = drawables.map(({ text, position }) =>
    text
      ? `<text x="${formatNumber(position.x)}" y="${formatNumber(position.y)}">${escapeXml(text)}</text>`
      : '',
  );
  return `<g fill-opacity="0" font-size="16" transform="translate(8 18)">${labels.join('')}</g>`;
}

/** Returns a self-contained SVG document as UTF-8, in which each glyph is an outline. */
export async function encodeSvg(
  page: Page,
  options: ImageOptions & ProgressOptions,
): Promise<Uint8Array> {
  const { scene, region, hasPaper } = page;
  const drawables = listPageDrawables(page, region);
  const { writeShape, glyphElementIds } = createShapeSerializer(
    await readImages(
      page.imageStore,
      drawables.flatMap(({ image }) => image?.id ?? []),
    ),
  );
  const layers = DRAWING_PASSES.map(pass => ({
    pass,
    buffer: new AsciiBuffer(),
  }));
  const appendDrawables = (batch: Drawable[]) => {
    prepareLabels(batch);
    for (const {
      position: { x, y },
      opacity,
      createShapes,
    } of batch) {
      const shapesByPass = createShapes();
      for (const { pass, buffer } of layers) {
        const children = shapesByPass[pass];
        if (children?.length) {
          writeShape(buffer, { x, y, opacity, children });
          buffer.writeText('\n');
        }
      }
    }
  };
  await runSteps(
    Math.ceil(drawables.length / DRAWABLES_PER_STEP),
    index =>
      appendDrawables(
        drawables.slice(
          index * DRAWABLES_PER_STEP,
          (index + 1) * DRAWABLES_PER_STEP,
        ),
      ),
    options,
  );
  const header = [
    `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="${region.width}" height="${region.height}" viewBox="${region.x} ${region.y} ${region.width} ${region.height}" stroke-linecap="round" stroke-linejoin="round">`,
    `<title>${escapeXml(scene.tree.map.title)}</title>`,
    serializeGlyphOutlines(glyphElementIds, options.fontStore),
    hasPaper ? serializePaper(getPaper(scene.tree.map, 1), region) : '',
  ].join('');
  return concatenateBytes([
    strToU8(header),
    ...layers.map(({ buffer }) => buffer.drainBytes()),
    strToU8(`${serializeLabels(drawables)}</svg>\n`),
  ]);
}

export async function serializeSvg(
  page: Page,
  options: ImageOptions & ProgressOptions,
): Promise<string> {
  return strFromU8(await encodeSvg(page, options));
}
