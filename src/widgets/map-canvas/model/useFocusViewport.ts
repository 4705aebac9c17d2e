import { use, useEffectEvent, useLayoutEffect, useRef } from 'react';

import { selectFocusRootId } from '@entities/map/model/documentSlice';
import type { Viewport } from '@entities/scene/lib/geometry/types';
import type { Scene } from '@entities/scene/lib/layout/types';
import { useAppStore } from '@shared/lib/store/hooks';

import { computeAnchorOffset } from '../lib/computeAnchorOffset';
import { computeInitialViewport } from '../lib/computeInitialViewport';
import { CanvasAreaContext } from './CanvasAreaContext';
import type { ViewportController } from './createViewportController';

/** Moves to each focused subtree, and back to the last viewport of the whole map. */
export function useFocusViewport(
  controller: ViewportController,
  scene: Scene,
): void {
  const store = useAppStore();
  const area = use(CanvasAreaContext);
  const previousSceneRef = useRef(scene);
  const mapViewportRef = useRef<Viewport>(null);
  const focusViewportRef = useRef<Viewport>(null);

  const moveViewport = useEffectEvent(() => {
    const viewport = computeInitialViewport(
      scene,
      area,
      mapViewportRef.current ?? controller.getViewport(),
    );
    focusViewportRef.current = scene.tree.root.source && viewport;
    controller.animateViewport(viewport);
  });

  useLayoutEffect(() => {
    const previous = previousSceneRef.current;
    previousSceneRef.current = scene;
    if (previous.root.id === scene.root.id) {
      return;
    }
    if (!previous.tree.root.source) {
      // A review shows the whole map during a focus, and must not replace the value.
      mapViewportRef.current ??= controller.getTargetViewport();
    }
    // Each scene has its root at the origin, so a node of both anchors the transition.
    const anchor = previous.nodesById.get(scene.root.id) ?? previous.root;
    controller.compensateMovement(computeAnchorOffset(anchor, scene));
    moveViewport();
    if (!selectFocusRootId(store.getState())) {
      mapViewportRef.current = null;
    }
  }, [controller, scene, store]);

  // The breadcrumb is measured after the transition has started.
  useLayoutEffect(() => {
    if (controller.getTargetViewport() === focusViewportRef.current) {
      moveViewport();
    }
  }, [controller, area.y]);
}
