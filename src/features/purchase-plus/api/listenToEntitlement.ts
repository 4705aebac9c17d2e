import { doc, type Firestore, onSnapshot } from 'firebase/firestore';

import { ENTITLEMENTS_COLLECTION } from '@abstract/entitlement/constants';
import { FREE_ENTITLEMENT } from '@abstract/entitlement/deriveEntitlement';
import type { Entitlement } from '@abstract/entitlement/types';

export function listenToEntitlement(
  firestore: Firestore,
  uid: string,
  onChange: (entitlement: Entitlement) => void,
  onError: () => void,
): () => void {
  return onSnapshot(
    doc(firestore, ENTITLEMENTS_COLLECTION, uid),
    { includeMetadataChanges: true },
    snapshot => {
      // Offline, the first snapshot is empty and would clear the cached copy.
      if (!snapshot.metadata.fromCache) {
        onChange({ ...FREE_ENTITLEMENT, ...snapshot.data() });
      }
    },
    onError,
  );
}
