// CanvasKit cannot use the system's fonts, and browsers do not expose their
// outlines. So text is drawn on a 2D canvas and traced.
import { contours } from 'd3-contour';
import simplify from 'simplify-js';

import { GLYPH_UNITS_PER_EM } from '@shared/lib/fonts/serializeGlyph';
import type { GlyphLayer, SystemFont } from '@shared/lib/fonts/types';

const PIXELS_PER_EM = 100;
/** Looks as large as the map typefaces. */
const CSS_FONT = `${0.86 * PIXELS_PER_EM}px sans-serif`;
const PADDING_PIXELS = 2;
const TOLERANCE_PIXELS = 0.2;
/** Browsers that resist fingerprinting add noise to black pixels. */
const MAX_TEXT_BRIGHTNESS = 30;
/** Pixels of an emoji that are this much darker than its mean are its details. */
const DETAIL_BRIGHTNESS_RATIO = 0.65;

const context = document
  .createElement('canvas')
  .getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
context.font = CSS_FONT;

function rasterizeText(text: string) {
  const metrics = context.measureText(text);
  const originX = Math.ceil(metrics.actualBoundingBoxLeft) + PADDING_PIXELS;
  const originY = Math.ceil(metrics.actualBoundingBoxAscent) + PADDING_PIXELS;
  const width =
    originX + Math.ceil(metrics.actualBoundingBoxRight) + PADDING_PIXELS;
  const height =
    originY + Math.ceil(metrics.actualBoundingBoxDescent) + PADDING_PIXELS;
  // Resizing clears the canvas and resets its font.
  Object.assign(context.canvas, { width, height });
  context.font = CSS_FONT;
  context.fillText(text, originX, originY);
  const { data } = context.getImageData(0, 0, width, height);
  return { data, width, height, originX, originY };
}

type Raster = ReturnType<typeof rasterizeText>;

/** Outlines the opaque pixels whose channel sum is at most `maxBrightness`. */
function traceOutline(
  { data, width, height, originX, originY }: Raster,
  maxBrightness: number,
): string {
  const getByte = (offset: number) => data[offset] as number;
  const alphas = Array.from({ length: width * height }, (_, index) => {
    const offset = 4 * index;
    const brightness =
      getByte(offset) + getByte(offset + 1) + getByte(offset + 2);
    return brightness <= maxBrightness ? getByte(offset + 3) : 0;
  });
  const convertToUnits = (pixels: number) =>
    Math.round((pixels * GLYPH_UNITS_PER_EM) / PIXELS_PER_EM);
  return contours()
    .size([width, height])
    .contour(alphas, 127.5)
    .coordinates.flat()
    .map(ring => {
      const points = simplify(
        ring.map(([x = 0, y = 0]) => ({ x: x - originX, y: y - originY })),
        TOLERANCE_PIXELS,
      );
      return `M${points.map(({ x, y }) => `${convertToUnits(x)} ${convertToUnits(y)}`).join('L')}z`;
    })
    .join('');
}

/** Returns red, green and blue, weighted by alpha. */
function computeMeanColor({ data }: Raster): number[] {
  return [0, 1, 2].map(channel => {
    let weightedSum = 0;
    let alphaSum = 0;
    for (let offset = 0; offset < data.length; offset += 4) {
      const alpha = data[offset + 3] as number;
      weightedSum += (data[offset + channel] as number) * alpha;
      alphaSum += alpha;
    }
    return Math.round(weightedSum / (alphaSum || 1));
  });
}

/** Text is drawn in black, so any other colour is that of an emoji. */
function traceText(text: string): GlyphLayer[] {
  const raster = rasterizeText(text);
  const channels = computeMeanColor(raster);
  const brightness = channels.reduce((sum, value) => sum + value);
  const pathData = traceOutline(raster, Infinity);
  const layers =
    brightness > MAX_TEXT_BRIGHTNESS
      ? [
          {
            pathData,
            color: `#${channels.map(value => value.toString(16).padStart(2, '0')).join('')}`,
          },
          {
            pathData: traceOutline(
              raster,
              brightness * DETAIL_BRIGHTNESS_RATIO,
            ),
            color: '#000000',
            opacity: 0.6,
          },
        ]
      : [{ pathData }];
  return layers.filter(layer => layer.pathData);
}

export const systemFont: SystemFont = {
  createGlyph(text) {
    let layers: GlyphLayer[] | undefined;
    return {
      text,
      advance: context.measureText(text).width / PIXELS_PER_EM,
      getLayers: () => (layers ??= traceText(text)),
    };
  },
};
