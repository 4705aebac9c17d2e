import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';

import {
  APPLICATION_ID,
  GOOGLE_LIFETIME_PRODUCT_ID,
  GOOGLE_SUBSCRIPTION_ID,
} from '@abstract/entitlement/storeProducts';

import { CallableError } from '../callables/CallableError';
import type { GoogleVerifier, PurchaseUpdate } from '../purchases/types';
import {
  createVoidedUpdate,
  readGoogleProduct,
  readGoogleSubscription,
} from './readGooglePurchase';

const packageName = APPLICATION_ID;
const VOIDED_PRODUCT_TYPE_SUBSCRIPTION = 1;
// The response for a subscription that expired over 60 days ago.
const GONE_STATUS = 410;
const INVALID_TOKEN_STATUSES = [400, 404, GONE_STATUS];

type HttpError = { status?: number };

const tokenSchema = z.object({ purchaseToken: z.string() });
const notificationSchema = z.object({
  packageName: z.literal(packageName),
  eventTimeMillis: z.coerce.number(),
  subscriptionNotification: tokenSchema.optional(),
  oneTimeProductNotification: tokenSchema
    .extend({ sku: z.string() })
    .optional(),
  voidedPurchaseNotification: tokenSchema
    .extend({ productType: z.number() })
    .optional(),
});

function throwLookupError({ status }: HttpError): never {
  throw new CallableError(
    status && INVALID_TOKEN_STATUSES.includes(status)
      ? 'purchaseInvalid'
      : 'storeUnavailable',
    `The Play Developer API lookup failed with status ${status}`,
  );
}

// Google refunds a purchase that stays unacknowledged for three days. The
// device acknowledges too, and may have done so since the lookup.
function logAcknowledgementError({ status }: HttpError): void {
  logger.warn(`Acknowledgement failed with status ${status}`);
}

export function createGoogleVerifier(
  { purchases }: androidpublisher_v3.Androidpublisher,
  getTime: () => number,
): GoogleVerifier {
  async function verifySubscription(token: string): Promise<PurchaseUpdate> {
    const verifiedAt = getTime();
    const response = await purchases.subscriptionsv2
      .get({ packageName, token })
      .catch((error: HttpError) =>
        error.status === GONE_STATUS ? null : throwLookupError(error),
      );
    if (!response) {
      return createVoidedUpdate(token, verifiedAt);
    }
    const { data } = response;
    const update = readGoogleSubscription(token, data, verifiedAt);
    if (data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      await purchases.subscriptions
        .acknowledge({
          packageName,
          token,
          subscriptionId: GOOGLE_SUBSCRIPTION_ID,
        })
        .catch(logAcknowledgementError);
    }
    return update;
  }

  async function verifyProduct(
    productId: string,
    token: string,
  ): Promise<PurchaseUpdate> {
    if (productId !== GOOGLE_LIFETIME_PRODUCT_ID) {
      throw new CallableError(
        'purchaseInvalid',
        'productId is not a Plus product',
      );
    }
    const verifiedAt = getTime();
    const { data } = await purchases.products
      .get({ packageName, productId, token })
      .catch(throwLookupError);
    const update = readGoogleProduct(token, data, verifiedAt);
    if (update.period && data.acknowledgementState === 0) {
      await purchases.products
        .acknowledge({ packageName, productId, token })
        .catch(logAcknowledgementError);
    }
    return update;
  }

  return {
    verifyProof: ({ productId, purchaseToken }) =>
      productId === GOOGLE_SUBSCRIPTION_ID
        ? verifySubscription(purchaseToken)
        : verifyProduct(productId, purchaseToken),

    async verifyNotification(body) {
      const { data, error } = notificationSchema.safeParse(body);
      if (error) {
        throw new CallableError('purchaseInvalid', z.prettifyError(error));
      }
      const voided = data.voidedPurchaseNotification;
      if (voided && voided.productType !== VOIDED_PRODUCT_TYPE_SUBSCRIPTION) {
        return createVoidedUpdate(voided.purchaseToken, data.eventTimeMillis);
      }
      // A voided subscription order may be a past renewal, so look it up.
      const subscription = data.subscriptionNotification ?? voided;
      if (subscription) {
        return verifySubscription(subscription.purchaseToken);
      }
      const product = data.oneTimeProductNotification;
      return product ? verifyProduct(product.sku, product.purchaseToken) : null;
    },
  };
}
