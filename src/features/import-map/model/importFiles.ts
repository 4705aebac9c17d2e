import { assignNotebook } from '@entities/map/lib/notebooks';
import { applyRecordChanges } from '@entities/map/model/executeCommand';
import {
  libraryActions,
  selectMapSummary,
} from '@entities/map/model/librarySlice';
import { addDocuments, purgeMap } from '@entities/map/model/libraryThunks';
import { selectOpenNotebook } from '@entities/map/model/notebookSelectors';
import type { AppThunk } from '@shared/lib/store/types';

import { batchDocuments } from '../lib/batchDocuments';
import { substituteFreeContent } from '../lib/substituteFreeContent';
import { prepareFile } from './prepareFile';
import { type FileTask, processFiles } from './processFiles';
import { selectFileNotebook } from './selectFileNotebook';
import type { ImportOperation } from './types';

/** Rolls back with a purge, which also reaches synced copies. */
function storeFile({
  fileName,
  content,
  summary,
  reportProgress,
  resolveSubstitution,
}: FileTask): AppThunk<Promise<'storageFull' | void>> {
  return async (dispatch, getState) => {
    const file = await dispatch(
      prepareFile(content, progress => reportProgress(progress / 2)),
    );
    const needsSubstitution =
      file.containsPlusContent && (await resolveSubstitution());
    const notebook = selectFileNotebook(getState(), fileName, content);
    const { mapIds } = summary;
    const firstMapIndex = mapIds.length;
    for (const batch of batchDocuments(file.iterateDocuments())) {
      await reportProgress(
        (1 + (mapIds.length - firstMapIndex) / file.mapCount) / 2,
      );
      const documents = batch.map(document =>
        assignNotebook(
          needsSubstitution ? substituteFreeContent(document) : document,
          notebook,
        ),
      );
      try {
        await dispatch(addDocuments(documents));
      } catch {
        await dispatch(purgeMap(...mapIds.splice(firstMapIndex)));
        return 'storageFull';
      }
      mapIds.push(...documents.map(({ map }) => map.id));
    }
    for (const change of file.localChanges ?? []) {
      const mapId =
        change.collection === 'maps' ? change.after.id : change.after.mapId;
      dispatch(applyRecordChanges(mapId, [change]));
    }
    summary.omissions = summary.omissions.concat(file.omissions ?? []);
    summary.skippedMapCount += file.skippedMapCount ?? 0;
    summary.updatedMapCount += file.updatedMapCount ?? 0;
    summary.divergedMapCount += file.divergedMapCount ?? 0;
  };
}

/** Adds the maps of `files` under new ids. A faulty file adds nothing. */
export const importFiles: ImportOperation =
  (files, options) => async (dispatch, getState) => {
    const { summary, isCancelled } = await dispatch(
      processFiles(files, options, task => dispatch(storeFile(task))),
    );
    if (isCancelled) {
      await dispatch(purgeMap(...summary.mapIds));
      return null;
    }
    const openName = selectOpenNotebook(getState())?.name;
    const isOutsideOpenNotebook = (mapId: string) =>
      selectMapSummary(getState(), mapId)?.map?.notebookName !== openName;
    if (summary.mapIds.some(isOutsideOpenNotebook)) {
      dispatch(libraryActions.openNotebook(null));
    }
    return summary;
  };
