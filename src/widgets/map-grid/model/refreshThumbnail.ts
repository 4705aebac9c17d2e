import type { MapSummary } from '@entities/map/api/types';
import { getTree } from '@entities/map/lib/buildTree';
import { readDocument } from '@entities/map/model/libraryThunks';
import { renderThumbnail } from '@entities/scene/api/renderMap';
import type { AppThunk } from '@shared/lib/store/types';

import { THUMBNAIL_SIZE } from '../lib/computeGridLayout';

/** Renders run one at a time, so input is handled between them. */
let renderQueue = Promise.resolve();

/**
 * Reports the cached thumbnail, then renders and reports a new one if the cache
 * has another `revision`. A render that is still queued stops with `signal`.
 */
export function refreshThumbnail(
  { id, revision }: Pick<MapSummary, 'id' | 'revision'>,
  signal: AbortSignal,
  onThumbnail: (uri: string) => void,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { mapRepository }) => {
    const cachedThumbnail = await mapRepository.readThumbnail(id);
    if (cachedThumbnail && !signal.aborted) {
      onThumbnail(cachedThumbnail.uri);
    }
    if (cachedThumbnail?.revision === revision) {
      return;
    }

    renderQueue = renderQueue
      .then(async () => {
        const document = !signal.aborted && (await dispatch(readDocument(id)));
        if (document && !signal.aborted) {
          const uri = await renderThumbnail(getTree(document), THUMBNAIL_SIZE);
          onThumbnail(uri);
          await mapRepository.writeThumbnail(id, { revision, uri });
        }
      })
      .catch((error: unknown) =>
        console.warn(`Thumbnail of mapId ${id} was not rendered`, error),
      );
    await renderQueue;
  };
}
