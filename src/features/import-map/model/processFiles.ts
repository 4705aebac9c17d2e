import { selectHasEverHadPlus } from '@entities/entitlement/model/selectors';
import { CommandError } from '@entities/map/model/commands/types';
import { ParseError } from '@shared/lib/file-content/ParseError';
import type { AppThunk } from '@shared/lib/store/types';
import type { InputFile } from '@shared/services/files/types';

import { ImageStorageError } from '../lib/images/ignoreImageError';
import { parseImportFile, type FileContent } from '../lib/parseImportFile';
import type { ImportFailure, ImportOptions, ImportSummary } from './types';

/** Both functions reject once the user has cancelled. */
export type FileTask = {
  fileName: string;
  content: FileContent;
  summary: ImportSummary;
  reportProgress: (fileProgress: number) => Promise<void>;
  /** Resolves to whether Plus content must be replaced, and asks at most once. */
  resolveSubstitution: () => Promise<boolean>;
};

function describeFailure(fileName: string, error: unknown): ImportFailure {
  if (error instanceof ParseError) {
    return { fileName, reason: error.reason, ...error.location };
  }
  if (error instanceof ImageStorageError) {
    return { fileName, reason: 'storageFull' };
  }
  const reason = error instanceof CommandError && error.reason;
  return reason === 'nodeCountLimit' || reason === 'nodeDepthLimit'
    ? { fileName, reason }
    : { fileName, reason: 'unreadable' };
}

/**
 * Parses each file and passes it to `processFile`, which may resolve to a failure
 * reason. A faulty file does not affect the others.
 */
export function processFiles(
  files: InputFile[],
  { reportProgress, confirmSubstitution, signal }: ImportOptions,
  processFile: (task: FileTask) => Promise<ImportFailure['reason'] | void>,
): AppThunk<Promise<{ summary: ImportSummary; isCancelled: boolean }>> {
  return async (_dispatch, getState, { imageStore }) => {
    const summary: ImportSummary = {
      mapIds: [],
      insertedNodeCount: 0,
      skippedMapCount: 0,
      updatedMapCount: 0,
      divergedMapCount: 0,
      omissions: [],
      failures: [],
    };
    let isConfirmed: boolean | undefined;
    const isCancelled = () => signal.aborted || isConfirmed === false;
    const assertNotCancelled = () => {
      if (isCancelled()) {
        throw new Error('the import is cancelled');
      }
    };
    const resolveSubstitution = async () => {
      if (selectHasEverHadPlus(getState())) {
        return false;
      }
      isConfirmed ??= await confirmSubstitution();
      assertNotCancelled();
      return true;
    };

    // Cancel must not wait for a read that stalls, such as one from a cloud drive.
    const readContent = (file: InputFile, onImage: () => Promise<void>) =>
      new Promise<FileContent>((resolve, reject) => {
        signal.addEventListener('abort', () =>
          reject(new Error('signal is aborted')),
        );
        parseImportFile(file, { imageStore, reportProgress: onImage }).then(
          resolve,
          reject,
        );
      });

    for (const [index, file] of files.entries()) {
      const reportFileProgress = async (fileProgress: number) => {
        await reportProgress(file.name, (index + fileProgress) / files.length);
        assertNotCancelled();
      };
      try {
        await reportFileProgress(0);
        const content = await readContent(file, () => reportFileProgress(0));
        summary.omissions = summary.omissions.concat(
          Array<'image'>(content.unreadableImageCount ?? 0).fill('image'),
        );
        const reason = await processFile({
          fileName: file.name,
          content,
          summary,
          reportProgress: reportFileProgress,
          resolveSubstitution,
        });
        if (reason) {
          summary.failures.push({ fileName: file.name, reason });
        }
      } catch (error) {
        if (isCancelled()) {
          break;
        }
        summary.failures.push(describeFailure(file.name, error));
      }
    }
    return { summary, isCancelled: isCancelled() };
  };
}
