import {
  accountReducer,
  selectUid,
} from '@entities/account/model/accountSlice';
import { saveCurrentUser } from '@entities/account/model/userThunks';
import { createTestStore } from '@entities/map/testing/createTestStore';
import { setMembership } from '@entities/sync-space/model/membershipThunks';
import { syncSpaceReducer } from '@entities/sync-space/model/syncSpaceSlice';
import { createMemoryStorage } from '@shared/services/storage/testing/createMemoryStorage';

import { restoreSession } from './maintainSession';

async function createStore(services, loadFirebaseClient) {
  const { store } = await createTestStore({
    reducers: { account: accountReducer, syncSpace: syncSpaceReducer },
    services,
    dependencies: { loadFirebaseClient },
  });
  return store;
}

// Every job that loads Firebase at launch depends on a restored uid.
it.each`
  name                                   | isAnonymous | isMember | firebase | expectedUid
  ${'a paired device'}                   | ${true}     | ${true}  | ${{}}    | ${'user'}
  ${'a signed-in device'}                | ${false}    | ${false} | ${{}}    | ${'user'}
  ${'an anonymous user without a space'} | ${true}     | ${false} | ${{}}    | ${null}
  ${'a build without configuration'}     | ${false}    | ${true}  | ${null}  | ${null}
`(
  'restores uid $expectedUid for $name',
  async ({ isAnonymous, isMember, firebase, expectedUid }) => {
    const storage = createMemoryStorage();
    const currentUser = {
      uid: 'user',
      isAnonymous,
      providerData: [],
      getIdTokenResult: async () => ({ claims: { auth_time: 7 } }),
    };
    const previousStore = await createStore({ storage }, async () => ({
      auth: { currentUser },
    }));
    await previousStore.dispatch(saveCurrentUser());
    if (isMember) {
      await previousStore.dispatch(setMembership('space'));
    }

    const loadFirebaseClient = jest.fn();
    const store = await createStore({ storage, firebase }, loadFirebaseClient);
    await store.dispatch(restoreSession());

    expect(selectUid(store.getState())).toBe(expectedUid);
    expect(loadFirebaseClient).not.toHaveBeenCalled();
  },
);
