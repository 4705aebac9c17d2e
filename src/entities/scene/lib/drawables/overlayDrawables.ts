import type { ElementReference } from '@abstract/records/tree';
import { MARKER_COLOR_VALUES, SELECTION_COLOR } from '@shared/config/mapColors';

import type {
  LiveOverlay,
  Point,
  Rect,
  Scene,
  SceneOverlay,
} from '../../model/types';
import { getRecordSeed } from '../geometry/noise';
import { createRoundedRectPath, createSmoothPath } from '../geometry/paths';
import { addVector, ORIGIN } from '../geometry/points';
import {
  joinPolylines,
  listArcLengths,
  sampleCurve,
} from '../geometry/polylines';
import {
  createCenteredRect,
  getBoundingRect,
  getDistanceToRect,
  getRectCenter,
  inflateRect,
} from '../geometry/rects';
import { getConnector, routeConnector } from '../layout/connectorRoutes';
import {
  getDecorationBounds,
  getNoteRotation,
} from '../layout/layoutDecorations';
import { getInputPort } from '../layout/nodeGeometry';
import { routeRelationToPoint } from '../layout/routeRelation';
import { findDecoration, findRelation } from '../queries/findElements';
import { getElementBounds } from '../queries/getElementBounds';
import { createDecorationShape } from '../shapes/decorationShapes';
import { createLoopPath } from '../shapes/loopShapes';
import { createArrowShapes } from '../shapes/relationShapes';
import type { Drawable, PathShape, Shape } from '../shapes/types';
import { PAINT_MARGIN } from './createNodeDrawable';

type LineStyle = Omit<PathShape, 'path'> & { opacity?: number };
type HighlightStyle = { line: LineStyle; fill: string; fillOpacity: number };

const DASHED_LINE: LineStyle = {
  stroke: SELECTION_COLOR,
  strokeWidth: 1.7,
  dashPattern: [5, 5],
};
const HOVER_STYLE: HighlightStyle = {
  line: {},
  fill: SELECTION_COLOR,
  fillOpacity: 0.06,
};
const SELECTION_STYLE: HighlightStyle = {
  line: DASHED_LINE,
  fill: SELECTION_COLOR,
  fillOpacity: 0,
};
const TARGET_STYLE: HighlightStyle = {
  line: { stroke: SELECTION_COLOR, strokeWidth: 2 },
  fill: SELECTION_COLOR,
  fillOpacity: 0.1,
};
const SEARCH_STYLE: HighlightStyle = {
  line: { stroke: '#D97B06', strokeWidth: 2.4 },
  fill: MARKER_COLOR_VALUES.yellow,
  fillOpacity: 0.22,
};
const OUTLINE_MARGIN = 4;
const ROOT_OUTLINE_MARGIN = 11;
const OUTLINE_RADIUS = 9;
const DASHED_SECTION_LENGTH = 400;

/** Overlay shapes are few and small, so their content serves as the key. */
function createDrawable(bounds: Rect, shapes: Shape[]): Drawable {
  return {
    key: JSON.stringify(shapes),
    position: ORIGIN,
    bounds: inflateRect(bounds, PAINT_MARGIN),
    createShapes: () => ({ foreground: shapes }),
  };
}

function createLine(points: Point[], style: LineStyle): Drawable {
  return createDrawable(getBoundingRect(points), [
    { path: createSmoothPath(points), ...style },
  ]);
}

/** Skia dashes all of a path for each tile, so a long line is split into sections. */
function createDashedSections(points: Point[]): Drawable[] {
  const arcLengths = listArcLengths(points);
  const endIndex = arcLengths.findIndex(
    length => length > DASHED_SECTION_LENGTH,
  );
  if (endIndex < 0 || endIndex === points.length - 1) {
    return [createLine(points, DASHED_LINE)];
  }
  return [
    createLine(points.slice(0, endIndex + 1), DASHED_LINE),
    ...createDashedSections(points.slice(endIndex)),
  ];
}

function createHighlight(
  scene: Scene,
  element: ElementReference,
  { line, fill, fillOpacity }: HighlightStyle,
): Drawable | null {
  const relation =
    element.kind === 'relation' && findRelation(scene, element.id);
  if (relation) {
    return createLine(sampleCurve(relation.getRoute().curve), {
      stroke: fill,
      strokeWidth: 13,
      opacity: 0.2 + fillOpacity,
    });
  }
  const bounds = getElementBounds(scene, element);
  if (!bounds) {
    return null;
  }
  const record =
    element.kind === 'decoration'
      ? findDecoration(scene, element.id)?.record
      : undefined;
  const box = createCenteredRect(ORIGIN, bounds);
  const outline = inflateRect(box, OUTLINE_MARGIN);
  const path =
    element.id === scene.root.id
      ? createLoopPath(inflateRect(box, ROOT_OUTLINE_MARGIN))
      : createRoundedRectPath(
          outline,
          Math.min(OUTLINE_RADIUS, outline.width / 2, outline.height / 2),
        );
  return createDrawable(bounds, [
    {
      ...getRectCenter(bounds),
      rotation:
        record?.kind === 'note' ? getNoteRotation(getRecordSeed(record)) : 0,
      children: [
        { path, fill, opacity: fillOpacity },
        { path, ...line },
      ],
    },
  ]);
}

function createDragConnector(
  scene: Scene,
  { draggedElement }: SceneOverlay,
  { dragParentId, dragOffset }: LiveOverlay,
): Drawable[] {
  const node = draggedElement && scene.nodesById.get(draggedElement.id);
  const parent = dragParentId && scene.nodesById.get(dragParentId);
  if (!node || !parent || !dragOffset) {
    return [];
  }
  const movedNode = {
    ...node,
    ...addVector(node, dragOffset),
    trunkOffset: null,
  };
  if (parent !== scene.root) {
    movedNode.direction = parent.direction;
  } else if (scene.tree.map.layout === 'balanced') {
    movedNode.direction =
      getRectCenter(movedNode).x < getRectCenter(parent).x ? 'left' : 'right';
  }
  return createDashedSections(
    joinPolylines(
      routeConnector(getConnector(parent, movedNode), getInputPort(movedNode)),
    ),
  );
}

function createRelationPreview(
  scene: Scene,
  { relationPreview }: LiveOverlay,
): Drawable | null {
  const node =
    relationPreview && scene.nodesById.get(relationPreview.fromNodeId);
  if (!node || getDistanceToRect(relationPreview.end, node) < PAINT_MARGIN) {
    return null;
  }
  const curve = routeRelationToPoint(node, relationPreview.end);
  return createDrawable(
    getBoundingRect(curve),
    createArrowShapes(curve, { seed: 0, strength: 0 }),
  );
}

function createDecorationPreview(
  { textEngine }: Scene,
  { decorationPreview }: LiveOverlay,
): Drawable | null {
  if (!decorationPreview) {
    return null;
  }
  const { content, position } = decorationPreview;
  return {
    key: JSON.stringify(content),
    position,
    bounds: inflateRect(
      getDecorationBounds(content, position, textEngine.measureText),
      PAINT_MARGIN,
    ),
    opacity: 0.7,
    createShapes: () => ({
      foreground: [createDecorationShape(content, 0, textEngine)],
    }),
  };
}

/** Returns the editor's feedback, which is drawn over the map and never exported. */
export function listOverlayDrawables(
  scene: Scene,
  overlay: SceneOverlay,
  liveOverlay: LiveOverlay,
): Drawable[] {
  const { selection, searchMatch, draggedElement } = overlay;
  const { hoveredNodeId, targetNodeId, insertionMarker } = liveOverlay;
  const showsSelection =
    selection && !draggedElement && selection.id !== searchMatch?.id;
  return [
    hoveredNodeId
      ? createHighlight(scene, { kind: 'node', id: hoveredNodeId }, HOVER_STYLE)
      : null,
    searchMatch ? createHighlight(scene, searchMatch, SEARCH_STYLE) : null,
    showsSelection ? createHighlight(scene, selection, SELECTION_STYLE) : null,
    targetNodeId
      ? createHighlight(scene, { kind: 'node', id: targetNodeId }, TARGET_STYLE)
      : null,
    insertionMarker
      ? createLine([insertionMarker.start, insertionMarker.end], {
          stroke: SELECTION_COLOR,
          strokeWidth: 10,
          opacity: 0.25,
        })
      : null,
    ...createDragConnector(scene, overlay, liveOverlay),
    createRelationPreview(scene, liveOverlay),
    createDecorationPreview(scene, liveOverlay),
  ].filter(drawable => drawable !== null);
}
