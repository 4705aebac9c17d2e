import { selectHasEverHadPlus } from '@entities/entitlement/model/selectors';
import { CommandError } from '@entities/map/model/commands/types';
import { createWriteContext } from '@entities/map/model/executeCommand';
import { addDocuments, purgeMap } from '@entities/map/model/libraryThunks';
import { ParseError } from '@shared/lib/file-content/ParseError';
import { getDefaultMapFont } from '@shared/lib/i18n/getDefaultMapFont';
import type { AppThunk } from '@shared/lib/store/types';
import type { InputFile } from '@shared/services/files/types';

import { prepareFile, type PreparedFile } from '../lib/prepareFile';
import { substituteFreeContent } from '../lib/substituteFreeContent';
import type { ImportFailure, ImportSummary } from './types';

type ImportCallbacks = {
  /** Awaited, so that the interface can render. `progress` is from 0 to 1. */
  reportProgress: (fileName: string, progress: number) => Promise<void>;
  confirmSubstitution: () => Promise<boolean>;
};

function describeFailure(fileName: string, error: unknown): ImportFailure {
  if (error instanceof ParseError) {
    return { fileName, reason: error.reason, ...error.location };
  }
  const reason = error instanceof CommandError && error.reason;
  return reason === 'nodeCountLimit' || reason === 'nodeDepthLimit'
    ? { fileName, reason }
    : { fileName, reason: 'unreadable' };
}

/**
 * Adds the maps of `files` under new ids. A faulty file adds nothing and does
 * not affect the others. Resolves with `null` when the user declines.
 */
export function importFiles(
  files: InputFile[],
  { reportProgress, confirmSubstitution }: ImportCallbacks,
): AppThunk<Promise<ImportSummary | null>> {
  return async (dispatch, getState, dependencies) => {
    const context = {
      writeContext: createWriteContext(dependencies),
      style: { font: getDefaultMapFont() },
    };
    const preparedFiles: PreparedFile[] = [];
    const failures: ImportFailure[] = [];
    for (const [index, file] of files.entries()) {
      const reportFileProgress = (progress: number) =>
        reportProgress(file.name, (index + progress) / files.length / 2);
      try {
        await reportFileProgress(0);
        preparedFiles.push(
          await prepareFile(file, context, reportFileProgress),
        );
      } catch (error) {
        failures.push(describeFailure(file.name, error));
      }
    }

    const needsSubstitution =
      preparedFiles.some(file => file.containsPlusContent) &&
      !selectHasEverHadPlus(getState());
    if (needsSubstitution && !(await confirmSubstitution())) {
      return null;
    }

    const mapCount = preparedFiles.reduce(
      (sum, file) => sum + file.mapCount,
      0,
    );
    const mapIds: string[] = [];
    for (const { fileName, iterateDocuments } of preparedFiles) {
      const firstMapIndex = mapIds.length;
      try {
        for (const document of iterateDocuments()) {
          await reportProgress(fileName, (1 + mapIds.length / mapCount) / 2);
          await dispatch(
            addDocuments([
              needsSubstitution ? substituteFreeContent(document) : document,
            ]),
          );
          mapIds.push(document.map.id);
        }
      } catch {
        // A retry must add no duplicates. A purge also reaches synced copies.
        for (const mapId of mapIds.splice(firstMapIndex)) {
          await dispatch(purgeMap(mapId));
        }
        failures.push({ fileName, reason: 'storageFull' });
      }
    }
    return {
      mapIds,
      omissions: preparedFiles.flatMap(file => file.omissions),
      failures,
    };
  };
}
