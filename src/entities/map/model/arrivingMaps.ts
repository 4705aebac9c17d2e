import type { RecordChange } from '@abstract/records/types';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import { selectMapSummary } from './librarySlice';

export const selectIsOpenMapArriving = (state: RootState) =>
  !!selectMapSummary(state, state.openMap.mapId ?? '')?.isArriving;

/** True for an edit that adds, moves or deletes a node. */
export function isStructuralChange({
  collection,
  before,
  after,
  priority,
}: RecordChange): boolean {
  return (
    collection === 'nodes' &&
    priority !== 'low' &&
    (before?.parentId !== after.parentId ||
      before.order !== after.order ||
      before.deletedAt !== after.deletedAt)
  );
}

/** Accepts the open map as it is, for when the uploading device is unavailable. */
export function stopAwaitingUpload(): AppThunk {
  return (_dispatch, getState, { mapRepository }) => {
    mapRepository.mapStore
      .updateMap(getState().openMap.mapId ?? '', storedMap => {
        storedMap.awaitedUpload = undefined;
      })
      // After a storage failure the notice stays, with its button.
      .catch(() => {});
  };
}
