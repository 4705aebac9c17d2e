import {
  collection,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type QueryDocumentSnapshot,
  type Timestamp,
} from 'firebase/firestore';

import { listenToQuery, type FailureListener } from './listenToQuery';

type Parameters = FailureListener & {
  path: string;
  sinceTime: number;
  pageSize: number;
  /** `isComplete` is false while further pages are loading. */
  onDocuments: (
    documents: QueryDocumentSnapshot[],
    isComplete: boolean,
  ) => void;
};

type Page = { startKey: string; isLoaded: boolean; unsubscribe: () => void };

export const getSyncedAt = (document: QueryDocumentSnapshot) =>
  document.get('syncedAt') as Timestamp;

/** Sorts as the query does. */
const getSortKey = (document?: QueryDocumentSnapshot) =>
  document ? `${getSyncedAt(document).valueOf()}/${document.id}` : '';

/**
 * Listens to the documents synced from `sinceTime` on, through one listener per
 * page, so that a bulk upload arrives in snapshots of bounded size.
 */
export function listenToCollection(
  firestore: Firestore,
  parameters: Parameters,
): () => void {
  const { path, sinceTime, pageSize, onDocuments } = parameters;
  const firstQuery = query(
    collection(firestore, path),
    where('syncedAt', '>=', new Date(sinceTime)),
    orderBy('syncedAt'),
    limit(pageSize),
  );
  const pages: Page[] = [];
  const closePages = (firstIndex: number) =>
    pages.splice(firstIndex).forEach(page => page.unsubscribe());

  function openPage(
    index: number,
    previousDocument?: QueryDocumentSnapshot,
  ): void {
    closePages(index);
    const unsubscribe = listenToQuery(
      previousDocument
        ? query(firstQuery, startAfter(previousDocument))
        : firstQuery,
      (changedDocuments, allDocuments) => {
        page.isLoaded = true;
        const lastDocument = allDocuments[pageSize - 1];
        const nextPage = pages[index + 1];
        // A late commit makes a full page end earlier, which would leave a gap.
        if (
          lastDocument &&
          (!nextPage || getSortKey(lastDocument) < nextPage.startKey)
        ) {
          openPage(index + 1, lastDocument);
        }
        onDocuments(
          changedDocuments,
          pages.every(({ isLoaded }) => isLoaded),
        );
      },
      parameters,
    );
    const page = {
      startKey: getSortKey(previousDocument),
      isLoaded: false,
      unsubscribe,
    };
    pages.push(page);
  }

  openPage(0);
  return () => closePages(0);
}
