import { settingsActions } from '@entities/settings/model/settingsSlice';
import type { AppThunk } from '@shared/lib/store/types';

/** Asks a browser not to evict the maps, and stores its answer. */
export function trackStoragePersistence(): AppThunk {
  return (dispatch, _getState, { mapRepository, services }) => {
    const { isStoragePersistent, requestPersistentStorage } = services.tabs;
    const storeAnswer = (answer?: Promise<boolean>) =>
      void answer
        ?.catch(() => false)
        .then(isPersistent =>
          dispatch(
            settingsActions.updateSettings({
              isStoragePersistent: isPersistent,
            }),
          ),
        );

    storeAnswer(isStoragePersistent?.());
    // Firefox asks the user, so the request waits until there is something to keep.
    const unsubscribe = mapRepository.mapStore.subscribe(() => {
      unsubscribe();
      storeAnswer(requestPersistentStorage?.());
    });
  };
}
