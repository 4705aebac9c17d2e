import type { DeviceRegistration } from '@abstract/callables/types';
import { getDeviceIdentity } from '@entities/sync-space/lib/getDeviceIdentity';
import type { AppThunk } from '@shared/lib/store/types';

/**
 * `previousIdToken` moves this device's membership to the current sign-in. Once
 * `signal` is aborted, the request is no longer sent.
 */
export function registerDevice(
  previousIdToken: string | null = null,
  signal?: AbortSignal,
): AppThunk<Promise<DeviceRegistration>> {
  return async (dispatch, _getState, dependencies) => {
    const { auth, callFunction } = await dependencies.loadFirebaseClient();
    if (!auth.currentUser?.isAnonymous) {
      await dispatch(dependencies.submitPurchases());
    }
    const device = await getDeviceIdentity(dependencies);
    return signal?.aborted
      ? { spaceId: null }
      : callFunction('registerDevice', { ...device, previousIdToken });
  };
}
