import { addVector, ORIGIN, subtractPoints } from '../../geometry/points';
import {
  countCurveSegments,
  getCurvePoint,
  sampleCurve,
} from '../../geometry/polylines';
import { getRectCenter, translateRect } from '../../geometry/rects';
import type { CubicCurve, Point, Rect } from '../../geometry/types';
import { isWithinGap } from '../packing/bodies';
import type { Scene } from '../types';
import type { Obstacle, ObstacleIndex } from './createObstacleIndex';
import { getObstacleIndexes } from './obstacles';

/** A probed segment spans this many drawn ones. */
const SEGMENT_STRIDE = 2;

function countProbedSegments(curve: CubicCurve): number {
  return Math.ceil(countCurveSegments(curve) / SEGMENT_STRIDE);
}

/** Returns the polyline that a probe tests in place of `curve`. */
export function sampleProbedLine(curve: CubicCurve): Point[] {
  return sampleCurve(curve, countProbedSegments(curve));
}

export type ObstacleProbe = ReturnType<typeof createObstacleProbe>;

/**
 * Prices what lines and areas would cover, and records the obstacles that it
 * finds. All coordinates are relative to `origin`, so the results do not change
 * when the origin and the obstacles move together.
 */
export function createObstacleProbe(
  { root, layoutStyle }: Pick<Scene, 'root' | 'layoutStyle'>,
  origin: Point,
) {
  const { obstacleIndex, labelIndex } = getObstacleIndexes(
    root,
    layoutStyle.relationClearance,
  );
  const offset = subtractPoints(ORIGIN, origin);
  const hitObstacles = new Set<Obstacle>();

  const getLocalRect = (obstacle: Obstacle) => translateRect(obstacle, offset);

  /**
   * Returns the highest cost on a segment, or records all its obstacles and
   * returns 0 if `findsAll`. It runs too often to allocate points.
   */
  const probeSegment = (
    listObstacles: ObstacleIndex,
    startX: number,
    startY: number,
    endX: number,
    endY: number,
    findsAll = false,
  ): number => {
    const dx = endX - startX;
    const dy = endY - startY;
    const centerX = startX + dx / 2;
    const centerY = startY + dy / 2;
    const spanX = Math.abs(dx);
    const spanY = Math.abs(dy);
    const { x: offsetX, y: offsetY } = offset;
    const obstacles = listObstacles(
      centerX - offsetX,
      centerY - offsetY,
      Math.max(spanX, spanY),
    );
    for (let index = 0; index < obstacles.length; index++) {
      const obstacle = obstacles[index] as Obstacle;
      // An axis may separate the two: y, x or the segment's normal.
      const { y, height } = obstacle;
      const distanceY = y + offsetY + height / 2 - centerY;
      if (2 * Math.abs(distanceY) >= height + spanY) {
        continue;
      }
      const { x, width } = obstacle;
      const distanceX = x + offsetX + width / 2 - centerX;
      if (
        2 * Math.abs(distanceX) < width + spanX &&
        2 * Math.abs(dx * distanceY - dy * distanceX) <
          spanX * height + spanY * width
      ) {
        hitObstacles.add(obstacle);
        if (!findsAll) {
          return obstacle.cost;
        }
      }
    }
    return 0;
  };

  /** Samples `curve` only until the cost exceeds `costLimit`. */
  const probeCurve = (
    listObstacles: ObstacleIndex,
    curve: CubicCurve,
    costLimit: number,
    endRatio = 0.5,
  ): number => {
    const segmentCount = countProbedSegments(curve);
    const endSegmentCount = Math.ceil(segmentCount * endRatio);
    const lastMiddleStep = segmentCount - endSegmentCount;
    let cost = 0;
    let { x: startX, y: startY } = curve[0];
    for (let step = 1; step <= segmentCount && cost <= costLimit; step++) {
      const isInMiddle = step > endSegmentCount && step <= lastMiddleStep;
      step = isInMiddle ? lastMiddleStep : step;
      const { x, y } = getCurvePoint(curve, step / segmentCount);
      if (!isInMiddle) {
        cost +=
          SEGMENT_STRIDE * probeSegment(listObstacles, startX, startY, x, y);
      }
      startX = x;
      startY = y;
    }
    return cost;
  };

  return {
    listHitRects: () => [...hitObstacles].map(getLocalRect),

    getAreaCost(area: Rect): number {
      const { x, y } = addVector(origin, getRectCenter(area));
      const obstacle = obstacleIndex(
        x,
        y,
        Math.max(area.width, area.height),
      ).find(candidate => isWithinGap(candidate, area, offset.x, offset.y, 0));
      if (obstacle) {
        hitObstacles.add(obstacle);
      }
      return obstacle?.cost ?? 0;
    },

    /**
     * Sums the highest cost of each segment, and stops above `costLimit`. Tests
     * only the fraction `endRatio` of the segments at each end, if given.
     */
    getCurveCost: (curve: CubicCurve, costLimit: number, endRatio?: number) =>
      probeCurve(obstacleIndex, curve, costLimit, endRatio),

    isSegmentFree: (start: Point, end: Point) =>
      probeSegment(labelIndex, start.x, start.y, end.x, end.y) === 0,

    isCurveFree: (curve: CubicCurve) => probeCurve(labelIndex, curve, 0) === 0,

    /** Adds the text areas that the polyline `points` crosses to the hits. */
    recordCrossedLabels(points: readonly Point[]): void {
      for (let index = 1; index < points.length; index++) {
        const start = points[index - 1] as Point;
        const end = points[index] as Point;
        probeSegment(labelIndex, start.x, start.y, end.x, end.y, true);
      }
    },
  };
}

/** Returns the text areas that the polyline `points` crosses. Both are relative to `origin`. */
export function listCrossedLabels(
  scene: Scene,
  points: readonly Point[],
  origin = ORIGIN,
): Rect[] {
  const probe = createObstacleProbe(scene, origin);
  probe.recordCrossedLabels(points);
  return probe.listHitRects();
}
