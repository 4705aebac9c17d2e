import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';

import { FUNCTIONS_REGION } from '@abstract/callables/constants';
import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '@abstract/callables/types';

import type { KeyValueStorage } from '../storage/types';
import { createAuthPersistence } from './createAuthPersistence';
import type { FirebaseClient, FirebaseSettings } from './types';

/** Resolves after the stored user, if there is one, has been restored. */
export async function createFirebaseClient(
  { options, emulators }: FirebaseSettings,
  storage: KeyValueStorage,
): Promise<FirebaseClient> {
  const app = initializeApp(options, { automaticDataCollectionEnabled: false });
  const { persistence, reloadStoredUser } = createAuthPersistence(storage);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);

  if (emulators) {
    const { host, authPort, firestorePort, functionsPort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(firestore, host, firestorePort);
    connectFunctionsEmulator(functions, host, functionsPort);
  }

  async function callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ) {
    const { data } = await httpsCallable<
      CallableRequest<Name>,
      CallableResponse<Name>
    >(
      functions,
      name,
    )(request);
    return data;
  }

  await auth.authStateReady();
  return { auth, firestore, callFunction, reloadStoredUser };
}
