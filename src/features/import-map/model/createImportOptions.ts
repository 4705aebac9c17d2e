import type { InputFile } from '@shared/services/files/types';

import type { ImportOptions, ImportState } from './types';

const PROGRESS_INTERVAL_MS = 100;
/** Smaller input shows no progress dialog unless it takes longer than the interval. */
const LARGE_FILE_BYTE_COUNT = 100_000;

/** Connects an import of `files` to its dialog. Call `clearTimer` when it ends. */
export function createImportOptions(
  files: InputFile[],
  controller: AbortController,
  setState: (state: ImportState) => void,
) {
  const isLarge = files.some(file => file.byteCount > LARGE_FILE_BYTE_COUNT);
  let lastReportTime = isLarge ? 0 : Date.now();
  let dialogTimer: ReturnType<typeof setTimeout> | undefined;
  const clearTimer = () => clearTimeout(dialogTimer);
  const cancelImport = () => controller.abort();

  const options: ImportOptions = {
    signal: controller.signal,
    async reportProgress(fileName, progress) {
      const showProgress = () =>
        setState({ phase: 'running', fileName, progress, cancelImport });
      clearTimer();
      if (Date.now() - lastReportTime < PROGRESS_INTERVAL_MS) {
        dialogTimer = setTimeout(showProgress, PROGRESS_INTERVAL_MS);
      } else {
        showProgress();
        await new Promise<void>(resolve => setTimeout(resolve, 0));
        lastReportTime = Date.now();
      }
    },
    confirmSubstitution: () =>
      new Promise(resolveConfirmation => {
        clearTimer();
        setState({ phase: 'confirming', resolveConfirmation });
      }),
  };
  return { options, clearTimer };
}
