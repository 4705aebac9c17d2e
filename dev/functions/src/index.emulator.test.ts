import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInAnonymously } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getDoc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import * as adminApp from 'firebase-admin/app';
import * as adminFirestore from 'firebase-admin/firestore';

import { FUNCTIONS_REGION } from '@abstract/callables/constants';

import { emulators } from '../../../firebase.dev.json';
import { testRecords } from '../../../functions/src/testing/testRecords';
import {
  DEVELOPMENT_PROJECT_ID as projectId,
  RUN_SCHEDULED_JOBS_CALLABLE,
} from './constants';

const POLL_INTERVAL_MS = 100;
const admin = adminApp.initializeApp({ projectId });

beforeAll(() => setLogLevel('silent'));
afterAll(() =>
  Promise.all([...getApps().map(deleteApp), adminApp.deleteApp(admin)]),
);

async function createDevice() {
  const deviceId = randomUUID();
  const app = initializeApp({ projectId, apiKey: 'demo' }, deviceId);
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  const { host } = emulators.auth;
  connectAuthEmulator(auth, `http://${host}:${emulators.auth.port}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, host, emulators.firestore.port);
  connectFunctionsEmulator(functions, host, emulators.functions.port);
  await signInAnonymously(auth);

  const callFunction = async (name, data = {}) =>
    (
      await httpsCallable(
        functions,
        name,
      )({ deviceId, deviceName: 'Phone', ...data })
    ).data;
  return { deviceId, firestore, callFunction };
}

it('gives and removes access under the rules, and deletes the records of an abandoned space', async () => {
  const first = await createDevice();
  const second = await createDevice();
  const { code, spaceId } = await first.callFunction('createPairCode');
  const path = `spaces/${spaceId}/nodes/record`;
  const readNode = () => getDoc(doc(second.firestore, path));
  await setDoc(doc(first.firestore, path), {
    ...testRecords.node.record,
    syncedAt: serverTimestamp(),
  });

  await expect(readNode()).rejects.toMatchObject({ code: 'permission-denied' });
  await expect(
    first.callFunction('redeemPairCode', { code }),
  ).rejects.toMatchObject({
    details: { reason: 'ownCode' },
  });
  await second.callFunction('redeemPairCode', { code });
  await first.callFunction(RUN_SCHEDULED_JOBS_CALLABLE);
  expect((await readNode()).get('text')).toBe('Visa');

  await first.callFunction('unlinkDevice', {
    spaceId,
    targetDeviceId: second.deviceId,
  });
  await expect(readNode()).rejects.toMatchObject({ code: 'permission-denied' });

  await first.callFunction('unlinkDevice', {
    spaceId,
    targetDeviceId: first.deviceId,
  });
  const node = adminFirestore.getFirestore(admin).doc(path);
  while ((await node.get()).exists) {
    await setTimeout(POLL_INTERVAL_MS);
  }
});
