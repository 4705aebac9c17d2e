import type { StrokeTool } from '@abstract/records/types';
import { clipSegment } from '@entities/scene/lib/geometry/clipping';
import { getDistance } from '@entities/scene/lib/geometry/points';
import { getPolylineLength } from '@entities/scene/lib/geometry/polylines';
import {
  containsRect,
  getBoundingRect,
  getDistanceToRect,
  getRectCenter,
  inflateRect,
} from '@entities/scene/lib/geometry/rects';
import type { Point, Rect } from '@entities/scene/lib/geometry/types';
import { getLabelRect } from '@entities/scene/lib/layout/nodeGeometry';
import { listNodesInRect } from '@entities/scene/lib/layout/queries/findNodes';
import type { Scene, SceneNode } from '@entities/scene/lib/layout/types';

/** `points` is the centreline in map space. */
export type StrokePath = { strokeTool: StrokeTool; points: Point[] };

const HIGHLIGHT_MARGIN = 4;
/** An underline or a loop stays within this distance of its label. */
const PEN_MARK_MARGIN = 26;
const MIN_PEN_MARK_WIDTH = 20;
const MAX_UNDERLINE_SLOPE = 0.3;
const MIN_COVERAGE = 0.4;

/** Returns the length of `points` inside `label`, relative to the shorter of the two. */
function measureHighlightCoverage(points: Point[], label: Rect): number {
  const area = inflateRect(label, HIGHLIGHT_MARGIN);
  if (containsRect(area, getBoundingRect(points))) {
    return 1;
  }
  const coveredLength = points.reduce((sum, end, index) => {
    const start = points[index - 1] ?? end;
    const [entryRatio, exitRatio] = clipSegment(start, end, area) ?? [0, 0];
    return sum + (exitRatio - entryRatio) * getDistance(start, end);
  }, 0);
  return Math.min(
    1,
    coveredLength /
      Math.max(1, Math.min(area.width, getPolylineLength(points))),
  );
}

/** Returns 0 unless `points` underlines, strikes through or encloses `label`. */
function measurePenCoverage(points: Point[], label: Rect): number {
  const bounds = getBoundingRect(points);
  const center = getRectCenter(label);
  const isHorizontal = bounds.height <= MAX_UNDERLINE_SLOPE * bounds.width;
  return bounds.width >= MIN_PEN_MARK_WIDTH &&
    containsRect(inflateRect(label, PEN_MARK_MARGIN), bounds) &&
    getDistanceToRect(center, bounds) <= (isHorizontal ? label.height : 0)
    ? Math.min(1, bounds.width / label.width)
    : 0;
}

/** Returns the node whose label the stroke highlights, underlines or encloses. */
export function findMarkedNode(
  scene: Scene,
  { strokeTool, points }: StrokePath,
): SceneNode | undefined {
  const measureCoverage =
    strokeTool === 'pen' ? measurePenCoverage : measureHighlightCoverage;
  const bounds = getBoundingRect(points);
  const getNodeDistance = (node: SceneNode) =>
    getDistanceToRect(getRectCenter(bounds), node);
  return listNodesInRect(scene, inflateRect(bounds, PEN_MARK_MARGIN))
    .filter(node => measureCoverage(points, getLabelRect(node)) >= MIN_COVERAGE)
    .sort(
      (first, second) => getNodeDistance(first) - getNodeDistance(second),
    )[0];
}
