import { RECORD_SCHEMA_VERSION } from '@abstract/records/versions';
import { getRecordKey } from '@entities/map/api/store/storedMap';
import { createEmitter } from '@shared/lib/createEmitter';

import {
  MAX_TRANSACTION_DOCUMENT_COUNT,
  RemoteError,
  type RemoteStore,
} from '../api/types';
import { stripToSchema1 } from './format1Device';

const formatImageKey = ({ mapId, imageId }) => `${mapId}.${imageId}`;

/** The link between one device and the server. Tests replace its functions. */
export function createConnection() {
  const emitter = createEmitter();
  const connection = {
    isConnected: true,
    isAuthorized: true,
    /** The schema of the build at this end. */
    schemaVersion: RECORD_SCHEMA_VERSION,
    /** Milliseconds subtracted from `syncedAt`, which imitates a slow commit. */
    commitLag: 0,
    /** For each open listener, a function that returns the documents it matches. */
    listenerQueries: new Set(),
    getLatency: () => 10,
    shouldDropResponse: () => false,
    /** Awaited before an image is written. */
    sendImage: async () => {},
    subscribe: emitter.subscribe,
    setConnected(isConnected: boolean) {
      connection.isConnected = isConnected;
      emitter.emit();
    },
  };
  return connection;
}

export function createMemoryRemoteStore(
  space,
  connection = createConnection(),
  pageSize = 50,
): RemoteStore {
  const { schemaVersion } = connection;
  const convertEntry = schemaVersion === 1 ? stripToSchema1 : entry => entry;
  const getEntries = documents =>
    documents.flatMap(document =>
      document ? convertEntry(document.entry) : [],
    );
  const getRecords = documents => ({
    entries: getEntries(documents),
    keys: documents.map(({ entry }) => getRecordKey(entry)),
    ...(documents.some(
      document =>
        document.schemaVersion > Math.max(schemaVersion, RECORD_SCHEMA_VERSION),
    ) && { hasNewerRecords: true }),
  });

  async function transmitMessage() {
    await new Promise(resolve => setTimeout(resolve, connection.getLatency()));
    if (!connection.isConnected) {
      throw new RemoteError('unreachable', 'connection.isConnected is false');
    }
  }

  const createDenial = () =>
    new RemoteError('denied', 'connection.isAuthorized is false');
  async function sendRead() {
    await transmitMessage();
    if (!connection.isAuthorized) {
      throw createDenial();
    }
  }

  const queryDocuments = (collection, isInRange) =>
    [...space.documents.values()]
      .filter(
        ({ entry, syncedAt }) =>
          entry.collection === collection && isInRange(syncedAt),
      )
      .sort((first, second) => first.syncedAt - second.syncedAt);

  return {
    getServerTime: () => transmitMessage().then(() => Date.now()),

    hasImage: key =>
      sendRead().then(() => space.images.has(formatImageKey(key))),
    readImage: key =>
      sendRead().then(() => space.images.get(formatImageKey(key)) ?? null),
    async writeImage(key, dataUri) {
      await connection.sendImage();
      await transmitMessage();
      if (space.images.has(formatImageKey(key))) {
        throw new RemoteError('refused', `imageId ${key.imageId} exists`);
      }
      space.images.set(formatImageKey(key), dataUri);
    },

    async countRecords(collection, sinceTime) {
      await sendRead();
      return queryDocuments(collection, time => time >= sinceTime).length;
    },

    async readRecords(keys) {
      await sendRead();
      space.readCount += keys.length;
      const entries = getEntries(keys.map(key => space.documents.get(key)));
      return transmitMessage().then(() => entries);
    },

    async fetchRecords(collection, { sinceTime, beforeTime }, onPage) {
      const fetchedDocuments = new Set();
      for (let page; !page || page.length === pageSize;) {
        await sendRead();
        page = queryDocuments(
          collection,
          time => time >= sinceTime && time < beforeTime,
        )
          .filter(document => !fetchedDocuments.has(document))
          .slice(0, pageSize);
        page.forEach(document => fetchedDocuments.add(document));
        space.readCount += page.length;
        await onPage(getRecords(page));
      }
    },

    subscribe(collection, sinceTime, onSnapshot, onError) {
      const runQuery = () =>
        queryDocuments(collection, time => time >= sinceTime);
      connection.listenerQueries.add(runQuery);
      const deliveredDocuments = new Set();
      let wasCurrent: boolean | undefined;
      let deliveryTime = 0;
      let isSubscribed = true;

      function sendSnapshot() {
        const isCurrent = connection.isConnected;
        const documents = runQuery().filter(
          document => isCurrent && !deliveredDocuments.has(document),
        );
        if (documents.length === 0 && isCurrent === wasCurrent) {
          return;
        }
        wasCurrent = isCurrent;
        documents.forEach(document => deliveredDocuments.add(document));
        space.readCount += documents.length;
        // Snapshots arrive in order, each with the state at which it was sent.
        deliveryTime = Math.max(
          deliveryTime + 1,
          performance.now() + connection.getLatency(),
        );
        setTimeout(() => {
          if (isSubscribed && !connection.isAuthorized) {
            isSubscribed = false;
            onError(createDenial());
          } else if (isSubscribed) {
            const latestSyncedAt = documents.at(-1)?.syncedAt ?? 0;
            onSnapshot({
              ...getRecords(documents),
              latestSyncedAt,
              state: isCurrent ? 'current' : 'interrupted',
            });
          }
        }, deliveryTime - performance.now());
      }

      const subscriptions = [
        space.subscribeToCommits(sendSnapshot),
        connection.subscribe(sendSnapshot),
      ];
      sendSnapshot();
      return () => {
        isSubscribed = false;
        connection.listenerQueries.delete(runQuery);
        subscriptions.forEach(unsubscribe => unsubscribe());
      };
    },

    async runTransaction(keys, getWrites) {
      await sendRead();
      const readDocuments = keys.map(key => space.documents.get(key));
      space.readCount += keys.length;
      const writes = getWrites(getEntries(readDocuments));
      if (schemaVersion === 1) {
        // Schema 1 has no `firstUpload`, so its engine must not acknowledge one.
        writes.forEach(entry => delete entry.firstUpload);
      }
      const entries = writes.map(convertEntry);
      const requestTime = performance.now();
      await transmitMessage();
      const documentCount = new Set([...keys, ...entries.map(getRecordKey)])
        .size;
      if (documentCount > MAX_TRANSACTION_DOCUMENT_COUNT) {
        throw new RangeError(
          `documentCount ${documentCount} exceeds ${MAX_TRANSACTION_DOCUMENT_COUNT}`,
        );
      }
      if (
        keys.some(
          (key, index) => space.documents.get(key) !== readDocuments[index],
        )
      ) {
        throw new RemoteError(
          'refused',
          'a document changed after it was read',
        );
      }
      // As in Firestore, `syncedAt` is the time of the request, not of the commit.
      space.commitEntries(
        entries,
        Date.now() - (performance.now() - requestTime) - connection.commitLag,
        { schemaVersion, connection },
      );
      await transmitMessage();
      if (connection.shouldDropResponse()) {
        throw new RemoteError('unreachable', 'the commit response was dropped');
      }
    },
  };
}
