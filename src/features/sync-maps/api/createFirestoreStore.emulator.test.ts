import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import { setUpRulesEnvironment } from '../../../../functions/src/testing/setUpRulesEnvironment';
import { testRecords } from '../../../../functions/src/testing/testRecords';
import {
  describeRemoteStore,
  TEST_PAGE_SIZE,
} from '../testing/describeRemoteStore';
import { createFirestoreStore } from './createFirestoreStore';

const environment = setUpRulesEnvironment();
const issuedAtTime = new Date().toUTCString();
const auth = {
  currentUser: { getIdTokenResult: async () => ({ issuedAtTime }) },
};

const apps = [];
lite.setLogLevel('silent');
afterAll(() => Promise.all(apps.map(deleteApp)));

function connectStore(uid, path) {
  const app = initializeApp(
    environment.clients.owner.app.options,
    `${uid}/${path}`,
  );
  apps.push(app);
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  const options = { mockUserToken: { sub: uid, auth_time: 1 } };
  const clients = {
    auth,
    firestore: getFirestore(app),
    liteFirestore: lite.getFirestore(app),
  };
  connectFirestoreEmulator(clients.firestore, host, Number(port), options);
  lite.connectFirestoreEmulator(
    clients.liteFirestore,
    host,
    Number(port),
    options,
  );
  return createFirestoreStore(clients, path.split('/')[1], TEST_PAGE_SIZE);
}

async function createSpace() {
  const path = await environment.createSpace({ ownerKeys: ['owner:1'] });
  return {
    path,
    store: connectStore('owner', path),
    deniedStore: connectStore('other', path),
  };
}

describeRemoteStore('createFirestoreStore', createSpace);

it('passes on no record that fails validation, and does not overwrite it', async () => {
  const { path, store } = await createSpace();
  await environment.adminFirestore.doc(`${path}/decorations/stroke`).set({
    ...testRecords.stroke.record,
    points: [NaN, 'text'],
    syncedAt: new Date(),
  });
  const onPage = jest.fn();
  await store.fetchRecords(
    'decorations',
    { sinceTime: 0, beforeTime: Date.UTC(3000, 0, 1) },
    onPage,
  );

  const [[{ entries, keys }]] = onPage.mock.calls;
  expect([entries.length, keys.length]).toEqual([0, 1]);
  await expect(store.runTransaction(keys, () => [])).rejects.toMatchObject({
    reason: 'refused',
  });
});

it('reports a request without a response as unreachable', async () => {
  const { store } = await createSpace();
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Failed to fetch'));
  const error = await store
    .runTransaction(['nodes/missing'], () => [])
    .catch(reason => reason);
  fetchSpy.mockRestore();

  expect(error).toMatchObject({ reason: 'unreachable' });
});

it('listens in pages, and misses no late commit between them', async () => {
  const { path, store } = await createSpace();
  const receivedKeys = new Set();
  const snapshotSizes = [];
  let onCurrent;
  const waitForCount = count =>
    new Promise(
      resolve =>
        (onCurrent = () =>
          receivedKeys.size >= count && resolve(receivedKeys.size)),
    );
  function writeNodes(count, syncedAt) {
    const batch = environment.adminFirestore.batch();
    for (let index = 0; index < count; index++) {
      const id = `${syncedAt}-${index}`;
      batch.set(environment.adminFirestore.doc(`${path}/nodes/${id}`), {
        ...testRecords.node.record,
        id,
        syncedAt: new Date(syncedAt),
      });
    }
    return batch.commit();
  }

  await writeNodes(20, 3000);
  const onError = jest.fn();
  const unsubscribe = store.subscribe(
    'nodes',
    0,
    ({ keys, state }) => {
      snapshotSizes.push(keys.length);
      keys.forEach(key => receivedKeys.add(key));
      return state === 'current' && onCurrent();
    },
    onError,
  );
  expect(await waitForCount(0)).toBe(20);
  await Promise.all([waitForCount(32), writeNodes(12, 2000)]);
  await Promise.all([waitForCount(42), writeNodes(10, 4000)]);
  unsubscribe();

  expect(Math.max(...snapshotSizes)).toBe(TEST_PAGE_SIZE);
  expect(onError).not.toHaveBeenCalled();
});
