import type { MapDocument, RecordEntry } from '@abstract/records/types';
import { getTree } from '@entities/map/lib/buildTree';
import { applyRecordEntries } from '@entities/map/lib/mapDocument';
import {
  getRectCenter,
  inflateRect,
  unionRects,
} from '@entities/scene/lib/geometry/rects';
import { computeWithFonts } from '@entities/scene/model/fontStore';
import { getScene } from '@entities/scene/model/getScene';
import type {
  GrowthDirection,
  Rect,
  Scene,
  SceneDecoration,
  SceneNode,
} from '@entities/scene/model/types';

import { createObstacleIndex } from './createObstacleIndex';
import { findAlignedRect, findLowestCostRect } from './noteRects';

// A position costs its gap from the node, in pixels, plus each covered area times its weight.
const LABEL_WEIGHT = 4;
const NOTE_WEIGHT = 0.5;
const CONNECTOR_WEIGHT = 0.02;

const LABEL_MARGIN = 6;

/** Returns the area between `parent` and its children on each side. */
function listConnectorAreas(parent: SceneNode): Rect[] {
  const areasByDirection = new Map<GrowthDirection, Rect>();
  for (const child of parent.children) {
    const [first, second] =
      child.direction === 'left' ? [child, parent] : [parent, child];
    const bounds = unionRects(first, second);
    const x = first.x + first.width;
    const y = first.y + first.height;
    const area =
      child.direction === 'down'
        ? { ...bounds, y, height: second.y - y }
        : { ...bounds, x, width: second.x - x };
    areasByDirection.set(
      child.direction,
      unionRects(area, areasByDirection.get(child.direction) ?? area),
    );
  }
  return [...areasByDirection.values()];
}

function positionVisibleNotes({ nodes, decorations }: Scene): RecordEntry[] {
  const obstacles = {
    branches: createObstacleIndex(),
    notes: createObstacleIndex(),
  };
  for (const node of nodes) {
    obstacles.branches.addObstacle(
      inflateRect(node, LABEL_MARGIN),
      LABEL_WEIGHT,
    );
    listConnectorAreas(node).forEach(rect =>
      obstacles.branches.addObstacle(rect, CONNECTOR_WEIGHT),
    );
  }

  const isOnLeaf = (note: SceneDecoration) => note.node.children.length === 0;
  const sortedNotes = [...decorations].sort(
    (first, second) =>
      Number(isOnLeaf(second)) - Number(isOnLeaf(first)) ||
      first.node.y - second.node.y,
  );
  return sortedNotes.map(note => {
    const rect =
      (isOnLeaf(note) && findAlignedRect(note, obstacles)) ||
      findLowestCostRect(note, obstacles);
    obstacles.notes.addObstacle(rect, NOTE_WEIGHT);
    const noteCenter = getRectCenter(rect);
    const nodeCenter = getRectCenter(note.node);
    return {
      collection: 'decorations',
      record: {
        ...note.record,
        dx: Math.round(noteCenter.x - nodeCenter.x),
        dy: Math.round(noteCenter.y - nodeCenter.y),
      },
    };
  });
}

/** Moves each note to a free position near its node. */
export async function positionNotes(
  document: MapDocument,
): Promise<MapDocument> {
  const expandedEntries = [...document.nodes.values()]
    .filter(record => record.collapsed)
    .map((record): RecordEntry => ({
      collection: 'nodes',
      record: { ...record, collapsed: false },
    }));
  // Hidden notes are positioned for the fully expanded map.
  const tree = getTree(document);
  const expandedTree =
    expandedEntries.length > 0
      ? getTree(applyRecordEntries(document, expandedEntries))
      : tree;
  const scenes = await computeWithFonts(() =>
    Array.from(new Set([expandedTree, tree]), getScene),
  );
  return applyRecordEntries(document, scenes.flatMap(positionVisibleNotes));
}
