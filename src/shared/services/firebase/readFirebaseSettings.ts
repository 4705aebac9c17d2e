import { readEnvironment } from '@shared/config/environment/readEnvironment';

import type { FirebaseSettings } from './types';

/** Returns `null` when the build has no complete Firebase configuration. */
export function readFirebaseSettings(): FirebaseSettings | null {
  const {
    INKSPRIG_FIREBASE_API_KEY: apiKey,
    INKSPRIG_FIREBASE_APP_ID: appId,
    INKSPRIG_FIREBASE_PROJECT_ID: projectId,
  } = readEnvironment();
  return apiKey && appId && projectId
    ? { options: { apiKey, appId, projectId } }
    : null;
}
