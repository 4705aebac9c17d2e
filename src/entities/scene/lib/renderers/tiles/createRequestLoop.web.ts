import { shallowEqual } from 'react-redux';

import type { Size } from '../../geometry/types';
import { MIN_DETAIL_ZOOM } from '../../shapes/drawables/listCanvasDrawables';
import { rasterizeInWorker } from '../blocks/rasterizeInWorker.web';
import {
  fitsMainThread,
  rasterizeOnMainThread,
} from '../blocks/rasterizeOnMainThread.web';
import type { Block } from '../blocks/types';
import { setScenePending } from '../pendingScenes';
import { createCompositor } from './createCompositor.web';
import type { CompositorInput } from './createSourceCache';

export type Frame = { input: CompositorInput; size: Size; isZooming: boolean };

/** Exceeds the interval between keystrokes, and the time that a phone takes to mount the bars. */
const PREFETCH_DELAY_MS = 600;

/**
 * Rasterizes the latest frame and then the tiles around it, one request at a
 * time. `container` is `aria-busy` while its visible tiles are out of date.
 * After a failure it repeats the frame once, and no longer uses the worker.
 */
export function createRequestLoop(container: HTMLElement) {
  const compositor = createCompositor(container);
  let latestFrame: Frame | undefined;
  let requestedFrame: Frame | undefined;
  let isRunning = false;
  let hasFailed = false;
  let prefetchTimeoutId: number | undefined;

  const setBusyState = (isBusy: boolean) => {
    if (container.getAttribute('aria-busy') !== String(isBusy)) {
      container.setAttribute('aria-busy', String(isBusy));
    }
  };

  const reportPendingScene = () =>
    setScenePending(
      container,
      isRunning &&
        !!latestFrame &&
        latestFrame.input.scene !== compositor.getShownInput()?.scene,
    );

  const showBlocks = async (blocks: Block[], usesMainThread = false) => {
    const bitmaps = await (usesMainThread || hasFailed || blocks.length === 0
      ? rasterizeOnMainThread(blocks)
      : rasterizeInWorker(blocks));
    if (latestFrame) {
      compositor.commitPlan(bitmaps);
      compositor.moveTiles(latestFrame.input, latestFrame.size);
    }
  };

  const showFrame = async (
    { input, size, isZooming }: Frame,
    isImmediate: boolean,
  ) => {
    const shownInput = compositor.getShownInput();
    const blocks = compositor.planFrame(input, size, isZooming);
    if (blocks.length > 0) {
      setBusyState(true);
    }
    // The bars mount during the first frame, a zoom must stay smooth, and an
    // overview has the lines of the whole map in one drawable.
    const prefersWorker =
      !shownInput || isZooming || input.viewport.zoom < MIN_DETAIL_ZOOM;
    await showBlocks(
      blocks,
      isImmediate || (!prefersWorker && fitsMainThread(blocks)),
    );
    // The next edit would discard the prefetched tiles.
    if (input.scene !== shownInput?.scene) {
      clearTimeout(prefetchTimeoutId);
      prefetchTimeoutId = window.setTimeout(() => {
        prefetchTimeoutId = undefined;
        void runRequests();
      }, PREFETCH_DELAY_MS);
    }
  };

  /**
   * The tiles omit the label under the text input. If the input has left it,
   * the label is restored at once, since `frame` may have to wait for the worker.
   */
  const findLabelFrame = (frame: Frame): Frame | undefined => {
    const { input } = frame;
    const shownInput = compositor.getShownInput();
    return shownInput?.overlay.editedElement &&
      shownInput.overlay.editedElement.id !== input.overlay.editedElement?.id
      ? {
          ...frame,
          input: {
            ...shownInput,
            overlay: { ...shownInput.overlay, editedElement: null },
          },
        }
      : undefined;
  };

  async function runRequests(): Promise<void> {
    if (isRunning) {
      return;
    }
    isRunning = true;
    try {
      while (latestFrame) {
        reportPendingScene();
        if (latestFrame !== requestedFrame) {
          requestedFrame = findLabelFrame(latestFrame) ?? latestFrame;
          await showFrame(requestedFrame, requestedFrame !== latestFrame);
          continue;
        }
        setBusyState(latestFrame.isZooming);
        const blocks =
          latestFrame.isZooming || prefetchTimeoutId
            ? []
            : compositor.planPrefetch();
        if (blocks.length === 0) {
          return;
        }
        await showBlocks(blocks);
      }
    } catch (error) {
      // The planned tiles will not arrive, so the next frame draws everything.
      compositor.clear();
      if (!hasFailed) {
        hasFailed = true;
        requestedFrame = undefined;
        queueMicrotask(() => void runRequests());
      }
      throw error;
    } finally {
      isRunning = false;
      reportPendingScene();
    }
  }

  setBusyState(true);

  return {
    setFrame(frame: Frame): void {
      const { scene, viewport } = frame.input;
      if (
        scene === latestFrame?.input.scene &&
        !shallowEqual(viewport, latestFrame.input.viewport)
      ) {
        // A pan needs the surrounding tiles now.
        clearTimeout(prefetchTimeoutId);
        prefetchTimeoutId = undefined;
      }
      latestFrame = frame;
      compositor.moveTiles(frame.input, frame.size);
      if (isRunning) {
        setBusyState(true);
        reportPendingScene();
      }
      void runRequests();
    },
    dispose(): void {
      latestFrame = undefined;
      reportPendingScene();
      compositor.clear();
      container.replaceChildren();
    },
  };
}
