import type { NodeRecord } from '@abstract/records/types';
import {
  INK_COLOR,
  LINK_COLOR,
  LINK_FILL_COLOR,
  ON_INK_COLOR,
} from '@shared/config/mapColors';
import type { MarkerPalette } from '@shared/lib/getMarkerPalette';

import { getRandomValue } from '../../geometry/noise';
import { createRoundedRectPath } from '../../geometry/paths';
import { ORIGIN } from '../../geometry/points';
import type { Size } from '../../geometry/types';
import type { Wobble } from '../../geometry/wobble';
import {
  CHIP_PADDING,
  CHIP_TEXT_STYLE,
  type ContentPart,
  LINK_ARROW_WIDTH,
} from '../../layout/contentParts';
import type { TextEngine } from '../../text/types';
import { createTextShapes } from '../textShapes';
import type { Shape } from '../types';

/** `size` and the resulting shapes are unscaled, and relative to the part's corner. */
type PartOptions = {
  size: Size;
  text: string;
  record: NodeRecord;
  palette: MarkerPalette;
  textEngine: TextEngine;
  wobble: Wobble;
};

const ICON_STYLE = { fill: ON_INK_COLOR, stroke: INK_COLOR };
const LINK_LINE_STYLE = { stroke: LINK_COLOR, strokeWidth: 1.2 };

const createChipPath = (size: Size) =>
  createRoundedRectPath({ ...ORIGIN, ...size }, Math.min(16, size.height / 2));

function createCheckbox({ record, palette, wobble }: PartOptions): Shape[] {
  const square = {
    x: 7,
    y: 7,
    rotation: 0.12 * wobble.strength * getRandomValue(wobble.seed, 7),
    children: [
      {
        ...ICON_STYLE,
        strokeWidth: 1.5,
        path: 'M-6.4 -6.1L6.3 -6.5L6.5 6.2L-6.1 6.5Z',
      },
    ],
  };
  const tick = {
    stroke: palette.text,
    strokeWidth: 2.4,
    path: 'M3.2 6.2L6.6 10.8Q10 3.4 15.8 -1.8',
  };
  return record.taskState === 'done' ? [square, tick] : [square];
}

function createDetailsIcon(): Shape[] {
  return [
    {
      ...ICON_STYLE,
      strokeWidth: 1.3,
      path: 'M0.6 0.6H7.8L11.6 4.4V14.4H0.6Z',
    },
    {
      stroke: INK_COLOR,
      strokeWidth: 1,
      path: 'M7.6 0.8V4.6H11.4M3.2 7.8H9M3.2 11H7.6',
    },
  ];
}

function createLinkChip({ size, text, textEngine }: PartOptions): Shape[] {
  return [
    { ...LINK_LINE_STYLE, path: createChipPath(size), fill: LINK_FILL_COLOR },
    {
      x: size.width - CHIP_PADDING - 8,
      y: size.height / 2 - 3.5,
      children: [{ ...LINK_LINE_STYLE, path: 'M0 7L7 0M2 0H7V5' }],
    },
    ...(text
      ? createTextShapes(text, textEngine, {
          rect: { ...ORIGIN, ...size, width: size.width - LINK_ARROW_WIDTH },
          style: CHIP_TEXT_STYLE,
          color: LINK_COLOR,
        })
      : []),
  ];
}

function createMapLinkChip(options: PartOptions): Shape[] {
  const branches = 'M5 0H15M5 0C10 0 8 -4.8 15 -4.8M5 0C10 0 8 4.8 15 4.8';
  const root = createRoundedRectPath({ x: -1, y: -3, width: 7, height: 6 }, 3);
  return [
    ...createLinkChip(options),
    {
      x: CHIP_PADDING + 1,
      y: options.size.height / 2,
      children: [
        { ...LINK_LINE_STYLE, path: branches },
        { path: root, fill: LINK_COLOR },
      ],
    },
  ];
}

function createProgressChip(options: PartOptions): Shape[] {
  const { size, text, palette, textEngine } = options;
  const path = createChipPath(size);
  return [
    { path, fill: ON_INK_COLOR },
    { path, fill: palette.pigment, opacity: 0.26 },
    ...createTextShapes(text, textEngine, {
      rect: { ...ORIGIN, ...size },
      style: CHIP_TEXT_STYLE,
      boldWidth: 0.05,
      color: palette.text,
    }),
  ];
}

export const PART_SHAPE_FACTORIES: Record<
  Exclude<ContentPart['kind'], 'ordinal'>,
  (options: PartOptions) => Shape[]
> = {
  checkbox: createCheckbox,
  details: createDetailsIcon,
  link: createLinkChip,
  mapLink: createMapLinkChip,
  progress: createProgressChip,
};
