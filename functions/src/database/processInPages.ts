import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

export const PAGE_SIZE = 100;

/**
 * Calls `processDocument` for every result of `query`, one page at a time.
 * A failure does not stop the other documents; all failures are thrown at the end.
 */
export async function processInPages(
  query: Query,
  processDocument: (document: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  let cursor: QueryDocumentSnapshot | undefined;
  do {
    const pageQuery: Query = cursor ? query.startAfter(cursor) : query;
    const page = await pageQuery.limit(PAGE_SIZE).get();
    await Promise.all(
      page.docs.map(document =>
        processDocument(document).catch(error => errors.push(error)),
      ),
    );
    cursor = page.docs[PAGE_SIZE - 1];
  } while (cursor);

  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `processDocument failed for ${errors.length} documents`,
    );
  }
}
