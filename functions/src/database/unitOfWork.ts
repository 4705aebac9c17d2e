import { isDeepStrictEqual } from 'node:util';

import type { DocumentData } from 'firebase-admin/firestore';

import type { ServerDependencies } from '../types';
import type { DocumentByCollection } from './types';

const MAX_ATTEMPT_COUNT = 10;

type Collection = keyof DocumentByCollection;

export type UnitOfWork = {
  /** The start of the attempt, in epoch milliseconds. */
  now: number;
  get: <Name extends Collection>(
    collection: Name,
    id: string,
  ) => Promise<DocumentByCollection[Name] | null>;
  set: <Name extends Collection>(
    collection: Name,
    id: string,
    document: DocumentByCollection[Name],
  ) => void;
  delete: (collection: Collection, id: string) => void;
};

/**
 * Runs `update` in a transaction. Firestore requires all reads to precede all
 * writes, so writes are buffered: `get` sees them, and those that change a
 * document are committed when `update` returns.
 */
export function runUnitOfWork<Result>(
  { firestore, getTime }: ServerDependencies,
  update: (work: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(
    async transaction => {
      const storedByPath = new Map<string, DocumentData | null>();
      const writtenByPath = new Map<string, DocumentData | null>();

      const result = await update({
        now: getTime(),
        async get<Name extends Collection>(collection: Name, id: string) {
          const path = `${collection}/${id}`;
          if (!writtenByPath.has(path) && !storedByPath.has(path)) {
            const snapshot = await transaction.get(firestore.doc(path));
            storedByPath.set(path, snapshot.data() ?? null);
          }
          const source = writtenByPath.has(path) ? writtenByPath : storedByPath;
          return source.get(path) as DocumentByCollection[Name] | null;
        },
        set: (collection, id, document) =>
          writtenByPath.set(`${collection}/${id}`, document),
        delete: (collection, id) =>
          writtenByPath.set(`${collection}/${id}`, null),
      });

      for (const [path, document] of writtenByPath) {
        if (isDeepStrictEqual(document, storedByPath.get(path))) {
          continue;
        }
        if (document) {
          transaction.set(firestore.doc(path), document);
        } else {
          transaction.delete(firestore.doc(path));
        }
      }
      return result;
    },
    { maxAttempts: MAX_ATTEMPT_COUNT },
  );
}

/** Returns the documents that exist, in the order of `ids`. */
export async function getDocuments<Name extends Collection>(
  work: UnitOfWork,
  collection: Name,
  ids: string[],
): Promise<DocumentByCollection[Name][]> {
  const documents = await Promise.all(ids.map(id => work.get(collection, id)));
  return documents.filter(document => document !== null);
}
