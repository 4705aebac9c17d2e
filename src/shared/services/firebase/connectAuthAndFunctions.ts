import type { FirebaseApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@abstract/callables/constants';
import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '@abstract/callables/types';

import type { FirebaseClient, FirebaseSettings } from './types';

/** Bounds the time for which a dialog waits without offering Cancel. */
const CALLABLE_TIMEOUT_MS = 30_000;

/** `getFunctions` ignores a region in React Native, whose `URL` accepts any string. */
function getFunctionsUrl({ options, emulators }: FirebaseSettings): string {
  return emulators
    ? `http://${emulators.host}:${emulators.functionsPort}/${options.projectId}/${FUNCTIONS_REGION}`
    : `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`;
}

export function connectAuthAndFunctions(
  app: FirebaseApp,
  settings: FirebaseSettings,
  persistence: Persistence,
): Pick<FirebaseClient, 'auth' | 'callFunction'> {
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app);
  if (settings.emulators) {
    const { host, authPort } = settings.emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, {
      disableWarnings: true,
    });
  }

  async function callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ) {
    const sendRequest = httpsCallableFromURL<
      CallableRequest<Name>,
      CallableResponse<Name>
    >(functions, `${getFunctionsUrl(settings)}/${name}`, {
      timeout: CALLABLE_TIMEOUT_MS,
    });
    return (await sendRequest(request)).data;
  }

  return { auth, callFunction };
}
