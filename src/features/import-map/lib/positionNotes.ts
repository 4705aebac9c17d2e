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
  Point,
  Rect,
  Scene,
  SceneNode,
} from '@entities/scene/model/types';

import { createObstacleIndex } from './createObstacleIndex';

// A position costs its gap from the node, in pixels, plus each covered area times its weight.
const LABEL_WEIGHT = 4;
const NOTE_WEIGHT = 0.5;
const CONNECTOR_WEIGHT = 0.02;

const LABEL_MARGIN = 6;
const GAPS = [8, 24, 48, 80, 120, 170, 230, 300, 380, 470, 570];

/** Points on the unit square, with the middle of each side before its corners. */
const DIRECTIONS: Point[] = [0, 0.33, -0.33, 0.67, -0.67, 1].flatMap(offset => [
  { x: 1, y: offset },
  { x: -1, y: -offset },
  { x: -offset, y: 1 },
  { x: offset, y: -1 },
]);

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
  const obstacles = createObstacleIndex();
  for (const node of nodes) {
    obstacles.addObstacle(inflateRect(node, LABEL_MARGIN), LABEL_WEIGHT);
    listConnectorAreas(node).forEach(rect =>
      obstacles.addObstacle(rect, CONNECTOR_WEIGHT),
    );
  }

  return decorations.map(({ record, node, bounds }) => {
    const center = getRectCenter(node);
    const { width, height } = bounds;
    let best = { cost: Infinity, dx: record.dx, dy: record.dy, rect: bounds };
    for (const gap of GAPS) {
      for (const direction of DIRECTIONS) {
        if (gap >= best.cost) {
          break;
        }
        const dx = Math.round(direction.x * ((node.width + width) / 2 + gap));
        const dy = Math.round(direction.y * ((node.height + height) / 2 + gap));
        const rect = {
          x: center.x + dx - width / 2,
          y: center.y + dy - height / 2,
          width,
          height,
        };
        const cost = gap + obstacles.measureOverlap(rect);
        if (cost < best.cost) {
          best = { cost, dx, dy, rect };
        }
      }
    }
    obstacles.addObstacle(best.rect, NOTE_WEIGHT);
    return {
      collection: 'decorations',
      record: { ...record, dx: best.dx, dy: best.dy },
    };
  });
}

/** Moves each note to the position near its node that covers the least. */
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
