import { use, useEffect, useEffectEvent } from 'react';

import {
  selectCurrentItem,
  selectRound,
} from '@entities/review/model/reviewSlice';
import type { Scene } from '@entities/scene/lib/layout/types';
import {
  selectIsRevealed,
  selectIsReviewing,
} from '@features/review-map/model/roundSelectors';
import { useAppSelector, useAppStore } from '@shared/lib/store/hooks';

import { computeQuestionViewport } from '../lib/computeQuestionViewport';
import { computeFitViewport } from '../lib/viewportMath';
import { CanvasAreaContext } from './CanvasAreaContext';
import type { ViewportController } from './createViewportController';

/** Moves to each question of a round, and to the reviewed subtree after the last one. */
export function useReviewViewport(
  controller: ViewportController,
  scene: Scene,
): void {
  const store = useAppStore();
  const area = use(CanvasAreaContext);
  const isReviewing = useAppSelector(selectIsReviewing);
  const isRevealed = useAppSelector(selectIsRevealed);
  const item = useAppSelector(state =>
    isReviewing ? selectCurrentItem(state) : undefined,
  );

  const moveViewport = useEffectEvent(() => {
    const address = item ?? selectRound(store.getState()).scope;
    const node = address && scene.nodesById.get(address.nodeId);
    controller.animateViewport(
      item && node
        ? computeQuestionViewport(node, controller.getArea(), isRevealed)
        : computeFitViewport(
            node?.parent ? { bounds: node.subtreeBounds } : scene,
            controller.getArea(),
          ),
    );
  });
  useEffect(() => {
    if (isReviewing) {
      moveViewport();
    }
  }, [isReviewing, item, isRevealed, area, scene.textEngine]);
}
