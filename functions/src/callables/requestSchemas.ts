import * as z from 'zod';

import { MAX_PROOF_COUNT } from '@abstract/callables/constants';
import type { CallableName, CallableRequest } from '@abstract/callables/types';
import { idSchema } from '@abstract/records/schemas';
import { MAX_DEVICE_NAME_LENGTH } from '@abstract/spaces/constants';

const MAX_TOKEN_LENGTH = 20_000;
const MAX_CODE_INPUT_LENGTH = 100;

// Firestore reserves names of the form __name__.
const documentIdSchema = idSchema.refine(id => !id.startsWith('__'));
const tokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);

const deviceShape = {
  deviceId: documentIdSchema,
  deviceName: z
    .string()
    .trim()
    .min(1)
    .max(MAX_DEVICE_NAME_LENGTH)
    // Firestore cannot store a lone surrogate.
    .overwrite(name => name.replace(/\p{Surrogate}/gu, '\ufffd')),
};

const proofSchema = z.discriminatedUnion('store', [
  z.object({
    store: z.literal('apple'),
    signedTransaction: tokenSchema,
    signedRenewalInfo: tokenSchema.nullish(),
  }),
  z.object({
    store: z.literal('google'),
    productId: tokenSchema,
    purchaseToken: tokenSchema,
  }),
]);

export const requestSchemas: {
  [Name in CallableName]: z.ZodType<CallableRequest<Name>>;
} = {
  createPairCode: z.object(deviceShape),
  redeemPairCode: z.object({
    ...deviceShape,
    code: z.string().max(MAX_CODE_INPUT_LENGTH),
  }),
  unlinkDevice: z.object({
    spaceId: documentIdSchema,
    deviceId: documentIdSchema,
    targetDeviceId: documentIdSchema,
  }),
  registerDevice: z.object({
    ...deviceShape,
    previousIdToken: tokenSchema.nullish(),
  }),
  upgradeToAccountSpace: z.object({
    spaceId: documentIdSchema,
    deviceId: documentIdSchema,
    keepsPairedDevice: z.boolean(),
  }),
  setEntitlement: z.object({
    proofs: z.array(proofSchema).min(1).max(MAX_PROOF_COUNT),
    allowsTransfer: z.boolean(),
  }),
  deleteAccount: z.object({
    appleAuthorization: z
      .object({ code: tokenSchema, redirectUri: tokenSchema.nullable() })
      .nullish(),
  }),
};
