import { updateEntitlementCache } from '@entities/entitlement/model/entitlementCache';
import { entitlementActions } from '@entities/entitlement/model/entitlementSlice';
import { selectEntitlementCache } from '@entities/entitlement/model/selectors';
import type { AppThunk } from '@shared/lib/store/types';

const RETRY_DELAY_MS = 15_000;

/** Mirrors `entitlements/{uid}` into the cache. Returns the stop function. */
export function watchAccountEntitlement(
  uid: string | null,
): AppThunk<() => void> {
  return (dispatch, getState, { loadFirebaseClient }) => {
    let isStopped = false;
    let releaseResource: (() => void) | undefined;

    // A Firestore listener does not resume after an error.
    function scheduleRetry() {
      if (!isStopped) {
        const timeoutId = setTimeout(startListener, RETRY_DELAY_MS);
        releaseResource = () => clearTimeout(timeoutId);
      }
    }

    async function attachListener(uid: string) {
      const [{ firestore }, { listenToEntitlement }] = await Promise.all([
        loadFirebaseClient(),
        import('../api/listenToEntitlement'),
      ]);
      if (isStopped) {
        return;
      }
      releaseResource = listenToEntitlement(
        firestore,
        uid,
        entitlement => {
          dispatch(updateEntitlementCache({ account: { uid, entitlement } }));
          dispatch(entitlementActions.confirmSource('account'));
        },
        scheduleRetry,
      );
    }

    function startListener() {
      if (uid === null) {
        dispatch(entitlementActions.confirmSource('account'));
      } else {
        attachListener(uid).catch(scheduleRetry);
      }
    }

    const { account } = selectEntitlementCache(getState());
    if (account && account.uid !== uid) {
      dispatch(updateEntitlementCache({ account: null, lastSubmission: null }));
    }
    startListener();
    return () => {
      isStopped = true;
      releaseResource?.();
    };
  };
}
