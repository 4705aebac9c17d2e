import {
  addVector,
  ORIGIN,
  subtractPoints,
} from '@entities/scene/lib/geometry/points';
import type { Rect } from '@entities/scene/lib/geometry/types';
import { prepareLabels } from '@entities/scene/lib/shapes/drawables/prepareLabels';
import type { Paper } from '@entities/scene/lib/shapes/paper';
import {
  DRAWING_PASSES,
  type Drawable,
  type Shape,
} from '@entities/scene/lib/shapes/types';

import { formatNumber } from '../encoders/createShapeSerializer';
import { listTextLines, type TextLine } from '../print/listTextLines';
import { getTileTransform } from '../print/pageGeometry';
import type { PrintPage, Tile } from '../print/types';
import { ContentBuffer } from './ContentBuffer';
import { createPaperShapes } from './createPaperShapes';
import type { PdfFile, Reference } from './createPdfFile';
import type { Resources } from './createResources';
import { createShapeWriter, type EmbeddedImages } from './createShapeWriter';
import { formatClip, formatTransform } from './operators';

type Options = {
  file: PdfFile;
  resources: Resources;
  images: EmbeddedImages;
  formatLine: (line: TextLine) => string;
};

/** Bounds the time of one compression. A page's content can span any number of streams. */
const MAX_STREAM_BYTE_COUNT = 200_000;
/** Below one half, so that a line on the edge of two tiles is on at least one. */
const MIN_VISIBLE_RATIO = 0.4;

/** Narrows `line` to its visible part, since readers do not search text outside the page. */
function clipTextLine(line: TextLine, frame: Rect): TextLine[] {
  const x = Math.max(line.x, frame.x);
  const width = Math.min(line.x + line.width, frame.x + frame.width) - x;
  return width > line.width * MIN_VISIBLE_RATIO &&
    line.y > frame.y &&
    line.y < frame.y + frame.height
    ? [{ ...line, x, width }]
    : [];
}

/** The chips of a label are drawn before it. Baselines less than half a line apart are one row. */
function compareReadingOrder(first: TextLine, second: TextLine): number {
  const distance = first.y - second.y;
  return Math.abs(distance) > Math.max(first.fontSize, second.fontSize) / 2
    ? distance
    : first.x - second.x;
}

/** Writes the content streams of one page after another. */
export function createContentWriter({
  file,
  resources,
  images,
  formatLine,
}: Options) {
  const createLayer = () => {
    const buffer = new ContentBuffer();
    const writeShape = createShapeWriter(buffer, resources, images);
    return { buffer, writeShape, streams: [] as Reference[] };
  };
  const background = createLayer();
  const passLayers = DRAWING_PASSES.map(pass => ({ pass, ...createLayer() }));
  const overlay = createLayer();
  const layers = [background, ...passLayers, overlay];

  const flushLayers = (minByteCount: number) => {
    for (const { buffer, streams } of layers) {
      if (buffer.length >= minByteCount) {
        streams.push(file.addStream(buffer.drainBytes()));
      }
    }
  };
  const writeTextLines = (lines: TextLine[]) =>
    lines.forEach(line => overlay.buffer.writeText(formatLine(line)));

  const form = createLayer();
  const formNames = new Map<string, string>();
  /** A long branch crosses many tiles, which share one form of its paths. */
  const getFormName = (drawable: Drawable, pass: string, children: Shape[]) => {
    const { key, bounds, position, opacity } = drawable;
    let name = formNames.get(pass + key);
    if (!name) {
      const { x, y } = subtractPoints(bounds, position);
      const box = [x, y, x + bounds.width, y + bounds.height];
      form.writeShape({ ...ORIGIN, opacity, children });
      name = resources.addForm(form.buffer.drainBytes(), box);
      formNames.set(pass + key, name);
    }
    return name;
  };

  return {
    startPage({ size, tile }: PrintPage, paper: Paper | null): void {
      // The y axis points down, and caps and joins are round.
      background.buffer.writeText(
        `1 0 0 -1 0 ${formatNumber(size.height)} cm 1 J 1 j q\n${tile ? formatClip(tile.frame) : ''}`,
      );
      overlay.buffer.writeText('Q\n');
      if (tile && paper) {
        background.writeShape({
          ...getTileTransform(tile),
          children: createPaperShapes(paper, tile.region),
        });
      }
    },

    writeDrawables(drawables: Drawable[], tile: Tile): void {
      const { scale, frame, region } = tile;
      const origin = getTileTransform(tile);
      prepareLabels(drawables);
      for (const drawable of drawables) {
        const { position, bounds, opacity, createShapes } = drawable;
        const spansTiles =
          bounds.width > region.width || bounds.height > region.height;
        const { x, y } = addVector(origin, position, scale);
        const shapesByPass = createShapes();
        for (const { pass, buffer, writeShape } of passLayers) {
          const children = shapesByPass[pass];
          if (children?.length) {
            const group = { x, y, scale, opacity, children };
            if (spansTiles && children.every(shape => 'path' in shape)) {
              buffer.writeText(
                `q ${formatTransform(group)}${getFormName(drawable, pass, children)} Do Q\n`,
              );
            } else {
              writeShape(group);
            }
            writeTextLines(
              listTextLines(group)
                .sort(compareReadingOrder)
                .flatMap(line => clipTextLine(line, frame)),
            );
          }
        }
      }
      flushLayers(MAX_STREAM_BYTE_COUNT);
    },

    /** Returns the streams of the page in drawing order. */
    finishPage({ createShapes }: PrintPage): Reference[] {
      const group = { ...ORIGIN, children: createShapes?.() ?? [] };
      overlay.writeShape(group);
      writeTextLines(listTextLines(group));
      flushLayers(1);
      return layers.flatMap(({ streams }) => streams.splice(0));
    },
  };
}
