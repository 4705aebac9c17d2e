import { getNotebookFields, type Notebook } from '@entities/map/lib/notebooks';
import {
  selectDeletedMaps,
  selectMapSummaries,
} from '@entities/map/model/librarySlice';
import { updateMapRecords } from '@entities/map/model/libraryThunks';
import type { AppThunk } from '@shared/lib/store/types';

/** With `null`, the maps belong to no notebook. */
export const moveMaps = (
  mapIds: readonly string[],
  notebook: Notebook | null,
) => updateMapRecords(mapIds, () => getNotebookFields(notebook));

/**
 * Renames and recolours notebook `name`, or removes it and keeps its maps. Its
 * deleted maps follow, so that restoring one does not bring the old notebook back.
 */
export function replaceNotebook(
  name: string,
  notebook: Notebook | null,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const mapIds = [
      ...selectMapSummaries(getState()),
      ...selectDeletedMaps(getState()),
    ]
      .filter(({ map }) => map?.notebookName === name)
      .map(({ id }) => id);
    return dispatch(moveMaps(mapIds, notebook));
  };
}
