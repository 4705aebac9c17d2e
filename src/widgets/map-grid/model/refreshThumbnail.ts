import type { MapSummary } from '@entities/map/api/types';
import { getTree } from '@entities/map/lib/buildTree';
import { readDocument } from '@entities/map/model/libraryThunks';
import { renderThumbnail } from '@entities/scene/api/renderThumbnail';
import type { ThumbnailKind } from '@entities/scene/lib/shapes/thumbnail/thumbnailFormats';
import type { AppThunk } from '@shared/lib/store/types';

/** Matches no map, so a thumbnail with substituted fonts is rendered again. */
const PROVISIONAL_REVISION = -1;

/** Renders run one at a time, so input is handled between them. */
let renderQueue = Promise.resolve();

/**
 * Reports the cached thumbnail, then renders and reports a new one if the cache
 * has another `revision`. A render that is still queued stops with `signal`.
 */
export function refreshThumbnail(
  { id, revision }: Pick<MapSummary, 'id' | 'revision'>,
  kind: ThumbnailKind,
  signal: AbortSignal,
  onThumbnail: (uri: string) => void,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { mapRepository, fontStore }) => {
    const cachedThumbnail = await mapRepository.readThumbnail(id);
    const cachedUri = cachedThumbnail?.uris?.[kind];
    if (cachedUri && !signal.aborted) {
      onThumbnail(cachedUri);
    }
    const currentUris =
      cachedThumbnail?.revision === revision ? cachedThumbnail.uris : {};
    if (currentUris?.[kind]) {
      return;
    }

    renderQueue = renderQueue
      .then(async () => {
        const document = !signal.aborted && (await dispatch(readDocument(id)));
        if (document && !signal.aborted) {
          const uri = await renderThumbnail(getTree(document), kind, fontStore);
          onThumbnail(uri);
          await mapRepository.writeThumbnail(id, {
            revision: fontStore.hasFailedFonts()
              ? PROVISIONAL_REVISION
              : revision,
            uris: { ...currentUris, [kind]: uri },
          });
        }
      })
      .catch((error: unknown) =>
        console.warn(`Thumbnail of mapId ${id} was not rendered`, error),
      );
    await renderQueue;
  };
}
