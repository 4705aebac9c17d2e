import { useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';

import type { MapDocument } from '@abstract/records/types';
import { getTree } from '@entities/map/lib/buildTree';
import { applyRecordEntries } from '@entities/map/lib/mapDocument';
import { subtractPoints } from '@entities/scene/lib/geometry/points';
import { getRectCenter } from '@entities/scene/lib/geometry/rects';
import type { Point, Rect } from '@entities/scene/lib/geometry/types';
import {
  findCollapseBadgeAt,
  hitTest,
} from '@entities/scene/lib/layout/queries/hitTest';
import type { SceneNode } from '@entities/scene/lib/layout/types';
import { getScene } from '@entities/scene/model/getScene';
import { useScene } from '@entities/scene/model/useScene';
import { useReducedMotion } from '@shared/lib/hooks/useReducedMotion';
import { useDependencies } from '@shared/lib/store/hooks';

import { computePreviewViewport } from '../../lib/computePreviewViewport';
import {
  computeFitViewport,
  computeRevealViewport,
  convertToMapPoint,
  getNextZoom,
  zoomAtPoint,
} from '../../lib/viewportMath';
import { createViewportController } from '../createViewportController';
import type { PreviewContent } from './types';

/** In screen pixels. */
const TAP_TOLERANCE = 14;

type CollapsedById = Record<string, boolean>;

function buildPreviewTree(document: MapDocument, collapsedById: CollapsedById) {
  const entries = Object.entries(collapsedById).flatMap(([id, collapsed]) => {
    const node = document.nodes.get(id);
    return node
      ? { collection: 'nodes' as const, record: { ...node, collapsed } }
      : [];
  });
  return getTree(applyRecordEntries(document, entries));
}

export type Preview = ReturnType<typeof usePreview>;

/** The viewport, selection and folds of a preview. None of them reaches the store. */
export function usePreview(
  { document, changedNodeIds }: PreviewContent,
  area: Rect,
) {
  const { fontStore } = useDependencies();
  const isMotionReduced = useReducedMotion();
  const [controller] = useState(createViewportController);
  const [selectedId, setSelectedId] = useState('');
  const [collapsedById, setCollapsedById] = useState<CollapsedById>({});
  const scene = useScene(
    useMemo(
      () => buildPreviewTree(document, collapsedById),
      [document, collapsedById],
    ),
  );
  const computeViewport = (nodeId = '') =>
    computePreviewViewport(scene, area, scene.nodesById.get(nodeId));

  const resetViewport = useEffectEvent(() =>
    controller.setViewport(computeViewport(selectedId || changedNodeIds[0])),
  );
  useLayoutEffect(() => {
    controller.setEnvironment({ area, isMotionReduced });
    resetViewport();
  }, [controller, area, isMotionReduced, scene.isProvisional]);

  function toggleCollapse(node: SceneNode): void {
    const { id, collapsed } = node.treeNode.record;
    const nextCollapsedById = { ...collapsedById, [id]: !collapsed };
    const nextNode = getScene(
      buildPreviewTree(document, nextCollapsedById),
      fontStore,
    ).nodesById.get(id);
    setCollapsedById(nextCollapsedById);
    controller.compensateMovement(subtractPoints(nextNode ?? node, node));
  }

  return {
    controller,
    scene,
    selectedNode: scene.nodesById.get(selectedId),
    toggleCollapse,
    selectNode: (node: SceneNode) => {
      setSelectedId(node.id);
      controller.animateViewport(
        computeRevealViewport(controller.getTargetViewport(), node, area),
      );
    },
    selectNextChange: () => {
      const nodeIds = changedNodeIds.filter(id => scene.nodesById.has(id));
      const nodeId = nodeIds[nodeIds.indexOf(selectedId) + 1] ?? nodeIds[0];
      setSelectedId(nodeId ?? '');
      controller.animateViewport(computeViewport(nodeId));
    },
    handleTap: (screenPoint: Point) => {
      const viewport = controller.getViewport();
      const point = convertToMapPoint(viewport, screenPoint);
      const tolerance = TAP_TOLERANCE / viewport.zoom;
      const collapsedNode = findCollapseBadgeAt(scene, point, tolerance);
      if (collapsedNode) {
        toggleCollapse(collapsedNode);
      } else {
        setSelectedId(
          hitTest(scene, point, tolerance, viewport.zoom)?.id ?? '',
        );
      }
    },
    stepZoom: (direction: -1 | 1) => {
      const viewport = controller.getTargetViewport();
      const zoom = getNextZoom(viewport.zoom, direction);
      controller.animateViewport(
        zoomAtPoint(viewport, getRectCenter(area), zoom),
      );
    },
    fitScene: () => controller.animateViewport(computeFitViewport(scene, area)),
  };
}
