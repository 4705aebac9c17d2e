import { selectToolOptions } from '@entities/editor/model/editorSlice';
import { combineCommands } from '@entities/map/model/commands/combineCommands';
import {
  addDecoration,
  deleteDecorations,
} from '@entities/map/model/commands/decorationCommands';
import { executeCommand } from '@entities/map/model/executeCommand';
import { findNearestNode } from '@entities/scene/lib/queries/findNodes';
import { findStrokesAt } from '@entities/scene/lib/queries/hitTest';
import type {
  LiveStroke,
  Point,
  Scene,
  SceneNode,
} from '@entities/scene/model/types';
import { createId } from '@shared/lib/createId';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import { computeAnchor } from '../lib/decorationPlacement';
import {
  computeCentroid,
  flattenPoints,
  sampleSegment,
  splitStrokePoints,
} from '../lib/strokePoints';

const UNDERLINE_GAP = 4;
const GENERATED_POINT_DISTANCE = 6;

export type StrokeStyle = Omit<LiveStroke, 'points'>;

/** Returns `null` while the eraser is selected. */
export function selectStrokeStyle(state: RootState): StrokeStyle | null {
  const { strokeMode, strokeColors } = selectToolOptions(state);
  return strokeMode === 'eraser'
    ? null
    : { strokeTool: strokeMode, color: strokeColors[strokeMode] };
}

/** Stores `points`, in map space, as one undo step attached to one node. */
export function addStroke(
  scene: Scene,
  points: Point[],
  style: StrokeStyle,
  node = findNearestNode(scene, computeCentroid(points)),
): AppThunk {
  return executeCommand(
    combineCommands(
      ...splitStrokePoints(points).map(part => {
        const origin = computeCentroid(part);
        return addDecoration({
          id: createId(),
          kind: 'stroke',
          points: flattenPoints(part, origin),
          ...style,
          ...computeAnchor(node, origin),
        });
      }),
    ),
  );
}

/** Deletes the strokes within `radius` of the segment from `start` to `end`. */
export function eraseStrokes(
  scene: Scene,
  { start, end, radius }: { start: Point; end: Point; radius: number },
  historyKey?: string,
): AppThunk {
  const strokeIds = sampleSegment(start, end, radius)
    .flatMap(point => findStrokesAt(scene, point, radius))
    .map(({ id }) => id);
  return executeCommand(deleteDecorations(strokeIds), historyKey);
}

/** Without a pointer: highlights or underlines `node`, or erases its strokes. */
export function applyStrokeToNode(scene: Scene, node: SceneNode): AppThunk {
  return (dispatch, getState) => {
    const style = selectStrokeStyle(getState());
    if (!style) {
      const strokeIds = node.treeNode.decorations
        .filter(({ kind }) => kind === 'stroke')
        .map(({ id }) => id);
      dispatch(executeCommand(deleteDecorations(strokeIds)));
      return;
    }
    const y =
      node.y +
      (style.strokeTool === 'pen'
        ? node.height + UNDERLINE_GAP
        : node.height / 2);
    const points = sampleSegment(
      { x: node.x, y },
      { x: node.x + node.width, y },
      GENERATED_POINT_DISTANCE,
    );
    dispatch(addStroke(scene, points, style, node));
  };
}
