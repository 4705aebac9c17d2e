import type { Entitlement, PurchaseProof } from '../entitlement/types';
import type { SpaceOwnerKind } from '../spaces/types';
import type { CALLABLE_ERROR_REASONS } from './constants';

export type CallableErrorReason = (typeof CALLABLE_ERROR_REASONS)[number];

/** The calling device. */
export type DeviceIdentity = { deviceId: string; deviceName: string };

/** A fresh Sign in with Apple grant, which the server revokes. */
export type AppleAuthorization = {
  code: string;
  /** `null` on iOS, where the client is the bundle id and not the Services ID. */
  redirectUri: string | null;
};

export type DeviceRegistration =
  | { spaceId: null }
  | {
      spaceId: string;
      ownerKind: SpaceOwnerKind;
      /** The account has Plus, and this pair space can become its space. */
      canUpgrade: boolean;
      /** The device can download a map that is not deleted. */
      hasMaps: boolean;
    };

type Callables = {
  createPairCode: {
    request: DeviceIdentity;
    response: { code: string; spaceId: string; expiresAt: string };
  };
  redeemPairCode: {
    request: DeviceIdentity & { code: string };
    response: { spaceId: string };
  };
  unlinkDevice: {
    request: { spaceId: string; deviceId: string; targetDeviceId: string };
    response: null;
  };
  registerDevice: {
    request: DeviceIdentity & {
      /** The ID token from before a sign-in or sign-out that changed the uid. */
      previousIdToken?: string | null;
    };
    response: DeviceRegistration;
  };
  upgradeToAccountSpace: {
    request: { spaceId: string; deviceId: string; keepsPairedDevice: boolean };
    response: { spaceId: string };
  };
  setEntitlement: {
    request: {
      proofs: PurchaseProof[];
      /** The user confirmed moving the purchases from another account. */
      allowsTransfer: boolean;
    };
    response: { entitlement: Entitlement };
  };
  deleteAccount: {
    request: { appleAuthorization?: AppleAuthorization | null };
    response: null;
  };
};

export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> =
  Callables[Name]['request'];
export type CallableResponse<Name extends CallableName> =
  Callables[Name]['response'];
