import {
  accountActions,
  selectAccount,
  selectUid,
} from '@entities/account/model/accountSlice';
import { loadUser } from '@entities/account/model/userThunks';
import { loadMembership } from '@entities/sync-space/model/membershipThunks';
import {
  selectMembership,
  selectPendingJoin,
} from '@entities/sync-space/model/selectors';
import { subscribeToSessionChanges } from '@entities/sync-space/model/sessionLock';
import { syncSpaceActions } from '@entities/sync-space/model/syncSpaceSlice';
import { selectSpaceIdToApprove } from '@features/sign-in/model/selectors';
import type { AppStore, AppThunk } from '@shared/lib/store/types';
import { watchSelector } from '@shared/lib/store/watchSelector';

/** Reads the stored user and membership. Makes no request. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (!services.firebase) {
      return;
    }
    await Promise.all([dispatch(loadUser()), dispatch(loadMembership())]);
    // An anonymous user without a space stays unused until pairing starts again.
    if (
      !selectAccount(getState()) &&
      !selectMembership(getState()) &&
      !selectPendingJoin(getState())
    ) {
      dispatch(accountActions.setUser(null));
    }
  };
}

/** Adopts the session that another tab stored. */
function reloadSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { loadFirebaseClient }) => {
    const previousUid = selectUid(getState());
    await dispatch(loadUser());
    if (selectUid(getState()) !== previousUid) {
      await (await loadFirebaseClient()).reloadStoredUser();
    }
    await dispatch(loadMembership());
  };
}

function startWatching(store: AppStore): AppThunk<Promise<() => void>> {
  return async (_dispatch, _getState, { loadFirebaseClient }) => {
    const [{ watchSession }, client] = await Promise.all([
      import('@features/sign-in/model/watchSession'),
      loadFirebaseClient(),
    ]);
    return watchSession(store, client);
  };
}

/** Loads Firebase only while there is a user. Returns the function that stops the job. */
export function startSessionJob(store: AppStore): () => void {
  const unsubscribeFromTabs = store.dispatch(
    subscribeToSessionChanges(() => store.dispatch(reloadSession())),
  );
  const unsubscribeFromUser = watchSelector(
    store,
    state => selectUid(state) !== null,
    hasUser => {
      if (hasUser) {
        const watcher = store.dispatch(startWatching(store));
        return () => void watcher.then(stopWatching => stopWatching());
      }
    },
  );
  // Runs before Firebase loads, so that no upload can precede it.
  const unsubscribeFromApproval = watchSelector(
    store,
    selectSpaceIdToApprove,
    spaceId => {
      store.dispatch(syncSpaceActions.setUnapprovedSpaceId(spaceId));
    },
  );
  return () => {
    unsubscribeFromApproval();
    unsubscribeFromTabs();
    unsubscribeFromUser();
  };
}
