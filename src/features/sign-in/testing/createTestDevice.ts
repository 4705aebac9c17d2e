import { doc, getDocFromServer } from 'firebase/firestore';

import { accountReducer } from '@entities/account/model/accountSlice';
import { createMapDriver } from '@entities/map/testing/createMapDriver';
import { createTestStore } from '@entities/map/testing/createTestStore';
import { saveSpace } from '@entities/sync-space/model/membershipThunks';
import { selectMembership } from '@entities/sync-space/model/selectors';
import { syncSpaceReducer } from '@entities/sync-space/model/syncSpaceSlice';
import { createId } from '@shared/lib/createId';
import { createFirebaseClient } from '@shared/services/firebase/createFirebaseClient';
import { createFakeNetwork } from '@shared/services/network/testing/createFakeNetwork';
import { createMemoryStorage } from '@shared/services/storage/testing/createMemoryStorage';

import { createEmulatorSettings } from '../../../../dev/firebase/createEmulatorSettings';
import { createFakePurchaseProof } from '../../../../dev/functions/src/fakePurchaseProof';
import { createTestIdentityService } from '../../../../dev/identity/createTestIdentityService';
import { accountSetupReducer } from '../model/accountSetupSlice';
import { signIn } from '../model/signIn';

const createLifetimeProof = () =>
  createFakePurchaseProof({
    product: 'lifetime',
    trialEndsAt: null,
    expiresAt: null,
    revokedAt: null,
    renewingProduct: null,
    purchaseId: createId(),
    signedAt: new Date().toISOString(),
  });

/** A store with a Firebase client on the emulators, and no background job. */
export async function createTestDevice({ hasPlus = false } = {}) {
  const storage = createMemoryStorage();
  const identity = createTestIdentityService();
  const network = createFakeNetwork();
  const client = await createFirebaseClient(createEmulatorSettings(), {
    storage,
    network,
  });
  const proofs = [createLifetimeProof()];
  const { store, dependencies } = await createTestStore({
    reducers: {
      account: accountReducer,
      accountSetup: accountSetupReducer,
      syncSpace: syncSpaceReducer,
    },
    services: {
      storage,
      network,
      identity,
      deviceInfo: { getDeviceName: async () => 'Phone' },
    },
    dependencies: {
      loadFirebaseClient: async () => client,
      submitPurchases: () => async () =>
        hasPlus &&
        client.callFunction('setEntitlement', {
          proofs,
          allowsTransfer: false,
        }),
    },
  });
  const select = selector => selector(store.getState());

  return {
    client,
    network,
    dispatch: store.dispatch,
    select,
    /** `spaceId` marks the map as the sync engine would. */
    async createMap(title, spaceId = null) {
      const mapId = createMapDriver(() => store).createMap(title);
      await dependencies.mapRepository.flush();
      await dependencies.mapRepository.mapStore.updateMap(mapId, storedMap => {
        storedMap.spaceId = spaceId;
      });
    },
    signIn(email, signal = new AbortController().signal) {
      identity.setOptions({ email, behavior: 'accept' });
      return store.dispatch(signIn('google', signal));
    },
    /** Reads the space through the rules, as the listener would. */
    async fetchSpace() {
      const { spaceId } = select(selectMembership);
      const snapshot = await getDocFromServer(
        doc(client.firestore, 'spaces', spaceId),
      );
      store.dispatch(saveSpace(snapshot.data()));
      return snapshot.data();
    },
  };
}
