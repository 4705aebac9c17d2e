import {
  onSnapshot,
  type FirestoreError,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

/** The SDK also emits a cached snapshot while it is merely connecting. */
const INTERRUPTION_DELAY_MS = 5000;

export type FailureListener = {
  onInterruption: () => void;
  onError: (error: FirestoreError) => void;
};

/** Reports only what the server confirmed: a cached snapshot can be stale or empty. */
export function listenToQuery(
  query: Query,
  onDocuments: (
    changedDocuments: QueryDocumentSnapshot[],
    allDocuments: QueryDocumentSnapshot[],
  ) => void,
  { onInterruption, onError }: FailureListener,
): () => void {
  let wasCurrent = false;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = onSnapshot(
    query,
    { includeMetadataChanges: true },
    snapshot => {
      const isCurrent = !snapshot.metadata.fromCache;
      clearTimeout(timeout);
      if (isCurrent) {
        // A deletion is a tombstone; `removed` only means that it left the query.
        const changedDocuments = snapshot
          .docChanges()
          .flatMap(change => (change.type === 'removed' ? [] : change.doc));
        onDocuments(
          wasCurrent ? changedDocuments : snapshot.docs,
          snapshot.docs,
        );
      } else {
        timeout = setTimeout(onInterruption, INTERRUPTION_DELAY_MS);
      }
      wasCurrent = isCurrent;
    },
    onError,
  );
  return () => {
    clearTimeout(timeout);
    unsubscribe();
  };
}
