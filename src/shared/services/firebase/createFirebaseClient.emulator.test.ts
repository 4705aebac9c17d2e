import { deleteApp, getApps } from 'firebase/app';
import { signInAnonymously, signOut } from 'firebase/auth';

import { createEmulatorSettings } from '../../../../dev/firebase/createEmulatorSettings';
import { createId } from '../../lib/createId';
import { createFakeNetwork } from '../network/testing/createFakeNetwork';
import { createMemoryStorage } from '../storage/testing/createMemoryStorage';
import { createFirebaseClient } from './createFirebaseClient';
import { getFailureReason } from './getFailureReason';

jest.mock('../../../../dev/firebase/getEmulatorHost', () => ({
  getEmulatorHost: () => '127.0.0.1',
}));

const deleteApps = () => Promise.all(getApps().map(deleteApp));

async function launchClient(storage) {
  await deleteApps();
  return createFirebaseClient(createEmulatorSettings(), {
    storage,
    network: createFakeNetwork(),
  });
}

async function createSignedInClient() {
  const storage = createMemoryStorage();
  const client = await launchClient(storage);
  const { user } = await signInAnonymously(client.auth);
  return { storage, client, user };
}

afterEach(deleteApps);

it('stores the refresh token but not the ID token', async () => {
  const { storage, user } = await createSignedInClient();
  const idTokens = [await user.getIdToken(), await user.getIdToken(true)];
  const storedText = [...storage.values.values()].join();

  expect(storedText).toContain(user.uid);
  expect(storedText).toContain(user.refreshToken);
  idTokens.forEach(idToken => expect(storedText).not.toContain(idToken));
});

it('calls a function as the same user after a relaunch', async () => {
  const { storage, client, user } = await createSignedInClient();
  const device = { deviceId: createId(), deviceName: 'Phone' };
  const { spaceId } = await client.callFunction('createPairCode', device);

  const { auth, callFunction } = await launchClient(storage);

  expect(auth.currentUser.uid).toBe(user.uid);
  expect(await callFunction('createPairCode', device)).toMatchObject({
    spaceId,
  });
});

it('calls the regional function when URL accepts any string, as in React Native', async () => {
  const StandardUrl = URL;
  const urlSpy = jest
    .spyOn(globalThis, 'URL')
    .mockImplementation(
      (url, base = 'http://127.0.0.1') => new StandardUrl(url, base),
    );
  const { client } = await createSignedInClient().finally(() =>
    urlSpy.mockRestore(),
  );
  const device = { deviceId: createId(), deviceName: 'Phone' };

  expect(await client.callFunction('createPairCode', device)).toHaveProperty(
    'code',
  );
});

it('removes the refresh token on sign-out', async () => {
  const { storage, client } = await createSignedInClient();
  await signOut(client.auth);

  expect(storage.values.size).toBe(0);
});

it('adopts the user that another tab stored', async () => {
  const { storage: otherStorage, user } = await createSignedInClient();
  const storage = createMemoryStorage();
  const { auth, reloadStoredUser } = await launchClient(storage);

  await storage.setMany(Object.fromEntries(otherStorage.values));
  await reloadStoredUser();

  expect(auth.currentUser.uid).toBe(user.uid);
});

it('reports the reason for which a callable refuses', async () => {
  const { client } = await createSignedInClient();
  const request = {
    deviceId: createId(),
    deviceName: 'Phone',
    code: 'ABCDEFGH',
  };

  expect(
    await client
      .callFunction('redeemPairCode', request)
      .catch(getFailureReason),
  ).toBe('codeNotFound');
});
