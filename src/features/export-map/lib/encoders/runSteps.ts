import { yieldToEventLoop } from '@shared/lib/yieldToEventLoop';

import type { ProgressOptions } from './types';

const TIME_SLICE_MS = 12;
/** Each report renders the progress bar. */
const PROGRESS_INTERVAL_MS = 100;

/** Calls `runStep` for each index, and yields to the event loop between time slices. */
export async function runSteps(
  stepCount: number,
  runStep: (index: number) => void | Promise<void>,
  { onProgress, signal }: ProgressOptions,
): Promise<void> {
  let sliceStartTime = Date.now();
  let reportTime = sliceStartTime;
  for (let index = 0; index < stepCount; index++) {
    if (signal?.aborted) {
      throw new Error(
        `Export aborted at step ${index} of stepCount ${stepCount}`,
      );
    }
    await runStep(index);
    if (Date.now() - reportTime > PROGRESS_INTERVAL_MS) {
      onProgress?.((index + 1) / stepCount);
      reportTime = Date.now();
    }
    if (Date.now() - sliceStartTime > TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartTime = Date.now();
    }
  }
  onProgress?.(1);
}
