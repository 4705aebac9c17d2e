import {
  AutoRenewStatus,
  Environment,
  InAppOwnershipType,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  OfferDiscountType,
} from '@apple/app-store-server-library';

import { findAppleProduct } from '@abstract/entitlement/storeProducts';

import { CallableError } from '../callables/CallableError';
import type { PurchaseUpdate, RenewalStatus } from '../purchases/types';

function formatTime(time: number | undefined): string | null {
  return time === undefined ? null : new Date(time).toISOString();
}

function readRenewalInfo(info: JWSRenewalInfoDecodedPayload): RenewalStatus {
  const product = findAppleProduct(info.autoRenewProductId);
  const isRenewing = info.autoRenewStatus === AutoRenewStatus.ON;
  return {
    renewingProduct: isRenewing && product !== 'lifetime' ? product : null,
    gracePeriodEndsAt: formatTime(info.gracePeriodExpiresDate),
    verifiedAt: info.signedDate ?? 0,
  };
}

/** Both arguments must have verified signatures. */
export function readAppleTransaction(
  transaction: JWSTransactionDecodedPayload,
  renewalInfo: JWSRenewalInfoDecodedPayload | null,
): PurchaseUpdate {
  const { originalTransactionId, productId } = transaction;
  const product = findAppleProduct(productId);
  const expiresAt = formatTime(transaction.expiresDate);
  if (
    !originalTransactionId ||
    !product ||
    (product === 'lifetime') !== (expiresAt === null)
  ) {
    throw new CallableError(
      'purchaseInvalid',
      `The transaction for productId ${productId} is not a Plus purchase`,
    );
  }
  if (
    renewalInfo &&
    renewalInfo.originalTransactionId !== originalTransactionId
  ) {
    throw new CallableError(
      'purchaseInvalid',
      'renewalInfo has a different originalTransactionId',
    );
  }
  if (transaction.inAppOwnershipType !== InAppOwnershipType.PURCHASED) {
    throw new CallableError(
      'purchaseFamilyShared',
      `inAppOwnershipType is ${transaction.inAppOwnershipType}`,
    );
  }

  const isTrial =
    transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL;
  return {
    id: `apple:${originalTransactionId}`,
    period: {
      product,
      trialEndsAt: isTrial ? expiresAt : null,
      expiresAt,
      revokedAt: formatTime(transaction.revocationDate),
      environment:
        transaction.environment === Environment.PRODUCTION
          ? 'production'
          : 'sandbox',
      sequenceNumber: transaction.purchaseDate ?? 0,
      verifiedAt: transaction.signedDate ?? 0,
    },
    renewal: renewalInfo && readRenewalInfo(renewalInfo),
    voidedAt: null,
  };
}
