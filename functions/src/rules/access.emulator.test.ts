import {
  arrayUnion,
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

import { DAY_MS } from '@abstract/entitlement/constants';
import { getLapseTimeline } from '@abstract/entitlement/entitlementState';

import {
  expectAllowed,
  expectDenied,
  setUpRulesEnvironment,
} from '../testing/setUpRulesEnvironment';
import { testRecords } from '../testing/testRecords';

const { adminFirestore, clients, createSpace, writeRecord } =
  setUpRulesEnvironment();

const KIND_PER_COLLECTION = ['map', 'node', 'note', 'relation'];

describe.each(['owner', 'otherUser', 'unlinkedDevice', 'signedOut'])(
  '%s',
  role => {
    const expectOwnerOnly = role === 'owner' ? expectAllowed : expectDenied;

    it.each(KIND_PER_COLLECTION)(
      'reads and writes a %s only as an owner, and never deletes it',
      async kind => {
        const client = clients[role];
        const spacePath = await createSpace();
        const collectionName = testRecords[kind].collection;
        const records = collection(client, spacePath, collectionName);

        await expectOwnerOnly(writeRecord(spacePath, kind, {}, client));
        await writeRecord(spacePath, kind);
        await expectOwnerOnly(
          writeRecord(spacePath, kind, { updatedBy: 'device-z' }, client),
        );
        await expectOwnerOnly(getDoc(doc(records, 'record')));
        await expectOwnerOnly(getDocs(records));
        await expectDenied(getDocs(collectionGroup(client, collectionName)));
        await expectDenied(deleteDoc(doc(records, 'record')));
      },
    );

    it('reads a space only as an owner, and never lists, joins or writes one', async () => {
      const client = clients[role];
      const space = doc(client, await createSpace());
      const ownerKeys = ['other:1800000000', 'owner:1800000001'];

      await expectOwnerOnly(getDoc(space));
      await expectDenied(getDocs(collection(client, 'spaces')));
      await expectDenied(setDoc(doc(client, 'spaces/new'), { ownerKeys }));
      await expectDenied(
        updateDoc(space, { ownerKeys: arrayUnion(...ownerKeys) }),
      );
      await expectDenied(updateDoc(space, { allowsPlusContent: true }));
      await expectDenied(updateDoc(space, { ownerKind: 'account' }));
      await expectDenied(updateDoc(space, { writableUntil: null }));
      await expectDenied(setDoc(doc(space, 'files/record'), { text: 'a' }));
      await expectDenied(deleteDoc(space));
    });

    it('reads only the entitlement of its uid, and never writes one', async () => {
      const entitlement = doc(clients[role], 'entitlements/owner');
      await adminFirestore.doc(entitlement.path).delete();
      await expectDenied(setDoc(entitlement, { plus: true }));
      await adminFirestore.doc(entitlement.path).set({ plus: false });

      const hasSameUid = role === 'owner' || role === 'unlinkedDevice';
      await (hasSameUid ? expectAllowed : expectDenied)(getDoc(entitlement));
      await expectDenied(getDocs(entitlement.parent));
      await expectDenied(updateDoc(entitlement, { plus: true }));
      await expectDenied(deleteDoc(entitlement));
    });

    it.each(['pairCodes', 'purchases', 'rateLimits', 'users'])(
      'has no access to %s',
      async collectionName => {
        const stored = doc(clients[role], collectionName, 'owner');
        await adminFirestore.doc(stored.path).set({ uid: 'owner' });

        await expectDenied(getDoc(stored));
        await expectDenied(getDocs(stored.parent));
        await expectDenied(setDoc(doc(stored.parent, 'new'), { uid: 'owner' }));
        await expectDenied(updateDoc(stored, { uid: 'other' }));
        await expectDenied(deleteDoc(stored));
      },
    );
  },
);

it('denies the records of a deleted space', async () => {
  const spacePath = await createSpace();
  await writeRecord(spacePath, 'node');
  await adminFirestore.doc(spacePath).delete();

  await expectDenied(getDoc(doc(clients.owner, spacePath, 'nodes/record')));
  await expectDenied(writeRecord(spacePath, 'node'));
});

it('accepts a commit of 20 records', async () => {
  const spacePath = await createSpace();
  const batch = writeBatch(clients.owner);
  for (let index = 0; index < 20; index++) {
    const id = `node-${index}`;
    batch.set(doc(clients.owner, spacePath, 'nodes', id), {
      ...testRecords.node.record,
      id,
      syncedAt: serverTimestamp(),
    });
  }
  await expectAllowed(batch.commit());
});

it.each([
  { lapseDay: -0.01, canWrite: true, canRead: true },
  { lapseDay: 0.01, canWrite: false, canRead: true },
  { lapseDay: 29.99, canWrite: false, canRead: true },
  { lapseDay: 30.01, canWrite: false, canRead: false },
  { lapseDay: 334.99, canWrite: false, canRead: false },
  { lapseDay: 335.01, canWrite: false, canRead: false },
  { lapseDay: 364.99, canWrite: false, canRead: false },
  { lapseDay: 365.01, canWrite: false, canRead: false },
])(
  'on day $lapseDay of a lapse, canWrite is $canWrite and canRead is $canRead',
  async ({ lapseDay, canWrite, canRead }) => {
    const lapsedAt = new Date(Date.now() - lapseDay * DAY_MS).toISOString();
    const spacePath = await createSpace(getLapseTimeline({ lapsedAt }));

    for (const kind of KIND_PER_COLLECTION) {
      const records = collection(
        clients.owner,
        spacePath,
        testRecords[kind].collection,
      );
      await (canWrite ? expectAllowed : expectDenied)(
        writeRecord(spacePath, kind),
      );
      await (canRead ? expectAllowed : expectDenied)(getDocs(records));
    }
    await expectAllowed(getDoc(doc(clients.owner, spacePath)));
  },
);
