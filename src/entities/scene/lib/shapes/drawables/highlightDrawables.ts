import { normalizeElements } from '@abstract/records/drawings';
import type { ElementReference } from '@abstract/records/tree';
import {
  CHANGE_COLORS,
  MARKER_COLOR_VALUES,
  SELECTION_COLOR,
} from '@shared/config/mapColors';

import { createRoundedRectPath } from '../../geometry/paths';
import { ORIGIN } from '../../geometry/points';
import { sampleCurve } from '../../geometry/polylines';
import {
  createCenteredRect,
  getRectCenter,
  inflateRect,
} from '../../geometry/rects';
import type { Rect } from '../../geometry/types';
import { getElementDefinition } from '../../layout/elements/elementKinds';
import { isRoot } from '../../layout/nodeGeometry';
import { findElement } from '../../layout/queries/findElements';
import {
  listNodesInRect,
  listSubtreesInRect,
} from '../../layout/queries/findNodes';
import type { Scene } from '../../layout/types';
import { createLoopPath, createRingPath } from '../loopShapes';
import type { LiveOverlay, SceneOverlay } from '../overlayTypes';
import type { Drawable } from '../types';
import { PAINT_MARGIN } from './createNodeDrawable';
import {
  createDrawable,
  createLine,
  type LineStyle,
} from './overlayPrimitives';

type HighlightStyle = { line: LineStyle; fill: string; fillOpacity: number };

const HOVER_STYLE: HighlightStyle = {
  line: {},
  fill: SELECTION_COLOR,
  fillOpacity: 0.06,
};
const SELECTION_STYLE: HighlightStyle = {
  line: { stroke: SELECTION_COLOR, strokeWidth: 1.8 },
  fill: SELECTION_COLOR,
  fillOpacity: 0.07,
};
const TARGET_STYLE: HighlightStyle = {
  line: { stroke: SELECTION_COLOR, strokeWidth: 2.8 },
  fill: SELECTION_COLOR,
  fillOpacity: 0.16,
};
const SEARCH_STYLE: HighlightStyle = {
  line: { stroke: '#D97B06', strokeWidth: 2.4 },
  fill: MARKER_COLOR_VALUES.yellow,
  fillOpacity: 0.22,
};
const REMOVED_STYLE: HighlightStyle = {
  line: {
    stroke: CHANGE_COLORS.removed,
    strokeWidth: 2.6,
    dashPattern: [7, 6],
  },
  fill: CHANGE_COLORS.removed,
  fillOpacity: 0.12,
};
const EDITED_STYLE: HighlightStyle = {
  ...SEARCH_STYLE,
  line: { stroke: CHANGE_COLORS.edited, strokeWidth: 2 },
};
const OUTLINE_MARGIN = 4;
const ROOT_OUTLINE_MARGIN = 11;
const OUTLINE_RADIUS = 9;

function createHighlight(
  scene: Scene,
  reference: ElementReference,
  { line, fill, fillOpacity }: HighlightStyle,
): Drawable | null {
  const element = findElement(scene, reference);
  if (!element) {
    return null;
  }
  if (element.kind === 'relation') {
    return createLine(sampleCurve(element.getRoute().curve), {
      stroke: fill,
      strokeWidth: 13,
      opacity: 0.2 + fillOpacity,
    });
  }
  const definition = getElementDefinition(element);
  const bounds = definition.getBounds(element);
  const box = createCenteredRect(ORIGIN, bounds);
  const outline = inflateRect(box, OUTLINE_MARGIN);
  const path =
    element.kind === 'node' && isRoot(element)
      ? createLoopPath(inflateRect(box, ROOT_OUTLINE_MARGIN), scene.root.style)
      : createRoundedRectPath(
          outline,
          Math.min(OUTLINE_RADIUS, outline.width / 2, outline.height / 2),
        );
  // A tint would discolour solid ink.
  const fillPath =
    element.kind === 'node' && element.style.textColor === 'onInk'
      ? createRingPath(box, ROOT_OUTLINE_MARGIN, element.style)
      : path;
  return createDrawable(bounds, [
    {
      ...getRectCenter(bounds),
      rotation: definition.getRotation?.(element) ?? 0,
      children: [
        { path: fillPath, fill, opacity: fillOpacity },
        { path, ...line },
      ],
    },
  ]);
}

/** Reads only `region`, so the cost does not grow with the selection. */
function listSelectedElements(
  scene: Scene,
  region: Rect,
  { selectedIds, searchMatch, draggedElement }: SceneOverlay,
): ElementReference[] {
  if (!selectedIds?.size || draggedElement) {
    return [];
  }
  const area = inflateRect(region, PAINT_MARGIN);
  // The frame of a drawing also crosses regions that none of its strokes does.
  const decorations = listSubtreesInRect(scene.root, area).flatMap(
    ({ metrics }) =>
      metrics.decorations.map(
        ({ record }) => ({ kind: 'decoration', id: record.id }) as const,
      ),
  );
  return normalizeElements(
    scene.tree.decorations,
    [
      ...listNodesInRect(scene, area),
      ...decorations,
      ...scene.relations,
    ].filter(({ id }) => selectedIds.has(id) && id !== searchMatch?.id),
  );
}

/** Returns the frames of the hovered, found, selected and targeted elements. */
export function listHighlightDrawables(
  scene: Scene,
  region: Rect,
  overlay: SceneOverlay,
  { hoveredNodeId, targetNodeId, selectionArea }: LiveOverlay,
): Drawable[] {
  const highlightNode = (
    id: string | null | undefined,
    style: HighlightStyle,
  ) => (id ? createHighlight(scene, { kind: 'node', id }, style) : null);
  const highlightElements = (
    selectedIds: ReadonlySet<string> | undefined,
    style: HighlightStyle,
  ) =>
    listSelectedElements(scene, region, { selectedIds })
      .filter(({ id }) => !overlay.selectedIds?.has(id))
      .map(element => createHighlight(scene, element, style));
  const { searchMatch } = overlay;
  return [
    ...highlightElements(overlay.removedIds, REMOVED_STYLE),
    ...highlightElements(overlay.editedIds, EDITED_STYLE),
    highlightNode(hoveredNodeId, HOVER_STYLE),
    searchMatch ? createHighlight(scene, searchMatch, SEARCH_STYLE) : null,
    ...listSelectedElements(scene, region, overlay)
      .concat(selectionArea?.elements ?? [])
      .map(element => createHighlight(scene, element, SELECTION_STYLE)),
    highlightNode(targetNodeId, TARGET_STYLE),
  ].filter(drawable => drawable !== null);
}
