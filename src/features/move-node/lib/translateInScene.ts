import {
  applyRecordEntries,
  getChangeEntry,
} from '@entities/map/lib/mapDocument';
import { getScopeTree } from '@entities/map/model/commands/focusScope';
import type { MapCommand } from '@entities/map/model/commands/types';
import {
  addVector,
  ORIGIN,
  subtractPoints,
} from '@entities/scene/lib/geometry/points';
import { getRectCenter } from '@entities/scene/lib/geometry/rects';
import type { Point } from '@entities/scene/lib/geometry/types';
import { buildScene } from '@entities/scene/lib/layout/buildScene';
import { findDecoration } from '@entities/scene/lib/layout/queries/findElements';
import type { Scene } from '@entities/scene/lib/layout/types';

import { type MovedIds, translateElements } from './dropElements';

/** Returns the vector from the stored position of an element to the drawn one. */
function getDisplacement(scene: Scene, id: string): Point {
  const decoration = findDecoration(scene, id);
  if (!decoration) {
    return scene.nodesById.get(id)?.displacement ?? ORIGIN;
  }
  const { position, node, record } = decoration;
  return subtractPoints(
    position,
    addVector(getRectCenter(node), { x: record.dx, y: record.dy }),
  );
}

/** Moves elements by `offset` from where `scene` draws them. */
export function translateInScene(
  scene: Scene,
  ids: MovedIds,
  offset: Point,
): MapCommand {
  const getOffset = (id: string) =>
    addVector(offset, getDisplacement(scene, id));
  return context => {
    // The layout reclaims the space of a moved node, which can move its ancestors.
    const entries = translateElements(
      ids,
      getOffset,
    )(context).map(getChangeEntry);
    const { nodesById } = buildScene(
      getScopeTree({
        ...context,
        document: applyRecordEntries(context.document, entries),
      }),
      scene.textEngine,
    );
    const getError = (id: string) => {
      const node = scene.nodesById.get(id);
      const movedNode = nodesById.get(id);
      return node && movedNode
        ? subtractPoints(
            subtractPoints(movedNode, movedNode.displacement),
            addVector(node, offset),
          )
        : ORIGIN;
    };
    return translateElements(ids, id =>
      subtractPoints(getOffset(id), getError(id)),
    )(context);
  };
}
