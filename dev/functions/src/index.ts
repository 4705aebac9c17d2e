import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

import { FUNCTIONS_REGION } from '@abstract/callables/constants';

import { createFunctions } from '../../../functions/src/createFunctions';
import { processLapses } from '../../../functions/src/scheduled/processLapses';
import { purgeExpiredData } from '../../../functions/src/scheduled/purgeExpiredData';
import type { ServerDependencies } from '../../../functions/src/types';
import { RUN_SCHEDULED_JOBS_CALLABLE } from './constants';
import { fakePurchaseVerifier } from './fakePurchaseVerifier';

const app = initializeApp();

const dependencies: ServerDependencies = {
  firestore: getFirestore(app),
  auth: getAuth(app),
  getTime: Date.now,
  loadAppleVerifier: () => Promise.resolve(fakePurchaseVerifier),
  loadGoogleVerifier: () => Promise.resolve(fakePurchaseVerifier),
  // A test identity has no tokens at Apple.
  loadAppleTokenRevoker: () => Promise.resolve(() => Promise.resolve()),
};

module.exports = {
  ...createFunctions(dependencies),
  [RUN_SCHEDULED_JOBS_CALLABLE]: onCall(
    { region: FUNCTIONS_REGION },
    async () => {
      await purgeExpiredData(dependencies);
      await processLapses(dependencies);
      return null;
    },
  ),
};
