import { deleteApp, initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { createId } from '@shared/lib/createId';

import type { Services } from '../types';
import { connectAuthAndFunctions } from './connectAuthAndFunctions';
import { createAuthPersistence } from './createAuthPersistence';
import type {
  FirebaseClient,
  FirebaseSettings,
  TemporaryClient,
} from './types';
import { watchNetworkState } from './watchNetworkState';

const APP_SETTINGS = { automaticDataCollectionEnabled: false };

function createTemporaryClient(settings: FirebaseSettings): TemporaryClient {
  const app = initializeApp(settings.options, {
    ...APP_SETTINGS,
    name: createId(),
  });
  return {
    ...connectAuthAndFunctions(app, settings, inMemoryPersistence),
    deleteClient: () => deleteApp(app),
  };
}

/** Resolves after the stored user, if there is one, has been restored. */
export async function createFirebaseClient(
  settings: FirebaseSettings,
  { storage, network }: Pick<Services, 'storage' | 'network'>,
): Promise<FirebaseClient> {
  const { options, emulators } = settings;
  const app = initializeApp(options, APP_SETTINGS);
  const { persistence, reloadStoredUser } = createAuthPersistence(storage);
  const { auth, callFunction } = connectAuthAndFunctions(
    app,
    settings,
    persistence,
  );
  const firestore = getFirestore(app);
  if (emulators) {
    connectFirestoreEmulator(
      firestore,
      emulators.host,
      emulators.firestorePort,
    );
  }
  watchNetworkState(firestore, network);

  await auth.authStateReady();
  return {
    auth,
    firestore,
    callFunction,
    reloadStoredUser,
    createTemporaryClient: () => createTemporaryClient(settings),
  };
}
