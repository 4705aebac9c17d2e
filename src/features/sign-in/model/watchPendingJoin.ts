import { selectIsOnline } from '@entities/map/model/librarySlice';
import { selectPendingJoin } from '@entities/sync-space/model/selectors';
import { createRetryTimer } from '@shared/lib/createRetryTimer';
import type { AppStore, RootState } from '@shared/lib/store/types';
import { watchSelector } from '@shared/lib/store/watchSelector';

import { selectSetupPrompt } from './accountSetupSlice';
import { resolvePendingJoin } from './accountSpaceThunks';

const MAX_RETRY_DELAY_MS = 15_000;

const selectCanResolve = (state: RootState) =>
  selectPendingJoin(state) !== null &&
  selectIsOnline(state) &&
  !selectSetupPrompt(state);

/** Asks the server for the result of a pairing request until it responds. */
export function watchPendingJoin(store: AppStore) {
  const retryTimer = createRetryTimer(requestResult, MAX_RETRY_DELAY_MS);

  function requestResult() {
    if (selectCanResolve(store.getState())) {
      store.dispatch(resolvePendingJoin()).catch(retryTimer.schedule);
    }
  }

  return watchSelector(store, selectCanResolve, () => {
    requestResult();
    return retryTimer.reset;
  });
}
