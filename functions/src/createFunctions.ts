import { onDocumentDeleted } from 'firebase-functions/firestore';
import { type CallableOptions, onRequest } from 'firebase-functions/https';
import { onMessagePublished } from 'firebase-functions/pubsub';
import { onSchedule } from 'firebase-functions/scheduler';

import { deleteAccount } from './accounts/deleteAccount';
import { defineCallable } from './callables/defineCallable';
import { applyStoreNotification } from './purchases/applyStoreNotification';
import { setEntitlement } from './purchases/setEntitlement';
import { RUNTIME_OPTIONS } from './runtimeOptions';
import { processLapses } from './scheduled/processLapses';
import { purgeExpiredData } from './scheduled/purgeExpiredData';
import { createPairCode } from './spaces/createPairCode';
import { redeemPairCode } from './spaces/redeemPairCode';
import { registerDevice } from './spaces/registerDevice';
import { unlinkDevice } from './spaces/unlinkDevice';
import { upgradeToAccountSpace } from './spaces/upgradeToAccountSpace';
import type { ServerDependencies } from './types';

const scheduleOptions = {
  ...RUNTIME_OPTIONS,
  maxInstances: 1,
  timeZone: 'Asia/Tokyo',
  timeoutSeconds: 540,
  retryCount: 3,
};

/** `appleSecrets` are bound to `deleteAccount` alone. */
export function createFunctions(
  dependencies: ServerDependencies,
  appleSecrets: CallableOptions['secrets'] = [],
) {
  return {
    createPairCode: defineCallable(
      dependencies,
      'createPairCode',
      createPairCode,
    ),
    redeemPairCode: defineCallable(
      dependencies,
      'redeemPairCode',
      redeemPairCode,
    ),
    unlinkDevice: defineCallable(dependencies, 'unlinkDevice', unlinkDevice),
    registerDevice: defineCallable(
      dependencies,
      'registerDevice',
      registerDevice,
    ),
    upgradeToAccountSpace: defineCallable(
      dependencies,
      'upgradeToAccountSpace',
      upgradeToAccountSpace,
    ),
    setEntitlement: defineCallable(
      dependencies,
      'setEntitlement',
      setEntitlement,
    ),
    deleteAccount: defineCallable(
      dependencies,
      'deleteAccount',
      deleteAccount,
      { secrets: appleSecrets },
    ),

    handleAppStoreNotification: onRequest(
      RUNTIME_OPTIONS,
      async (request, response) => {
        const isValid = await applyStoreNotification(
          dependencies,
          await dependencies.loadAppleVerifier(),
          request.body,
        );
        response.sendStatus(isValid ? 200 : 400);
      },
    ),
    handleGooglePlayNotification: onMessagePublished<unknown>(
      { ...RUNTIME_OPTIONS, topic: 'play-billing', retry: true },
      async event =>
        applyStoreNotification(
          dependencies,
          await dependencies.loadGoogleVerifier(),
          event.data.message.json,
        ),
    ),

    deleteSpaceRecords: onDocumentDeleted(
      {
        ...RUNTIME_OPTIONS,
        document: 'spaces/{spaceId}',
        retry: true,
        timeoutSeconds: 540,
      },
      ({ params }) =>
        dependencies.firestore.recursiveDelete(
          dependencies.firestore.doc(`spaces/${params.spaceId}`),
        ),
    ),
    purgeExpiredData: onSchedule(
      { ...scheduleOptions, schedule: 'every day 03:00' },
      () => purgeExpiredData(dependencies),
    ),
    processLapses: onSchedule(
      { ...scheduleOptions, schedule: 'every day 04:00' },
      () => processLapses(dependencies),
    ),
  };
}
