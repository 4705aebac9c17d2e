import type { FirebaseOptions } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';

import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '@abstract/callables/types';

export type EmulatorAddresses = {
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
};

export type FirebaseSettings = {
  options: FirebaseOptions;
  emulators?: EmulatorAddresses;
};

export type FirebaseClient = {
  auth: Auth;
  firestore: Firestore;
  callFunction: <Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ) => Promise<CallableResponse<Name>>;
  /** Sets `auth.currentUser` to the user that another tab stored. */
  reloadStoredUser: () => Promise<void>;
  createTemporaryClient: () => TemporaryClient;
};

/** Has a user of its own, in memory, so its requests leave the session as it is. */
export type TemporaryClient = Pick<FirebaseClient, 'auth' | 'callFunction'> & {
  deleteClient: () => Promise<void>;
};

declare module '@shared/lib/store/types' {
  interface AppDependencies {
    /**
     * Imports and initializes the SDK on the first call. Call it only once the
     * user has started sync or a sign-in.
     */
    loadFirebaseClient: () => Promise<FirebaseClient>;
  }
}
