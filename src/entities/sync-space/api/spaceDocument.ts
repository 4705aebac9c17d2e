import {
  doc,
  type Firestore,
  getDocFromServer,
  onSnapshot,
} from 'firebase/firestore';

import { SPACES_COLLECTION } from '@abstract/spaces/constants';
import type { SyncSpace } from '@abstract/spaces/types';
import { getFailureReason } from '@shared/services/firebase/getFailureReason';

import type { SpaceFailure } from '../model/types';

/** The failure `denied` ends the subscription. */
export function subscribeToSpace(
  firestore: Firestore,
  spaceId: string,
  onSpace: (space: SyncSpace) => void,
  onFailure: (failure: SpaceFailure) => void,
): () => void {
  return onSnapshot(
    doc(firestore, SPACES_COLLECTION, spaceId),
    snapshot => {
      if (snapshot.exists()) {
        onSpace(snapshot.data() as SyncSpace);
      } else {
        onFailure(snapshot.metadata.fromCache ? 'offline' : 'denied');
      }
    },
    () => onFailure('denied'),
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
