import {
  type Auth,
  type DecodedIdToken,
  FirebaseAuthError,
} from 'firebase-admin/auth';

import { CallableError } from './CallableError';

type User = {
  isAnonymous: boolean;
  email: string | null;
  appleUserId: string | null;
};

export type SignIn = { uid: string; ownerKey: string };
export type Caller = User & SignIn;

function readSignIn(token: DecodedIdToken): SignIn {
  return { uid: token.uid, ownerKey: `${token.uid}:${token.auth_time}` };
}

export async function findUser(auth: Auth, uid: string): Promise<User | null> {
  const {
    users: [user],
  } = await auth.getUsers([{ uid }]);
  if (!user) {
    return null;
  }
  const appleIdentity = user.providerData.find(
    ({ providerId }) => providerId === 'apple.com',
  );
  return {
    isAnonymous: user.providerData.length === 0,
    email: user.email ?? null,
    appleUserId: appleIdentity?.uid ?? null,
  };
}

/** Looks the user up, because a deleted user's `token` lasts up to an hour. */
export async function authenticateCaller(
  auth: Auth,
  token: DecodedIdToken | undefined,
): Promise<Caller> {
  const user = token && (await findUser(auth, token.uid));
  if (!user) {
    throw new CallableError(
      'unauthenticated',
      'The request has no ID token of an existing user',
    );
  }
  return { ...user, ...readSignIn(token) };
}

/** Returns `null` if `idToken` is invalid or expired. */
export async function verifySignIn(
  auth: Auth,
  idToken: string,
): Promise<SignIn | null> {
  try {
    return readSignIn(await auth.verifyIdToken(idToken));
  } catch (error) {
    if (error instanceof FirebaseAuthError) {
      return null;
    }
    throw error;
  }
}

export function assertAccount(caller: Caller): void {
  if (caller.isAnonymous) {
    throw new CallableError(
      'accountRequired',
      `uid ${caller.uid} is anonymous`,
    );
  }
}
