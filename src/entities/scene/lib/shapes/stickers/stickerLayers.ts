/** Side length of the square in which sticker paths are defined. */
export const STICKER_BOX_SIZE = 64;

/** Strokes have round caps and joins. */
export type StickerLayer = {
  /** SVG path data with absolute M, L, Q, C and Z commands only. */
  path: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
};

export const palette = {
  ink: '#26303F',
  white: '#FFFFFF',
  cream: '#FFF4DA',
  red: '#F2685F',
  darkRed: '#D6483F',
  orange: '#F79A43',
  darkOrange: '#DE7626',
  yellow: '#FAD649',
  gold: '#EDAE2B',
  lime: '#A9CF4F',
  green: '#4FB878',
  teal: '#36B5AB',
  paleSky: '#DCEFFB',
  sky: '#7CC8F2',
  blue: '#5585E5',
  violet: '#9F82E8',
  pink: '#F7A3C8',
  brown: '#8F6240',
  gray: '#B4BDC8',
};

const OUTLINE_WIDTH = 1.8;
const DIE_CUT_WIDTH = 9;
const SHADOW_OFFSET_Y = 1.1;
/** Control point distance of a cubic Bézier quarter circle with radius 1. */
const CIRCLE_KAPPA = 0.5523;

function transformPath(
  path: string,
  transformPoint: (x: number, y: number) => number[],
): string {
  return path.replace(/(-?[\d.]+) (-?[\d.]+)/g, (_match, x, y) =>
    transformPoint(Number(x), Number(y))
      .map(value => Number(value.toFixed(2)))
      .join(' '),
  );
}

export function createEllipsePath(
  centerX: number,
  centerY: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  const k = CIRCLE_KAPPA;
  return transformPath(
    `M0 -1C${k} -1 1 -${k} 1 0C1 ${k} ${k} 1 0 1C-${k} 1 -1 ${k} -1 0C-1 -${k} -${k} -1 0 -1Z`,
    (x, y) => [centerX + x * radiusX, centerY + y * radiusY],
  );
}

/** Returns `count` copies of `path`, rotated evenly around the centre. */
export function createRadialPaths(
  path: string,
  count: number,
  centerX: number,
  centerY: number,
): string[] {
  return Array.from({ length: count }, (_, index) => {
    const angle = (index / count) * 2 * Math.PI;
    return transformPath(path, (x, y) => [
      centerX +
        (x - centerX) * Math.cos(angle) -
        (y - centerY) * Math.sin(angle),
      centerY +
        (x - centerX) * Math.sin(angle) +
        (y - centerY) * Math.cos(angle),
    ]);
  });
}

export function createShape(path: string, fill: string): StickerLayer {
  return { path, fill, stroke: palette.ink, strokeWidth: OUTLINE_WIDTH };
}

export function createLine(
  path: string,
  stroke = palette.ink,
  strokeWidth = OUTLINE_WIDTH,
): StickerLayer {
  return { path, stroke, strokeWidth };
}

export function createDot(
  x: number,
  y: number,
  radius: number,
  fill = palette.ink,
): StickerLayer {
  return { path: createEllipsePath(x, y, radius), fill };
}

export function createHighlight(path: string): StickerLayer {
  return { ...createLine(path, palette.white, 2.2), opacity: 0.8 };
}

/** A second, darker marker pass. */
export function createShading(
  path: string,
  color: string,
  strokeWidth = 3.6,
): StickerLayer {
  return { ...createLine(path, color, strokeWidth), opacity: 0.6 };
}

export function createCheeks(
  centerX: number,
  centerY: number,
  distance: number,
): StickerLayer {
  const path = [-distance, distance]
    .map(offset => createEllipsePath(centerX + offset, centerY, 2.9, 1.9))
    .join('');
  return { path, fill: palette.red, opacity: 0.55 };
}

export function createFace(x: number, y: number): StickerLayer[] {
  return [
    createCheeks(x, y + 3.4, 8),
    createDot(x - 5, y, 1.6),
    createDot(x + 5, y, 1.6),
    createLine(
      `M${x - 2.5} ${y + 3}Q${x} ${y + 6} ${x + 2.5} ${y + 3}`,
      palette.ink,
      1.6,
    ),
  ];
}

/** Puts a white die-cut edge and its shadow under `layers`. */
export function addDieCutEdge(layers: StickerLayer[]): StickerLayer[] {
  const path = layers.map(layer => layer.path).join('');
  const shadowPath = transformPath(path, (x, y) => [x, y + SHADOW_OFFSET_Y]);
  return [
    {
      ...createLine(shadowPath, palette.ink, DIE_CUT_WIDTH + 0.6),
      opacity: 0.13,
    },
    { ...createLine(path, palette.ink, DIE_CUT_WIDTH + 0.9), opacity: 0.1 },
    createLine(path, palette.white, DIE_CUT_WIDTH),
    ...layers,
  ];
}
