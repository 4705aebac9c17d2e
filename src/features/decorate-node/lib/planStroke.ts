import { listMemberIds } from '@abstract/records/drawings';
import type { StrokeTool } from '@abstract/records/types';
import { getDistanceToPolyline } from '@entities/scene/lib/geometry/polylines';
import {
  getBoundingRect,
  getDistanceToRect,
  inflateRect,
} from '@entities/scene/lib/geometry/rects';
import { listDecorationsInRect } from '@entities/scene/lib/layout/queries/findElements';
import { findNearestNode } from '@entities/scene/lib/layout/queries/findNodes';
import type {
  Scene,
  SceneDecoration,
  SceneNode,
} from '@entities/scene/lib/layout/types';

import { findNodeMarkedByDrawing, getStrokePath } from './drawingAnchors';
import { findMarkedNode, type StrokePath } from './findMarkedNode';
import { computeCentroid, resamplePolyline } from './strokePoints';

/** The greatest distances between two strokes of one drawing, in map pixels. */
const MAX_GAPS = { touching: 8, adjacent: 28, consecutive: 240 };
/** Strokes are consecutive when the pointer was lifted for less than this. */
const MAX_PAUSE_MS = 1500;

type StrokePlan = {
  node: SceneNode;
  /** One stroke of each drawing that the new stroke joins, the largest drawing first. */
  joinedStrokes: SceneDecoration<'stroke'>[];
};

type StrokeRole = { strokeTool: StrokeTool; markedNode: SceneNode | undefined };

/** A mark must stay with its label, so it joins few drawings. Returns `null` for never. */
function getGapLimit(first: StrokeRole, second: StrokeRole): number | null {
  if (first.markedNode && second.markedNode) {
    return first.markedNode === second.markedNode &&
      first.strokeTool === second.strokeTool
      ? MAX_GAPS.adjacent
      : null;
  }
  const mark = [first, second].find(({ markedNode }) => markedNode);
  if (!mark) {
    return MAX_GAPS.consecutive;
  }
  return mark.strokeTool === 'pen' ? MAX_GAPS.touching : null;
}

function isStroke(
  decoration: SceneDecoration,
): decoration is SceneDecoration<'stroke'> {
  return decoration.record.kind === 'stroke';
}

/** Finds the drawings and the node of a new stroke, which began at `startTime`. */
export function planStroke(
  scene: Scene,
  path: StrokePath,
  startTime: number,
): StrokePlan {
  const { strokeTool, points } = path;
  const markedNode = findMarkedNode(scene, path);
  const samples = resamplePolyline(points, MAX_GAPS.touching);
  const isWithinGap = (
    { record, position, bounds }: SceneDecoration<'stroke'>,
    gap: number,
  ) => {
    let centerline: StrokePath | undefined;
    return samples.some(
      point =>
        getDistanceToRect(point, bounds) <= gap &&
        getDistanceToPolyline(
          point,
          (centerline ??= getStrokePath(record, position)).points,
        ) <= gap,
    );
  };
  const isJoined = (stroke: SceneDecoration<'stroke'>) => {
    const pauseMs = Math.abs(startTime - Date.parse(stroke.record.updatedAt));
    if (
      !isWithinGap(
        stroke,
        MAX_GAPS[pauseMs < MAX_PAUSE_MS ? 'consecutive' : 'adjacent'],
      )
    ) {
      return false;
    }
    const gapLimit = getGapLimit(
      { strokeTool, markedNode },
      {
        strokeTool: stroke.record.strokeTool,
        markedNode: findNodeMarkedByDrawing(scene, stroke.id),
      },
    );
    return gapLimit !== null && isWithinGap(stroke, gapLimit);
  };

  const area = inflateRect(getBoundingRect(points), MAX_GAPS.consecutive);
  const strokesByDrawing = new Map<
    readonly string[],
    SceneDecoration<'stroke'>
  >();
  for (const stroke of listDecorationsInRect(scene, area).filter(isStroke)) {
    const memberIds = listMemberIds(scene.tree.decorations, stroke.id);
    if (!strokesByDrawing.has(memberIds) && isJoined(stroke)) {
      strokesByDrawing.set(memberIds, stroke);
    }
  }
  const joinedStrokes = [...strokesByDrawing]
    .sort(([firstIds], [secondIds]) => secondIds.length - firstIds.length)
    .map(([, stroke]) => stroke);
  return {
    joinedStrokes,
    node:
      joinedStrokes[0]?.node ??
      markedNode ??
      findNearestNode(scene, computeCentroid(points)),
  };
}
