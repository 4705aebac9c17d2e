import type { BranchStyle } from '@abstract/records/types';
import { INK_COLOR } from '@shared/config/mapColors';
import type { MarkerPalette } from '@shared/lib/getMarkerPalette';

import { createRoundedBandPath } from '../../geometry/bands';
import {
  getNormal,
  joinPolylines,
  listArcLengths,
  sampleCurve,
  sampleLine,
} from '../../geometry/polylines';
import { applyWobble, type Wobble } from '../../geometry/wobble';
import { createPenLine } from '../lineShapes';
import { createLowerEdgePath } from '../marker/createLowerEdgePath';
import { createStreakPath, createTrunkPassPath } from '../marker/streakPaths';
import type { Shape } from '../types';
import type { ThumbnailFormat } from './thumbnailFormats';

type Options = Pick<ThumbnailFormat, 'trunkWidths'> & {
  branchStyle: BranchStyle;
  palette: MarkerPalette;
  wobble: Wobble;
};

/** The trunk leaves a root at the origin, and is level from `bendX` to `endX`. */
type TrunkRoute = { bendX: number; endX: number; y: number };

const PEN_MARKER_RATIO = 0.8;
const PEN_WIDTH = 3.6;

/** Draws a major branch more boldly than the canvas does. */
export function createTrunkShapes(
  { bendX, endX, y }: TrunkRoute,
  { trunkWidths: { start, end }, branchStyle, palette, wobble }: Options,
): Shape[] {
  const bend = { x: bendX, y };
  const points = applyWobble(
    joinPolylines([
      sampleCurve([
        { x: 0.14 * bendX, y: 0.2 * y },
        { x: 0.36 * bendX, y: 0.85 * y },
        { x: 0.42 * bendX, y },
        bend,
      ]),
      sampleLine(bend, { x: endX, y }),
    ]),
    wobble,
  );
  const distances = listArcLengths(points);
  const length = distances.at(-1) || 1;
  const widthRatio = branchStyle === 'pen' ? PEN_MARKER_RATIO : 1;
  const samples = points.map((point, index) => ({
    ...point,
    normal: getNormal(points, index),
    width:
      widthRatio *
      (end + (start - end) * (1 - (distances[index] ?? 0) / length) ** 1.5),
  }));
  const band = { path: createRoundedBandPath(samples), fill: palette.tint };
  if (branchStyle === 'pen') {
    return [
      band,
      createPenLine(points, { width: PEN_WIDTH, wobble, endTaper: 30 }),
    ];
  }
  const edge = createLowerEdgePath(samples, false);
  const { pigment: fill } = palette;
  return [
    { path: edge, fill: INK_COLOR, stroke: INK_COLOR, strokeWidth: 1.1 },
    band,
    { path: createStreakPath(samples, wobble.seed), fill, opacity: 0.8 },
    { path: createTrunkPassPath(samples, wobble.seed), fill, opacity: 0.42 },
  ];
}
