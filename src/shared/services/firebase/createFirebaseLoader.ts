import type { Services } from '../types';
import type { FirebaseClient } from './types';

/** Returns a memoized loader. A failed load is repeated on the next call. */
export function createFirebaseLoader({
  firebase,
  ...services
}: Pick<
  Services,
  'firebase' | 'storage' | 'network'
>): () => Promise<FirebaseClient> {
  let clientPromise: Promise<FirebaseClient> | null = null;

  async function loadClient() {
    if (!firebase) {
      throw new Error('services.firebase is null');
    }
    const { createFirebaseClient } = await import('./createFirebaseClient');
    return createFirebaseClient(firebase, services);
  }

  return () =>
    (clientPromise ??= loadClient().catch((error: unknown) => {
      clientPromise = null;
      throw error;
    }));
}
