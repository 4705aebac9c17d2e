import { createTestStore } from '@entities/map/testing/createTestStore';
import { createMemoryStorage } from '@shared/services/storage/testing/createMemoryStorage';
import { createTabGroup } from '@shared/services/tabs/testing/createTabGroup';

import {
  clearMembership,
  loadMembership,
  saveSpace,
  setMembership,
} from './membershipThunks';
import { savePairCode } from './pairingState';
import { selectPairCode, selectSpace, selectSyncTarget } from './selectors';
import { changeSession, subscribeToSessionChanges } from './sessionLock';
import { syncSpaceReducer } from './syncSpaceSlice';

const space = {
  id: 'space',
  deviceIds: ['phone'],
  allowsPlusContent: true,
  writableUntil: 1000,
  readableUntil: 2000,
};
const currentUser = {
  uid: 'user',
  getIdTokenResult: async () => ({ claims: { auth_time: 7 } }),
};

async function launchApp({ time = 0, ...services }) {
  const { store } = await createTestStore({
    reducers: { syncSpace: syncSpaceReducer },
    services: { clock: { getTime: () => time }, ...services },
    dependencies: {
      loadFirebaseClient: async () => ({ auth: { currentUser } }),
    },
  });
  await store.dispatch(loadMembership());
  return { ...store, getTarget: () => selectSyncTarget(store.getState()) };
}

async function launchMember(services = {}) {
  const storage = createMemoryStorage();
  const app = await launchApp({ storage, ...services });
  await app.dispatch(setMembership(space.id));
  app.dispatch(saveSpace(space));
  return { app, storage };
}

it.each([
  [999, 'readWrite'],
  [1000, 'readOnly'],
  [1999, 'readOnly'],
  [2000, 'hidden'],
])('restores the target at time %i with access %s', async (time, access) => {
  const { storage } = await launchMember();

  expect((await launchApp({ storage, time })).getTarget()).toEqual({
    spaceId: 'space',
    ownerKey: 'user:7',
    allowsPlusContent: true,
    access,
  });
});

it('keeps the reference of the target when another device joins', async () => {
  const { app } = await launchMember();
  const target = app.getTarget();

  app.dispatch(saveSpace({ ...space, deviceIds: ['phone', 'laptop'] }));
  await app.dispatch(setMembership(space.id));

  expect(app.getTarget()).toBe(target);
});

it('ignores a late snapshot of the previous space', async () => {
  const { app, storage } = await launchMember();
  await app.dispatch(setMembership('other-space'));
  app.dispatch(saveSpace(space));

  expect(selectSpace(app.getState())).toBeNull();
  expect((await launchApp({ storage })).getTarget()).toBeNull();
});

it('keeps the membership when clearing it cannot be stored', async () => {
  const { app, storage } = await launchMember();
  storage.getWriteFault = () => 'before';

  await expect(app.dispatch(clearMembership())).rejects.toThrow();
  expect(app.getTarget()).not.toBeNull();
});

it('suspends sync in every tab until a failing change ends', async () => {
  const { openTab } = createTabGroup();
  const { app, storage } = await launchMember({ tabs: openTab() });
  const otherApp = await launchApp({ storage, tabs: openTab() });
  const reloadSession = jest.fn(async () => {});
  otherApp.dispatch(subscribeToSessionChanges(reloadSession));
  const listAccessLevels = async () => {
    await new Promise(setImmediate);
    return [app, otherApp].map(({ getTarget }) => getTarget().access);
  };

  let suspendedAccessLevels;
  const failingTask = async () => {
    suspendedAccessLevels = await listAccessLevels();
    throw new Error('refused');
  };
  await expect(
    app.dispatch(changeSession(failingTask, { suspendsSync: true })),
  ).rejects.toThrow('refused');

  expect(suspendedAccessLevels).toEqual(['hidden', 'hidden']);
  expect(await listAccessLevels()).toEqual(['readWrite', 'readWrite']);
  expect(reloadSession).toHaveBeenCalledTimes(1);
});

it('restores a pair code until it expires or is redeemed', async () => {
  const { app, storage } = await launchMember();
  const pairCode = { code: 'ABCDEFGH', spaceId: space.id, expiresAt: 600 };
  await app.dispatch(savePairCode(pairCode));
  const restorePairCode = async time =>
    selectPairCode((await launchApp({ storage, time })).getState());

  expect(await restorePairCode(599)).toEqual(pairCode);
  expect(await restorePairCode(600)).toBeNull();

  app.dispatch(saveSpace({ ...space, deviceIds: ['phone', 'laptop'] }));
  app.dispatch(saveSpace(space));
  expect(await restorePairCode(0)).toBeNull();
});
