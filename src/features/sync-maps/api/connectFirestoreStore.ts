import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';

import type {
  EmulatorAddresses,
  FirebaseClient,
} from '@shared/services/firebase/types';

import { createFirestoreStore } from './createFirestoreStore';
import type { RemoteStore } from './types';

export function connectFirestoreStore(
  client: FirebaseClient,
  spaceId: string,
  emulators?: EmulatorAddresses,
): RemoteStore {
  // The sync status reports every failed request.
  setLogLevel('silent');
  const liteFirestore = getFirestore(client.auth.app);
  if (emulators) {
    connectFirestoreEmulator(
      liteFirestore,
      emulators.host,
      emulators.firestorePort,
    );
  }
  return createFirestoreStore({ ...client, liteFirestore }, spaceId);
}
