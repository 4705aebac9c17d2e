import type { MarkerColor, StickerId } from '@abstract/records/types';

/** A repeated tile, whose `path` is stroked with round caps. */
type CoverPattern = {
  width: number;
  height: number;
  path: string;
  strokeWidth: number;
};

const DOTS = {
  width: 14,
  height: 22,
  path: 'M3.5 5.5h.01M10.5 16.5h.01',
  strokeWidth: 3.8,
};
const STRIPES = {
  width: 16,
  height: 16,
  path: 'M-4 4L4-4M-4 20L20-4M12 20L20 12',
  strokeWidth: 4.6,
};
const WAVES = {
  width: 18,
  height: 12,
  path: 'M0 6Q4.5 1 9 6T18 6',
  strokeWidth: 1.7,
};
const CHECKS = {
  width: 13,
  height: 13,
  path: 'M6.5 0V13M0 6.5H13',
  strokeWidth: 2.4,
};

/** The colour decides the whole cover, so a notebook looks the same on every device. */
export const COVER_DESIGNS: Record<
  MarkerColor,
  { pattern: CoverPattern; stickerId: StickerId }
> = {
  red: { pattern: CHECKS, stickerId: 'smile' },
  orange: { pattern: STRIPES, stickerId: 'sun' },
  yellow: { pattern: CHECKS, stickerId: 'heart' },
  lime: { pattern: STRIPES, stickerId: 'flag' },
  green: { pattern: DOTS, stickerId: 'flower' },
  teal: { pattern: WAVES, stickerId: 'book' },
  sky: { pattern: WAVES, stickerId: 'lightBulb' },
  blue: { pattern: STRIPES, stickerId: 'rocket' },
  violet: { pattern: CHECKS, stickerId: 'crown' },
  pink: { pattern: DOTS, stickerId: 'star' },
  brown: { pattern: WAVES, stickerId: 'coffee' },
  gray: { pattern: DOTS, stickerId: 'cat' },
};
