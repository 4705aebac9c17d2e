import {
  Bytes,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';

import { MAX_IMAGE_BYTE_COUNT } from '@abstract/records/limits';

import {
  expectAllowed,
  expectDenied,
  setUpRulesEnvironment,
} from '../testing/setUpRulesEnvironment';

const { clients, createSpace } = setUpRulesEnvironment();

const createBytes = length => Bytes.fromUint8Array(new Uint8Array(length));
const getReference = (spacePath, client = clients.owner) =>
  doc(client, spacePath, 'images/map.image');

function writeImage(reference, fields = {}) {
  const entries = Object.entries({
    id: 'image',
    mapId: 'map',
    mimeType: 'image/jpeg',
    bytes: createBytes(10),
    syncedAt: serverTimestamp(),
    ...fields,
  });
  return setDoc(
    reference,
    Object.fromEntries(entries.filter(([, value]) => value !== undefined)),
  );
}

it('lets an owner create and read an image, but not change or delete it', async () => {
  const reference = getReference(await createSpace());

  await expectAllowed(
    writeImage(reference, {
      mimeType: 'image/png',
      bytes: createBytes(MAX_IMAGE_BYTE_COUNT),
    }),
  );
  await expectAllowed(getDoc(reference));
  await expectDenied(writeImage(reference));
  await expectDenied(deleteDoc(reference));
  await expectDenied(getDocs(collectionGroup(clients.owner, 'images')));
});

it.each(['otherUser', 'unlinkedDevice', 'signedOut'])(
  'denies %s access to images',
  async role => {
    const spacePath = await createSpace();

    await expectDenied(writeImage(getReference(spacePath, clients[role])));
    await writeImage(getReference(spacePath));
    await expectDenied(getDoc(getReference(spacePath, clients[role])));
  },
);

it('applies the deadlines of a lapsed space', async () => {
  const readOnlyReference = getReference(
    await createSpace({ writableUntil: 1 }),
  );

  await expectDenied(writeImage(readOnlyReference));
  await expectAllowed(getDoc(readOnlyReference));
  await expectDenied(
    getDoc(getReference(await createSpace({ readableUntil: 1 }))),
  );
});

it('denies a wrong type, size, id or set of fields', async () => {
  const reference = getReference(await createSpace());

  for (const fields of [
    { bytes: createBytes(MAX_IMAGE_BYTE_COUNT + 1) },
    { bytes: createBytes(0) },
    { bytes: 'text' },
    { bytes: undefined },
    { mimeType: 'image/svg+xml' },
    { id: 'other' },
    { mapId: 'other' },
    { syncedAt: new Date(0) },
    { location: 'Tokyo' },
  ]) {
    await expectDenied(writeImage(reference, fields));
  }
  await expectAllowed(writeImage(reference));
});
