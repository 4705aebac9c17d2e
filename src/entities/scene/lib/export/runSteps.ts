import type { ProgressOptions } from './types';

const TIME_SLICE_MS = 60;

/** Calls `runStep` for each index, and yields to the event loop between time slices. */
export async function runSteps(
  stepCount: number,
  runStep: (index: number) => void,
  { onProgress, signal }: ProgressOptions,
): Promise<void> {
  let sliceStartTime = Date.now();
  for (let index = 0; index < stepCount; index++) {
    if (signal?.aborted) {
      throw new Error(
        `Export aborted at step ${index} of stepCount ${stepCount}`,
      );
    }
    runStep(index);
    if (Date.now() - sliceStartTime > TIME_SLICE_MS) {
      onProgress?.((index + 1) / stepCount);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
  }
  onProgress?.(1);
}
