import { onAuthStateChanged } from 'firebase/auth';

import { selectUid } from '@entities/account/model/accountSlice';
import { selectHasAccountPlus } from '@entities/entitlement/model/selectors';
import { selectIsOnline } from '@entities/map/model/librarySlice';
import { subscribeToSpace } from '@entities/sync-space/api/spaceDocument';
import {
  applySpace,
  saveSpace,
} from '@entities/sync-space/model/membershipThunks';
import {
  selectActiveMembership,
  selectSpace,
  selectSyncStatus,
  selectWasUnlinked,
} from '@entities/sync-space/model/selectors';
import { syncSpaceActions } from '@entities/sync-space/model/syncSpaceSlice';
import { i18n } from '@shared/lib/i18n/i18n';
import type { AppStore, RootState } from '@shared/lib/store/types';
import { watchSelector } from '@shared/lib/store/watchSelector';
import type { FirebaseClient } from '@shared/services/firebase/types';
import { showToast } from '@shared/ui/showToast';

import { connectAccountSpace } from './accountSpaceThunks';
import { selectNeedsAccountSpace } from './selectors';
import { verifySession } from './verifySession';
import { watchAccountDeletion } from './watchAccountDeletion';
import { watchPendingJoin } from './watchPendingJoin';

const RESUBSCRIBE_DELAY_MS = 10_000;
const ACCESS_REFRESH_INTERVAL_MS = 60_000;

/** A failed verification is repeated when the space listener next fails. */
const tryVerifySession = (store: AppStore) =>
  store.dispatch(verifySession()).catch(() => {});

function watchSpace(
  store: AppStore,
  { firestore }: FirebaseClient,
  spaceId: string,
) {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: () => void;

  function subscribe() {
    unsubscribe = subscribeToSpace(
      firestore,
      spaceId,
      space => store.dispatch(saveSpace(space)),
      failure => {
        store.dispatch(syncSpaceActions.setSpaceFailure(failure));
        if (failure === 'denied') {
          unsubscribe();
          timeoutId = setTimeout(subscribe, RESUBSCRIBE_DELAY_MS);
          void tryVerifySession(store);
        }
      },
    );
  }

  subscribe();
  // A deadline passes without a write to the space.
  const intervalId = setInterval(
    () => store.dispatch(applySpace(selectSpace(store.getState()))),
    ACCESS_REFRESH_INTERVAL_MS,
  );

  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
    clearInterval(intervalId);
  };
}

/** Changes again when the server records a purchase that the device already has. */
function selectConnectionTrigger(state: RootState) {
  if (!selectNeedsAccountSpace(state) || !selectIsOnline(state)) {
    return null;
  }
  return selectHasAccountPlus(state) ? 'accountPlus' : 'devicePlus';
}

function connectWithRetryToast(store: AppStore) {
  store.dispatch(connectAccountSpace()).catch(() =>
    showToast({
      message: i18n.t('account:errors.connectionFailed'),
      tone: 'error',
      action: {
        label: i18n.t('common:retry'),
        onPress: () => connectWithRetryToast(store),
      },
    }),
  );
}

/** Announces an unlink when it happens, but not again at a later launch. */
function watchUnlink(store: AppStore) {
  let isInitialValue = true;
  return watchSelector(store, selectWasUnlinked, wasUnlinked => {
    if (wasUnlinked && !isInitialValue) {
      showToast({ message: i18n.t('sync:unlinked.toast') });
    }
    isInitialValue = false;
  });
}

/** Keeps the user, the membership and the space in step with the server. */
export function watchSession(store: AppStore, client: FirebaseClient) {
  const unsubscribeFunctions = [
    onAuthStateChanged(client.auth, user => {
      if ((user?.uid ?? null) !== selectUid(store.getState())) {
        void tryVerifySession(store);
      }
    }),
    watchSelector(store, selectActiveMembership, membership =>
      membership ? watchSpace(store, client, membership.spaceId) : undefined,
    ),
    watchSelector(
      store,
      state => selectSyncStatus(state).phase === 'denied',
      isDenied => {
        if (isDenied) {
          void tryVerifySession(store);
        }
      },
    ),
    watchUnlink(store),
    watchPendingJoin(store),
    watchAccountDeletion(store, client.auth),
    watchSelector(store, selectConnectionTrigger, trigger => {
      if (trigger) {
        connectWithRetryToast(store);
      }
    }),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
