import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@abstract/callables/constants';
import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '@abstract/callables/types';

import type { Services } from '../types';
import { createAuthPersistence } from './createAuthPersistence';
import type { FirebaseClient, FirebaseSettings } from './types';
import { watchNetworkState } from './watchNetworkState';

/** `getFunctions` ignores a region in React Native, whose `URL` accepts any string. */
function getFunctionsUrl({ options, emulators }: FirebaseSettings): string {
  return emulators
    ? `http://${emulators.host}:${emulators.functionsPort}/${options.projectId}/${FUNCTIONS_REGION}`
    : `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`;
}

/** Resolves after the stored user, if there is one, has been restored. */
export async function createFirebaseClient(
  settings: FirebaseSettings,
  { storage, network }: Pick<Services, 'storage' | 'network'>,
): Promise<FirebaseClient> {
  const { options, emulators } = settings;
  const app = initializeApp(options, { automaticDataCollectionEnabled: false });
  const { persistence, reloadStoredUser } = createAuthPersistence(storage);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);

  if (emulators) {
    const { host, authPort, firestorePort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(firestore, host, firestorePort);
  }
  watchNetworkState(firestore, network);

  async function callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ) {
    const { data } = await httpsCallableFromURL<
      CallableRequest<Name>,
      CallableResponse<Name>
    >(
      functions,
      `${getFunctionsUrl(settings)}/${name}`,
    )(request);
    return data;
  }

  await auth.authStateReady();
  return { auth, firestore, callFunction, reloadStoredUser };
}
