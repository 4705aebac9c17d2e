import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { RECORD_SCHEMA_VERSION } from '@abstract/records/versions';

import { createEmptySpace } from '../spaces/spaceDevices';
import { testRecords } from './testRecords';

const OWNER_AUTH_TIME = 1_800_000_000;

/** Loads firestore.rules into an emulator project for the calling test file. */
export function setUpRulesEnvironment() {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const adminApp = initializeApp({ projectId }, projectId);
  const adminFirestore = getFirestore(adminApp);
  const clients = {};
  let environment;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    const signIn = (uid, authTime) =>
      environment
        .authenticatedContext(uid, { auth_time: authTime })
        .firestore();
    clients.owner = signIn('owner', OWNER_AUTH_TIME);
    clients.otherUser = signIn('other', OWNER_AUTH_TIME);
    clients.unlinkedDevice = signIn('owner', OWNER_AUTH_TIME + 1);
    clients.signedOut = environment.unauthenticatedContext().firestore();
  });

  afterAll(() => Promise.all([environment.cleanup(), deleteApp(adminApp)]));

  return {
    adminFirestore,
    clients,

    async createSpace(fields = {}) {
      const space = {
        ...createEmptySpace(Date.now()),
        ownerKeys: [`owner:${OWNER_AUTH_TIME}`],
        ...fields,
      };
      const path = `spaces/${space.id}`;
      await adminFirestore.doc(path).set(space);
      return path;
    },

    /** A field that `fields` sets to `undefined` is omitted. */
    writeRecord(
      spacePath,
      kind,
      { documentId = 'record', ...fields } = {},
      client = clients.owner,
    ) {
      const { collection, record } = testRecords[kind];
      const entries = Object.entries({
        ...record,
        id: documentId,
        schemaVersion: RECORD_SCHEMA_VERSION,
        syncedAt: serverTimestamp(),
        ...fields,
      });
      return setDoc(
        doc(client, spacePath, collection, documentId),
        Object.fromEntries(entries.filter(([, value]) => value !== undefined)),
      );
    },
  };
}

export const expectAllowed = promise =>
  expect(promise.then(() => 'allowed')).resolves.toBe('allowed');

export const expectDenied = promise =>
  expect(promise).rejects.toMatchObject({ code: 'permission-denied' });
