import {
  doc,
  type Firestore,
  getDocFromServer,
  onSnapshot,
} from 'firebase/firestore';

import { SPACES_COLLECTION } from '@abstract/spaces/constants';
import type { SyncSpace } from '@abstract/spaces/types';
import { getFailureReason } from '@shared/services/firebase/getFailureReason';

/** `onError` ends the subscription. */
export function subscribeToSpace(
  firestore: Firestore,
  spaceId: string,
  onSpace: (space: SyncSpace) => void,
  onError: () => void,
): () => void {
  return onSnapshot(
    doc(firestore, SPACES_COLLECTION, spaceId),
    snapshot => {
      if (snapshot.exists()) {
        onSpace(snapshot.data() as SyncSpace);
      } else if (!snapshot.metadata.fromCache) {
        onError();
      }
    },
    onError,
  );
}

/** Asks the server. Rejects when it is unreachable. */
export async function canReadSpace(
  firestore: Firestore,
  spaceId: string,
): Promise<boolean> {
  try {
    const reference = doc(firestore, SPACES_COLLECTION, spaceId);
    return (await getDocFromServer(reference)).exists();
  } catch (error) {
    if (getFailureReason(error) === 'permissionDenied') {
      return false;
    }
    throw error;
  }
}
