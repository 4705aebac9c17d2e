import { listMemberIds } from '@abstract/records/drawings';
import type { StrokeRecord } from '@abstract/records/types';
import { updateDecorations } from '@entities/map/model/commands/decorationBatches';
import type { MapCommand } from '@entities/map/model/commands/types';
import {
  addVector,
  ORIGIN,
  unpackPoints,
} from '@entities/scene/lib/geometry/points';
import { getRectCenter } from '@entities/scene/lib/geometry/rects';
import type { Point } from '@entities/scene/lib/geometry/types';
import { getElementDefinition } from '@entities/scene/lib/layout/elements/elementKinds';
import { findDecoration } from '@entities/scene/lib/layout/queries/findElements';
import { findNearestNode } from '@entities/scene/lib/layout/queries/findNodes';
import type {
  Scene,
  SceneDecoration,
  SceneNode,
} from '@entities/scene/lib/layout/types';

import { computeAnchor } from './decorationPlacement';
import { findMarkedNode, type StrokePath } from './findMarkedNode';

export function getStrokePath(
  { strokeTool, points }: StrokeRecord,
  position: Point,
): StrokePath {
  return {
    strokeTool,
    points: unpackPoints(points).map(point => addVector(position, point)),
  };
}

/** Returns the node whose label every stroke of a drawing marks, after a move by `offset`. */
export function findNodeMarkedByDrawing(
  scene: Scene,
  strokeId: string,
  offset = ORIGIN,
): SceneNode | undefined {
  const findNode = (id: string) => {
    const member = findDecoration(scene, id);
    return member?.record.kind === 'stroke'
      ? findMarkedNode(
          scene,
          getStrokePath(member.record, addVector(member.position, offset)),
        )
      : undefined;
  };
  const node = findNode(strokeId);
  return node &&
    listMemberIds(scene.tree.decorations, strokeId).every(
      id => findNode(id) === node,
    )
    ? node
    : undefined;
}

/** Returns the node that a note, sticker or drawing attaches to after a move by `offset`. */
export function findAnchorNode(
  scene: Scene,
  decoration: SceneDecoration,
  offset: Point,
): SceneNode {
  const bounds = getElementDefinition(decoration).getBounds(decoration);
  return (
    findNodeMarkedByDrawing(scene, decoration.id, offset) ??
    findNearestNode(scene, addVector(getRectCenter(bounds), offset))
  );
}

/** Attaches every stroke in the drawing of `stroke` to `node`. */
export function attachDrawing(
  scene: Scene,
  stroke: SceneDecoration,
  node: SceneNode,
  { offset = ORIGIN, groupId }: { offset?: Point; groupId?: string },
): MapCommand {
  const origin = addVector(getRectCenter(stroke.node), offset);
  return updateDecorations(
    listMemberIds(scene.tree.decorations, stroke.id),
    ({ dx, dy }) => ({
      ...computeAnchor(node, addVector(origin, { x: dx, y: dy })),
      ...(groupId && { groupId }),
    }),
  );
}
