import { SELECTION_COLOR } from '@shared/config/mapColors';

import { createPolygonPath } from '../../geometry/paths';
import { addVector } from '../../geometry/points';
import { joinPolylines, listArcLengths } from '../../geometry/polylines';
import {
  getBoundingRect,
  getDistanceToRect,
  getRectCenter,
  inflateRect,
  translateRect,
} from '../../geometry/rects';
import type { Point, Rect } from '../../geometry/types';
import { routeConnector } from '../../layout/connectorRoutes';
import { getConnector } from '../../layout/connectors';
import { measureDecoration } from '../../layout/elements/elementKinds';
import { getInputPort } from '../../layout/nodeGeometry';
import { routeRelationToPoint } from '../../layout/relations/routeRelation';
import type { Scene } from '../../layout/types';
import { createDecorationShape } from '../decorationShapes';
import type { LiveOverlay, SceneOverlay } from '../overlayTypes';
import { createArrowShapes } from '../relationShapes';
import type { Drawable } from '../types';
import { PAINT_MARGIN } from './createNodeDrawable';
import { listHighlightDrawables } from './highlightDrawables';
import { MIN_DETAIL_ZOOM } from './listCanvasDrawables';
import {
  createDrawable,
  createLine,
  type LineStyle,
} from './overlayPrimitives';

const DASHED_LINE: LineStyle = {
  stroke: SELECTION_COLOR,
  strokeWidth: 1.7,
  dashPattern: [5, 5],
};
const DASHED_SECTION_LENGTH = 400;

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
    direction: parent.direction,
    trunkOffset: null,
    spine: null,
  };
  if (parent.metrics.layout === 'balanced') {
    movedNode.direction =
      getRectCenter(movedNode).x < getRectCenter(parent).x ? 'left' : 'right';
  }
  return createDashedSections(
    joinPolylines(
      routeConnector(getConnector(parent, movedNode), getInputPort(movedNode)),
    ),
  );
}

function createSelectionArea({ selectionArea }: LiveOverlay): Drawable[] {
  if (!selectionArea) {
    return [];
  }
  const path = createPolygonPath(selectionArea.outline, true);
  return [
    createDrawable(getBoundingRect(selectionArea.outline), [
      { path, fill: SELECTION_COLOR, opacity: 0.06 },
      { path, ...DASHED_LINE },
    ]),
  ];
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
  if (relationPreview.isReversed) {
    curve.reverse();
  }
  return createDrawable(
    getBoundingRect(curve),
    createArrowShapes(curve, { seed: 0, strength: 0 }),
  );
}

function createDecorationPreview(
  scene: Scene,
  { decorationPreview }: LiveOverlay,
): Drawable | null {
  if (!decorationPreview) {
    return null;
  }
  const { content, position } = decorationPreview;
  const { bounds } = measureDecoration(content, scene);
  return {
    key: JSON.stringify([content, scene.layoutStyle.name]),
    position,
    bounds: inflateRect(translateRect(bounds, position), PAINT_MARGIN),
    opacity: 0.7,
    createShapes: () => ({
      foreground: [
        createDecorationShape(content, { scene, seed: 0, size: bounds }),
      ],
    }),
  };
}

/** Returns the editor's feedback, which is drawn over the map and never exported. */
export function listOverlayDrawables(
  scene: Scene,
  region: Rect,
  overlay: SceneOverlay,
  liveOverlay: LiveOverlay,
  zoom: number,
): Drawable[] {
  const { insertionMarker } = liveOverlay;
  return [
    ...(zoom < MIN_DETAIL_ZOOM
      ? []
      : listHighlightDrawables(scene, region, overlay, liveOverlay)),
    ...createSelectionArea(liveOverlay),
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
