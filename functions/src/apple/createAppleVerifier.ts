import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import * as z from 'zod';

import { APPLICATION_ID } from '@abstract/entitlement/storeProducts';

import { CallableError } from '../callables/CallableError';
import type { AppleVerifier, PurchaseUpdate } from '../purchases/types';
import { readAppleTransaction } from './readAppleTransaction';

type AppleVerifierSettings = {
  /** DER encoded. */
  rootCertificates: Buffer[];
  appAppleId: number;
  /** Asks Apple's OCSP responder whether a certificate is revoked. */
  enablesOnlineChecks: boolean;
};

const notificationSchema = z.object({ signedPayload: z.string() });

/** Returns the result of the first verifier that accepts the signed data. */
async function verifyWithAny<Result>(
  verifiers: SignedDataVerifier[],
  verify: (verifier: SignedDataVerifier) => Promise<Result>,
): Promise<Result> {
  const statuses: VerificationStatus[] = [];
  for (const verifier of verifiers) {
    try {
      return await verify(verifier);
    } catch (error) {
      if (!(error instanceof VerificationException)) {
        throw error;
      }
      statuses.push(error.status);
    }
  }
  throw new CallableError(
    statuses.includes(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)
      ? 'storeUnavailable'
      : 'purchaseInvalid',
    `JWS verification failed with status ${statuses.map(status => VerificationStatus[status]).join(', ')}`,
  );
}

async function verifyTransaction(
  verifier: SignedDataVerifier,
  signedTransaction: string,
  signedRenewalInfo?: string | null,
): Promise<PurchaseUpdate> {
  return readAppleTransaction(
    await verifier.verifyAndDecodeTransaction(signedTransaction),
    signedRenewalInfo
      ? await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
      : null,
  );
}

export function createAppleVerifier({
  rootCertificates,
  appAppleId,
  enablesOnlineChecks,
}: AppleVerifierSettings): AppleVerifier {
  if (rootCertificates.length === 0 || !appAppleId) {
    throw new CallableError(
      'storeUnavailable',
      'rootCertificates or appAppleId is not configured',
    );
  }
  // App Review buys in the sandbox. The library skips signature checks in every
  // other environment.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
    environment =>
      new SignedDataVerifier(
        rootCertificates,
        enablesOnlineChecks,
        environment,
        APPLICATION_ID,
        appAppleId,
      ),
  );

  return {
    verifyProof: ({ signedTransaction, signedRenewalInfo }) =>
      verifyWithAny(verifiers, verifier =>
        verifyTransaction(verifier, signedTransaction, signedRenewalInfo),
      ),

    verifyNotification: body =>
      verifyWithAny(verifiers, async verifier => {
        const { data } = await verifier.verifyAndDecodeNotification(
          notificationSchema.safeParse(body).data?.signedPayload ?? '',
        );
        // The outer check does not verify the nested JWS values.
        return data?.signedTransactionInfo
          ? verifyTransaction(
              verifier,
              data.signedTransactionInfo,
              data.signedRenewalInfo,
            )
          : null;
      }),
  };
}
