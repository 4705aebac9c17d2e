import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import {
  selectImmersiveMode,
  selectViewportRequest,
} from '@entities/editor/model/editorSlice';
import { selectPrimaryElement } from '@entities/editor/model/selectionSelectors';
import { subtractPoints } from '@entities/scene/lib/geometry/points';
import { containsRect } from '@entities/scene/lib/geometry/rects';
import type { Scene } from '@entities/scene/lib/layout/types';
import { useAppSelector, useAppStore } from '@shared/lib/store/hooks';

import { computeInitialViewport } from '../lib/computeInitialViewport';
import { computeRevealViewport, convertToMapRect } from '../lib/viewportMath';
import { applyViewportRequest } from './applyViewportRequest';
import type { ViewportController } from './createViewportController';
import { selectStoredViewport, storeViewport } from './storedViewports';

const STORE_DELAY_MS = 500;

/** Opens a map at its last viewport, and keeps its centre through a rotation. */
export function useViewportRestoration(
  controller: ViewportController,
  scene: Scene,
  isPreviewing: boolean,
): void {
  const store = useAppStore();
  const { width, height } = useSafeAreaFrame();
  const screenCenter = { x: width / 2, y: height / 2 };
  const screenCenterRef = useRef(screenCenter);
  const initialViewportRef = useRef(controller.getTargetViewport());
  const mapId = scene.tree.map.id;
  const isImmersive = useAppSelector(selectImmersiveMode) !== null;
  const isTemporary = isPreviewing || isImmersive || !!scene.tree.root.source;

  const updateViewport = useEffectEvent(() => {
    const state = store.getState();
    const request = selectViewportRequest(state);
    const offset = subtractPoints(screenCenter, screenCenterRef.current);
    screenCenterRef.current = screenCenter;
    if (controller.getTargetViewport() === initialViewportRef.current) {
      const area = controller.getArea();
      const node = scene.nodesById.get(selectPrimaryElement(state)?.id ?? '');
      const viewport = computeInitialViewport(
        scene,
        area,
        selectStoredViewport(state, mapId, screenCenter),
      );
      const isRevealed =
        node?.parent && !containsRect(convertToMapRect(viewport, area), node);
      initialViewportRef.current = viewport;
      controller.setViewport(
        isRevealed ? computeRevealViewport(viewport, node, area) : viewport,
      );
    } else if (offset.x !== 0) {
      controller.panViewport(offset);
    } else if (request?.kind === 'center') {
      applyViewportRequest(controller, request, scene);
    }
  });

  const storeMovedViewport = useEffectEvent(() => {
    const viewport = controller.getTargetViewport();
    if (!isTemporary && viewport !== initialViewportRef.current) {
      store.dispatch(storeViewport(mapId, viewport, screenCenterRef.current));
    }
  });
  useLayoutEffect(() => {
    const unsubscribe = controller.subscribeDebounced(
      storeMovedViewport,
      STORE_DELAY_MS,
    );
    return () => {
      unsubscribe();
      storeMovedViewport();
    };
  }, [controller]);

  // A change of height alone can be the soft keyboard.
  useLayoutEffect(() => updateViewport(), [scene.isProvisional, width]);
}
