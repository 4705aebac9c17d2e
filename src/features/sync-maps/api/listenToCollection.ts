import {
  collection,
  onSnapshot,
  query,
  where,
  type Firestore,
  type FirestoreError,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

/** The SDK also emits a cached snapshot while it is merely connecting. */
const INTERRUPTION_DELAY_MS = 5000;

type CollectionListener = {
  /** Receives the documents that may have changed since its previous call. */
  onDocuments: (documents: QueryDocumentSnapshot[]) => void;
  onInterruption: () => void;
  onError: (error: FirestoreError) => void;
};

/** Reports only what the server confirmed: a cached snapshot can be stale or empty. */
export function listenToCollection(
  firestore: Firestore,
  path: string,
  sinceTime: number,
  listener: CollectionListener,
): () => void {
  let wasCurrent = false;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = onSnapshot(
    query(
      collection(firestore, path),
      where('syncedAt', '>=', new Date(sinceTime)),
    ),
    { includeMetadataChanges: true },
    snapshot => {
      const isCurrent = !snapshot.metadata.fromCache;
      clearTimeout(timeout);
      if (!isCurrent) {
        timeout = setTimeout(listener.onInterruption, INTERRUPTION_DELAY_MS);
      } else if (wasCurrent) {
        // A deletion is a tombstone; `removed` only means that one was purged.
        listener.onDocuments(
          snapshot
            .docChanges()
            .flatMap(change => (change.type === 'removed' ? [] : change.doc)),
        );
      } else {
        listener.onDocuments(snapshot.docs);
      }
      wasCurrent = isCurrent;
    },
    listener.onError,
  );
  return () => {
    clearTimeout(timeout);
    unsubscribe();
  };
}
