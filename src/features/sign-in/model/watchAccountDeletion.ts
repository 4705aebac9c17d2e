import type { Auth } from 'firebase/auth';
import { AppState } from 'react-native';

import { selectEntitlementCache } from '@entities/entitlement/model/selectors';
import type { AppStore } from '@shared/lib/store/types';
import { watchSelector } from '@shared/lib/store/watchSelector';

/**
 * The token of a deleted account stays valid for an hour. The server deletes
 * the entitlement after the user, so each snapshot of it checks the user.
 */
export function watchAccountDeletion(store: AppStore, auth: Auth) {
  function reloadAccount() {
    if (auth.currentUser?.isAnonymous === false) {
      // Signs a deleted user out. After any other failure, the next check repeats it.
      auth.currentUser.reload().catch(() => {});
    }
  }

  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      reloadAccount();
    }
  });
  const unsubscribe = watchSelector(
    store,
    state => selectEntitlementCache(state).account,
    reloadAccount,
  );
  return () => {
    subscription.remove();
    unsubscribe();
  };
}
