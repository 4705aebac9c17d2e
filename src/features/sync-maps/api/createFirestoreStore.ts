import {
  collection,
  doc,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import { schemaByCollection } from '@abstract/records/schemas';
import type { CollectionName, RecordEntry } from '@abstract/records/types';
import { SPACES_COLLECTION } from '@abstract/spaces/constants';
import { parseRecordKey } from '@entities/map/api/store/storedMap';
import type { FirebaseClient } from '@shared/services/firebase/types';

import { convertFirebaseError } from './convertFirebaseError';
import { RemoteError, type CloudRecords, type RemoteStore } from './types';

const PAGE_SIZE = 1000;

function parseDocuments(
  name: CollectionName,
  documents: QueryDocumentSnapshot[],
): CloudRecords {
  return {
    keys: documents.map(({ id }) => `${name}/${id}` as const),
    entries: documents.flatMap(document => {
      const { data } = schemaByCollection[name].safeParse(document.data());
      return data ? ({ collection: name, record: data } as RecordEntry) : [];
    }),
  };
}

function throwReadError(error: unknown): never {
  throw convertFirebaseError(error, 'read');
}

export function createFirestoreStore(
  { auth, firestore }: Pick<FirebaseClient, 'auth' | 'firestore'>,
  spaceId: string,
  pageSize = PAGE_SIZE,
): RemoteStore {
  const getCollection = (name: CollectionName) =>
    collection(firestore, SPACES_COLLECTION, spaceId, name);
  const createQuery = (
    name: CollectionName,
    operator: '<' | '>=',
    time: number,
  ) =>
    query(
      getCollection(name),
      where('syncedAt', operator, Timestamp.fromMillis(time)),
      orderBy('syncedAt'),
    );

  return {
    async getServerTime() {
      if (!auth.currentUser) {
        throw new RemoteError('denied', 'auth.currentUser is null');
      }
      const token = await auth.currentUser
        .getIdTokenResult()
        .catch(throwReadError);
      return Date.parse(token.issuedAtTime);
    },

    countRecords: (name, beforeTime) =>
      getCountFromServer(createQuery(name, '<', beforeTime)).then(
        snapshot => snapshot.data().count,
        throwReadError,
      ),

    async fetchRecords(name, beforeTime, onPage) {
      const firstPage = query(
        createQuery(name, '<', beforeTime),
        limit(pageSize),
      );
      for (let page = firstPage; ;) {
        const { docs } = await getDocsFromServer(page).catch(throwReadError);
        await onPage(parseDocuments(name, docs));
        if (docs.length < pageSize) {
          return;
        }
        // The records of one commit share `syncedAt`, so the cursor is a document.
        page = query(firstPage, startAfter(docs.at(-1)));
      }
    },

    subscribe: (name, sinceTime, onCloudSnapshot, onError) =>
      onSnapshot(
        createQuery(name, '>=', sinceTime),
        { includeMetadataChanges: true },
        snapshot => {
          // A deletion is a tombstone; `removed` only means that it was purged.
          const documents = snapshot
            .docChanges()
            .flatMap(change => (change.type === 'removed' ? [] : change.doc));
          onCloudSnapshot({
            ...parseDocuments(name, documents),
            latestSyncedAt: documents.reduce(
              (time, document) =>
                Math.max(
                  time,
                  (document.get('syncedAt') as Timestamp).toMillis(),
                ),
              0,
            ),
            isCurrent: !snapshot.metadata.fromCache,
          });
        },
        error => onError(convertFirebaseError(error, 'read')),
      ),

    async runTransaction(keys, getWrites) {
      let operation: 'read' | 'commit' = 'read';
      await runTransaction(
        firestore,
        async transaction => {
          const cloudEntries = await Promise.all(
            keys.map(async key => {
              const [name, id] = parseRecordKey(key);
              const document = await transaction.get(
                doc(getCollection(name), id),
              );
              if (!document.exists()) {
                return [];
              }
              const { entries } = parseDocuments(name, [document]);
              if (entries.length === 0) {
                throw new RemoteError(
                  'refused',
                  `cloud record ${key} is invalid`,
                );
              }
              return entries;
            }),
          );
          operation = 'commit';
          for (const { collection: name, record } of getWrites(
            cloudEntries.flat(),
          )) {
            transaction.set(doc(getCollection(name), record.id), {
              ...record,
              syncedAt: serverTimestamp(),
            });
          }
        },
        { maxAttempts: 1 },
      ).catch((error: unknown) => {
        throw convertFirebaseError(error, operation);
      });
    },
  };
}
