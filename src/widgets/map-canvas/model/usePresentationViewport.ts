import { use, useEffect, useEffectEvent } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { getRectCenter } from '@entities/scene/lib/geometry/rects';
import type { Scene } from '@entities/scene/lib/layout/types';
import { planSlides } from '@features/present-map/lib/planSlides';
import { getSlideZoomRange } from '@features/present-map/lib/slideZoom';
import {
  selectIsPresenting,
  selectPresentation,
  selectSlide,
  setSlides,
} from '@features/present-map/model/presentationSlice';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';

import { alignPoints, getFitZoom } from '../lib/viewportMath';
import { CanvasAreaContext } from './CanvasAreaContext';
import type { ViewportController } from './createViewportController';

export const SLIDE_TRANSITION_MS = 600;

/** Plans the slides for the canvas area, moves to each, and restores the viewport afterwards. */
export function usePresentationViewport(
  controller: ViewportController,
  scene: Scene,
): void {
  const dispatch = useAppDispatch();
  const area = use(CanvasAreaContext);
  const frame = useSafeAreaFrame();
  const isPresenting = useAppSelector(selectIsPresenting);
  const slide = useAppSelector(selectSlide);
  const { moveCount } = useAppSelector(selectPresentation);
  const getFrame = useEffectEvent(() => frame);

  useEffect(() => {
    if (!isPresenting) {
      return;
    }
    const viewport = controller.getTargetViewport();
    const startFrame = getFrame();
    return () => {
      const { width, height } = getFrame();
      controller.setViewport(viewport);
      // `useViewportRestoration` keeps the centre through each change of width.
      if (width !== startFrame.width) {
        controller.panViewport({
          x: (width - startFrame.width) / 2,
          y: (height - startFrame.height) / 2,
        });
      }
    };
  }, [controller, isPresenting]);

  useEffect(() => {
    if (isPresenting) {
      dispatch(setSlides(planSlides(scene, controller.getArea())));
    }
  }, [controller, dispatch, isPresenting, scene, area]);

  useEffect(() => {
    if (slide) {
      const slideArea = controller.getArea();
      const zoom = Math.min(
        getFitZoom(slide.bounds, slideArea),
        getSlideZoomRange(slideArea).maxZoom,
      );
      controller.animateViewport(
        alignPoints(
          getRectCenter(slide.bounds),
          getRectCenter(slideArea),
          zoom,
        ),
        { durationMs: SLIDE_TRANSITION_MS },
      );
    }
  }, [controller, slide, moveCount]);
}
