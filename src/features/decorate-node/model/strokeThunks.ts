import {
  selectTool,
  selectToolOptions,
} from '@entities/editor/model/editorSlice';
import { mergeCommands } from '@entities/map/model/commands/combineCommands';
import {
  addDecoration,
  deleteDecorations,
} from '@entities/map/model/commands/decorationCommands';
import type { MapCommand } from '@entities/map/model/commands/types';
import { executeCommand } from '@entities/map/model/executeCommand';
import type { Point } from '@entities/scene/lib/geometry/types';
import { findStrokesAt } from '@entities/scene/lib/layout/queries/hitTest';
import type { Scene, SceneNode } from '@entities/scene/lib/layout/types';
import type { LiveStroke } from '@entities/scene/lib/shapes/overlayTypes';
import { createId } from '@shared/lib/createId';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import { computeAnchor } from '../lib/decorationPlacement';
import { attachDrawing } from '../lib/drawingAnchors';
import { planStroke } from '../lib/planStroke';
import {
  computeCentroid,
  encodeStrokePoints,
  sampleSegment,
  splitStrokePoints,
  type StrokePoint,
} from '../lib/strokePoints';

const UNDERLINE_GAP = 4;
const GENERATED_POINT_DISTANCE = 6;

export type StrokeStyle = Omit<LiveStroke, 'points' | 'pressures'>;

/** Returns `null` unless the active tool draws. */
export function selectStrokeStyle(state: RootState): StrokeStyle | null {
  const { kind } = selectTool(state);
  const { strokeColors, strokeWidths } = selectToolOptions(state);
  return kind === 'highlighter' || kind === 'pen'
    ? {
        strokeTool: kind,
        color: strokeColors[kind],
        strokeWidth: strokeWidths[kind],
      }
    : null;
}

export function selectIsStrokeToolActive(state: RootState): boolean {
  return selectTool(state).kind === 'eraser' || !!selectStrokeStyle(state);
}

function insertStroke(
  points: StrokePoint[],
  style: StrokeStyle,
  node: SceneNode,
  groupId: string,
): MapCommand {
  return mergeCommands(
    splitStrokePoints(points).map(part => {
      const origin = computeCentroid(part);
      return addDecoration({
        id: createId(),
        kind: 'stroke',
        groupId,
        ...style,
        ...encodeStrokePoints(part, origin, style.strokeTool),
        ...computeAnchor(node, origin),
      });
    }),
  );
}

/** Stores a stroke and unites the drawings that it joins, as one undo step. */
export function addStroke(
  scene: Scene,
  points: StrokePoint[],
  style: StrokeStyle,
  startTime: number,
): AppThunk {
  const { node, joinedStrokes } = planStroke(
    scene,
    { strokeTool: style.strokeTool, points },
    startTime,
  );
  const groupId = joinedStrokes[0]?.record.groupId ?? createId();
  return executeCommand(
    mergeCommands([
      ...joinedStrokes.map(stroke =>
        attachDrawing(scene, stroke, node, { groupId }),
      ),
      insertStroke(points, style, node, groupId),
    ]),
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
    dispatch(executeCommand(insertStroke(points, style, node, createId())));
  };
}
