import {
  advanceSample,
  createBandPath,
  type BandSample,
} from '../../geometry/bands';
import { applySmoothstep } from '../../geometry/noise';
import type { Path } from '../../geometry/paths';

/** The distances by which the line extends under its own fill and along its parent's line. */
const FILL_OVERLAP = 0.6;
const PARENT_OVERLAP = 1;

function getInkWidth(branchWidth: number): number {
  return Math.min(2.1, 0.72 + 0.065 * branchWidth);
}

/** Returns a pen line along the lower edge. It changes sides where the branch doubles back. */
export function createLowerEdgePath(
  branch: BandSample[],
  continuesParent: boolean,
): Path {
  const first = branch[0] as BandSample;
  const last = branch.at(-1) as BandSample;
  const samples = continuesParent
    ? [advanceSample(first, -PARENT_OVERLAP), ...branch]
    : branch;
  const endsLevel = Math.abs(last.normal.y) > Math.abs(last.normal.x);
  const side = (endsLevel ? last.normal.y : last.x - first.x) < 0 ? -1 : 1;
  const getWeight = ({ normal }: BandSample) =>
    applySmoothstep((side * normal.y + 0.6) / 0.4);
  const createEdge = (sign: number, getRatio: typeof getWeight) =>
    createBandPath(
      samples,
      ({ width }) => sign * (width / 2 - FILL_OVERLAP),
      sample =>
        sign *
        (sample.width / 2 -
          FILL_OVERLAP +
          getRatio(sample) * (FILL_OVERLAP + getInkWidth(sample.width))),
    );
  const path = createEdge(side, getWeight);
  return samples.every(sample => getWeight(sample) === 1)
    ? path
    : path.concat(createEdge(-side, sample => 1 - getWeight(sample)));
}
