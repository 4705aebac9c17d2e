import {
  INK_COLOR,
  MARKER_COLOR_VALUES,
  RELATION_COLOR,
} from '@shared/config/mapColors';

/** The side of the square in which the paths are drawn. */
export const ART_SIZE = 36;

const WHITE = '#FFFFFF';
const OUTLINE = { stroke: INK_COLOR, strokeWidth: 1.2 };
const GLINT = { stroke: WHITE, strokeWidth: 1.4 };
/** Pens are drawn upright, nib down. */
const TILT = { transform: 'rotate(35 18 17)' };
const PEN_PART = { ...OUTLINE, ...TILT };
const STAR_PATH =
  'M15.8 4.2l6 8.1 9.9-.5-5.7 8.2 3.6 9.4-9.6-3-7.8 6.3-.1-10-8.4-5.5 9.5-3.2z';

export type ArtLayer = {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
};

/** `gripColor` is for the dark parts, which must stand out from the bar. */
export function drawHighlighter(color: string, gripColor: string): ArtLayer[] {
  return [
    { d: 'M2.5 28.4 34 27.3l-1.6 7.2-31.6 1z', fill: color, opacity: 0.8 },
    { d: 'M15.2 27.5h5.6V31l-5.6 3.6z', fill: color, ...PEN_PART },
    {
      d: 'M11.7 19.5h12.6c0 3.6-2.7 4.2-2.7 8h-7.2c0-3.8-2.7-4.4-2.7-8z',
      fill: gripColor,
      ...PEN_PART,
    },
    { d: 'M11.2 6q0-4 4-4h5.6q4 0 4 4v13.5H11.2z', fill: color, ...PEN_PART },
    { d: 'M14.7 6.5v8.5', ...GLINT, ...TILT },
  ];
}

export function drawPen(color: string, gripColor: string): ArtLayer[] {
  const lineColor = color === INK_COLOR ? gripColor : color;
  return [
    {
      d: 'M7.5 33q4 2 7-.4t5 .2 5-.2 5.5.2',
      stroke: lineColor,
      strokeWidth: 1.5,
    },
    {
      d: 'M15.7 25h4.6l1.1 3.6L18 35.5l-3.4-6.9z',
      fill: MARKER_COLOR_VALUES.yellow,
      ...PEN_PART,
    },
    { d: 'M18 29.5V34', ...PEN_PART, strokeWidth: 0.8 },
    { d: 'M14.5 19h7l-.7 6h-5.6z', fill: gripColor, ...PEN_PART },
    {
      d: 'M14.3 3q0-4 3.7-4t3.7 4v16h-7.4z',
      fill: MARKER_COLOR_VALUES.blue,
      ...PEN_PART,
    },
    { d: 'M14.3 16h7.4v3h-7.4z', fill: WHITE, ...PEN_PART },
    { d: 'M16.8 3.5v8', ...GLINT, strokeWidth: 1.1, ...TILT },
  ];
}

export function drawNote(color: string): ArtLayer[] {
  return [
    {
      d: 'M4.5 8.2 29.3 5.8 31.2 23.8 25.3 31.3 7.2 33z',
      fill: color,
      ...OUTLINE,
    },
    { d: 'M31.2 23.8l-6.6.7.7 6.8z', fill: INK_COLOR, opacity: 0.2 },
    { d: 'M31.2 23.8l-6.6.7.7 6.8', ...OUTLINE },
    {
      d: 'M11.3 17.3q3-2.4 6.2-.7t6.6-.5M12 23.6l7.3-.8',
      ...OUTLINE,
      strokeWidth: 1.4,
    },
    {
      d: 'M9 3.6 24.5 2.8l-1.4 1.7 1.6 1.4-1.4 1.7 1.6 1.5-15.5.9 1.4-1.7-1.6-1.5 1.4-1.7z',
      fill: MARKER_COLOR_VALUES.sky,
      opacity: 0.85,
    },
  ];
}

export const MARKER_ART: ArtLayer[] = [
  {
    d: 'M6 32.8q5-1.4 11 .2t13-.9',
    stroke: MARKER_COLOR_VALUES.red,
    strokeWidth: 2.8,
  },
  { d: 'M15.8 29h4.4v2.8l-4.4 3z', fill: RELATION_COLOR, ...PEN_PART },
  { d: 'M14 23.5h8L20.4 29h-4.8z', fill: WHITE, ...PEN_PART },
  {
    d: 'M13.5 3.2q0-3.5 3.5-3.5h2q3.5 0 3.5 3.5v20.3h-9z',
    fill: MARKER_COLOR_VALUES.red,
    ...PEN_PART,
  },
  { d: 'M13.5 8h9v8.5h-9z', fill: WHITE, ...PEN_PART },
  {
    d: 'M16 12.2a2 2 0 1 0 4 0 2 2 0 1 0-4 0',
    fill: MARKER_COLOR_VALUES.red,
    ...TILT,
  },
];

export const STICKER_ART: ArtLayer[] = [
  {
    d: STAR_PATH,
    stroke: INK_COLOR,
    strokeWidth: 4.5,
    opacity: 0.14,
    transform: 'translate(.8 1)',
  },
  { d: STAR_PATH, stroke: WHITE, strokeWidth: 4.5 },
  {
    d: STAR_PATH,
    fill: MARKER_COLOR_VALUES.yellow,
    ...OUTLINE,
    strokeWidth: 1.4,
  },
  { d: 'M12.6 16.8l3-1 .7-2.8', ...GLINT },
];

export const ARROW_ART: ArtLayer[] = [
  {
    d: 'M4.5 31c7 0 14-5 14-10 0-5.5-8-5.5-8 0 0 4.5 6 6 10 2 4.5-4.5 7-10.5 8.7-17M21.5 9.5 29.2 5.8 32 14.5',
    stroke: RELATION_COLOR,
    strokeWidth: 2.3,
  },
];
