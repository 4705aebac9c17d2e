import type { FirebaseSettings } from '@shared/services/firebase/types';

import { emulators } from '../../firebase.dev.json';
import { DEVELOPMENT_PROJECT_ID } from '../functions/src/constants';
import { getEmulatorHost } from './getEmulatorHost';

export function createEmulatorSettings(): Required<FirebaseSettings> {
  return {
    // The emulators accept any API key.
    options: { apiKey: 'emulator', projectId: DEVELOPMENT_PROJECT_ID },
    emulators: {
      host: getEmulatorHost(),
      authPort: emulators.auth.port,
      firestorePort: emulators.firestore.port,
      functionsPort: emulators.functions.port,
    },
  };
}
