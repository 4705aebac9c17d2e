import { useEffect, useMemo, useState } from 'react';

import type { MapTree } from '@abstract/records/tree';
import type { SceneOverlay } from '@entities/scene/lib/shapes/overlayTypes';
import { useReducedMotion } from '@shared/lib/hooks/useReducedMotion';
import { useAppSelector } from '@shared/lib/store/hooks';

import { createInkTimeline } from '../lib/createInkTimeline';
import { selectSlide } from './presentationSlice';

/** Draws the nodes of each slide, starting `delayMs` after it is selected. */
export function useInkProgress(
  tree: MapTree,
  delayMs: number,
): SceneOverlay['getInkProgress'] {
  const slide = useAppSelector(selectSlide);
  const isMotionReduced = useReducedMotion();
  const timeline = useMemo(
    () =>
      slide && !slide.isOverview
        ? createInkTimeline(tree, slide.nodeIds)
        : undefined,
    [tree, slide],
  );
  const key = slide?.key;
  const durationMs = isMotionReduced ? undefined : timeline?.durationMs;
  const [frame, setFrame] = useState({ key, timeRatio: 0 });
  if (frame.key !== key) {
    setFrame({ key, timeRatio: 0 });
  }

  useEffect(() => {
    if (!durationMs) {
      return;
    }
    const startTime = Date.now() + delayMs;
    const drawFrame = () => {
      const timeRatio = Math.min(1, (Date.now() - startTime) / durationMs);
      if (timeRatio > 0) {
        setFrame({ key, timeRatio });
      }
      if (timeRatio < 1) {
        requestId = requestAnimationFrame(drawFrame);
      }
    };
    let requestId = requestAnimationFrame(drawFrame);
    return () => cancelAnimationFrame(requestId);
  }, [key, delayMs, durationMs]);

  const timeRatio = durationMs ? frame.timeRatio : 1;
  return useMemo(
    () =>
      timeline && ((nodeId: string) => timeline.getProgress(nodeId, timeRatio)),
    [timeline, timeRatio],
  );
}
