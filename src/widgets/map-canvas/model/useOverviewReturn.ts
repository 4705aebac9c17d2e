import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import { selectEditedElement } from '@entities/editor/model/editorSlice';
import { selectPrimaryElement } from '@entities/editor/model/selectionSelectors';
import type { Rect } from '@entities/scene/lib/geometry/types';
import type { Scene } from '@entities/scene/lib/layout/types';
import { hasHardwareKeyboard } from '@shared/lib/keyboard/hasHardwareKeyboard';
import { useAppSelector, useAppStore } from '@shared/lib/store/hooks';

import {
  computeReturnViewport,
  findOverview,
  type Overview,
} from '../lib/overviews';
import { MIN_LEGIBLE_ZOOM } from '../lib/viewportMath';
import type { ViewportController } from './createViewportController';

/** Has hardly moved when a second Enter starts the next node. */
const KEYBOARD_TRANSITION = { durationMs: 900, hasSlowStart: true };

/**
 * Returns to the overview from which a text edit zoomed in, unless the user has
 * zoomed since or ends the edit by selecting another element.
 */
export function useOverviewReturn(
  controller: ViewportController,
  scene: Scene,
  area: Rect,
): void {
  const store = useAppStore();
  const editedId = useAppSelector(selectEditedElement)?.id;
  const overviewRef = useRef<Overview>(null);
  const previousRef = useRef({ scene, editedId });

  const handleEditChange = useEffectEvent(() => {
    const previous = previousRef.current;
    const viewport = controller.getTargetViewport();
    if (viewport.zoom !== MIN_LEGIBLE_ZOOM) {
      overviewRef.current = editedId
        ? findOverview(previous.scene, viewport, area)
        : null;
    }
    const selectedId = selectPrimaryElement(store.getState())?.id;
    const editedNode = previous.scene.nodesById.get(previous.editedId ?? '');
    // After Add, the selection returns to the parent.
    const selectsOtherElement = ![
      undefined,
      previous.editedId,
      editedNode?.parent?.id,
    ].includes(selectedId);
    if (overviewRef.current && !editedId && !selectsOtherElement) {
      controller.animateViewport(
        computeReturnViewport(scene, overviewRef.current),
        hasHardwareKeyboard() ? KEYBOARD_TRANSITION : {},
      );
      overviewRef.current = null;
    }
  });
  useLayoutEffect(() => handleEditChange(), [editedId]);

  useLayoutEffect(() => {
    previousRef.current = { scene, editedId };
  }, [scene, editedId]);
}
