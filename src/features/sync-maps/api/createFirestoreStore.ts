import {
  collection,
  doc,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  where,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase/firestore/lite';

import type { CollectionName } from '@abstract/records/types';
import { SPACES_COLLECTION } from '@abstract/spaces/constants';
import { parseRecordKey } from '@entities/map/api/store/storedMap';
import type { RecordKey } from '@entities/map/api/store/types';
import type { FirebaseClient } from '@shared/services/firebase/types';

import { encodeCloudDocument, parseCloudDocuments } from './cloudDocuments';
import { createFirestoreImageStore } from './createFirestoreImageStore';
import { awaitResponse, convertFirebaseError } from './firebaseErrors';
import { getSyncedAt, listenToCollection } from './listenToCollection';
import { RemoteError, type CloudEntry, type RemoteStore } from './types';

const PAGE_SIZE = 1000;

type DocumentReader = (
  reference: DocumentReference,
) => Promise<DocumentSnapshot>;

type Clients = Pick<FirebaseClient, 'auth' | 'firestore'> & {
  /**
   * Makes every request. `firestore` only listens, since it commits one
   * transaction at a time and blocks its listeners meanwhile.
   */
  liteFirestore: Firestore;
};

export function createFirestoreStore(
  { auth, firestore, liteFirestore }: Clients,
  spaceId: string,
  pageSize = PAGE_SIZE,
): RemoteStore {
  const getPath = (name: CollectionName) =>
    `${SPACES_COLLECTION}/${spaceId}/${name}`;
  const createQuery = (name: CollectionName, sinceTime: number) =>
    query(
      collection(liteFirestore, getPath(name)),
      where('syncedAt', '>=', new Date(sinceTime)),
    );

  async function readEntries(
    keys: RecordKey[],
    readDocument: DocumentReader,
  ): Promise<CloudEntry[]> {
    async function readEntry(key: RecordKey) {
      const [name, id] = parseRecordKey(key);
      const document = await awaitResponse(
        readDocument(doc(liteFirestore, getPath(name), id)),
      );
      const { entries } = parseCloudDocuments(name, [document]);
      if (document.exists() && entries.length === 0) {
        throw new RemoteError('refused', `cloud record ${key} is invalid`);
      }
      return entries;
    }
    return (await Promise.all(keys.map(readEntry))).flat();
  }

  return {
    ...createFirestoreImageStore(liteFirestore, spaceId),

    async getServerTime() {
      if (!auth.currentUser) {
        throw new RemoteError('denied', 'auth.currentUser is null');
      }
      const token = await awaitResponse(auth.currentUser.getIdTokenResult());
      return Date.parse(token.issuedAtTime);
    },

    countRecords: async (name, sinceTime) =>
      (await awaitResponse(getCount(createQuery(name, sinceTime)))).data()
        .count,

    readRecords: keys => readEntries(keys, getDoc),

    async fetchRecords(name, { sinceTime, beforeTime }, onPage) {
      const firstPage = query(
        createQuery(name, sinceTime),
        where('syncedAt', '<', new Date(beforeTime)),
        orderBy('syncedAt'),
        limit(pageSize),
      );
      for (let page = firstPage; ;) {
        const { docs } = await awaitResponse(getDocs(page));
        await onPage(parseCloudDocuments(name, docs));
        if (docs.length < pageSize) {
          return;
        }
        // The records of one commit share `syncedAt`, so the cursor is a document.
        page = query(firstPage, startAfter(docs.at(-1)));
      }
    },

    subscribe: (name, sinceTime, onSnapshot, onError) =>
      listenToCollection(firestore, {
        path: getPath(name),
        sinceTime,
        pageSize,
        onDocuments: (documents, isComplete) =>
          onSnapshot({
            ...parseCloudDocuments(name, documents),
            latestSyncedAt: Math.max(
              0,
              ...documents.map(document => getSyncedAt(document).toMillis()),
            ),
            state: isComplete ? 'current' : 'partial',
          }),
        onInterruption: () =>
          onSnapshot({
            entries: [],
            keys: [],
            latestSyncedAt: 0,
            state: 'interrupted',
          }),
        onError: error => onError(convertFirebaseError(error, 'read')),
      }),

    runTransaction(keys, getWrites) {
      async function updateRecords(transaction: Transaction) {
        const cloudEntries = await readEntries(keys, reference =>
          transaction.get(reference),
        );
        for (const entry of getWrites(cloudEntries)) {
          const path = getPath(entry.collection);
          transaction.set(doc(liteFirestore, path, entry.record.id), {
            ...encodeCloudDocument(entry),
            syncedAt: serverTimestamp(),
          });
        }
      }
      return awaitResponse(
        runTransaction(liteFirestore, updateRecords, { maxAttempts: 1 }),
        'commit',
      );
    },
  };
}
