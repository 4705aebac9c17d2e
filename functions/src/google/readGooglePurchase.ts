import { createHash } from 'node:crypto';

import type { androidpublisher_v3 } from '@googleapis/androidpublisher';

import {
  findGoogleSubscriptionProduct,
  GOOGLE_SUBSCRIPTION_ID,
} from '@abstract/entitlement/storeProducts';

import { CallableError } from '../callables/CallableError';
import type { PurchaseUpdate } from '../purchases/types';

const PRODUCT_STATE_PURCHASED = 0;
const PRODUCT_STATE_CANCELED = 1;
const PURCHASE_TYPE_TEST = 0;
const PENDING_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];
const GRACE_PERIOD_STATE = 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD';
// CANCELED means that renewal is off; access lasts until `expiryTime`.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  GRACE_PERIOD_STATE,
];

/** A purchase token is a bearer proof, so only its hash is stored. */
function getPurchaseId(purchaseToken: string): string {
  return `google:${createHash('sha256').update(purchaseToken).digest('hex')}`;
}

export function createVoidedUpdate(
  purchaseToken: string,
  voidedAt: number,
): PurchaseUpdate {
  return {
    id: getPurchaseId(purchaseToken),
    period: null,
    renewal: null,
    voidedAt: new Date(voidedAt).toISOString(),
  };
}

export function readGoogleProduct(
  purchaseToken: string,
  { purchaseState, purchaseType }: androidpublisher_v3.Schema$ProductPurchase,
  verifiedAt: number,
): PurchaseUpdate {
  if (purchaseState === PRODUCT_STATE_CANCELED) {
    return createVoidedUpdate(purchaseToken, verifiedAt);
  }
  if (purchaseState !== PRODUCT_STATE_PURCHASED) {
    throw new CallableError(
      'purchasePending',
      `purchaseState is ${purchaseState}`,
    );
  }
  return {
    id: getPurchaseId(purchaseToken),
    period: {
      product: 'lifetime',
      trialEndsAt: null,
      expiresAt: null,
      revokedAt: null,
      environment:
        purchaseType === PURCHASE_TYPE_TEST ? 'sandbox' : 'production',
      sequenceNumber: 0,
      verifiedAt,
    },
    renewal: null,
    voidedAt: null,
  };
}

export function readGoogleSubscription(
  purchaseToken: string,
  subscription: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
  verifiedAt: number,
): PurchaseUpdate {
  const state = subscription.subscriptionState ?? '';
  if (PENDING_STATES.includes(state)) {
    throw new CallableError('purchasePending', `subscriptionState is ${state}`);
  }
  const item = subscription.lineItems?.find(
    ({ productId }) => productId === GOOGLE_SUBSCRIPTION_ID,
  );
  const product = findGoogleSubscriptionProduct(item?.offerDetails?.basePlanId);
  if (!product || !item?.expiryTime) {
    throw new CallableError('purchaseInvalid', 'lineItems has no Plus plan');
  }

  const expiresAt = new Date(
    Math.min(
      Date.parse(item.expiryTime),
      ENTITLED_STATES.includes(state) ? Infinity : verifiedAt,
    ),
  ).toISOString();
  // A plan change during the trial continues it as a proration period.
  const isTrial =
    item.offerPhase?.freeTrial !== undefined ||
    item.offerPhase?.prorationPeriod?.originalOfferPhaseType === 'FREE_TRIAL';
  // The second is set by resubscribing in the Play Store, outside the app.
  const predecessorToken =
    subscription.linkedPurchaseToken ??
    subscription.outOfAppPurchaseContext?.expiredPurchaseToken;

  return {
    id: getPurchaseId(purchaseToken),
    period: {
      product,
      trialEndsAt: isTrial ? expiresAt : null,
      expiresAt,
      revokedAt: null,
      environment: subscription.testPurchase ? 'sandbox' : 'production',
      // The API returns the current state, so `verifiedAt` alone orders updates.
      sequenceNumber: 0,
      verifiedAt,
    },
    renewal: {
      renewingProduct: item.autoRenewingPlan?.autoRenewEnabled ? product : null,
      gracePeriodEndsAt: state === GRACE_PERIOD_STATE ? expiresAt : null,
      verifiedAt,
    },
    voidedAt: null,
    predecessor: predecessorToken
      ? {
          id: getPurchaseId(predecessorToken),
          replacedAt: new Date(
            subscription.startTime ?? verifiedAt,
          ).toISOString(),
        }
      : undefined,
  };
}
