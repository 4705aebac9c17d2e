import type { Entitlement } from '@abstract/entitlement/types';
import type { SyncSpace } from '@abstract/spaces/types';

import type { PurchaseRecord } from '../purchases/types';

/** Indexes what belongs to a uid, so that no transaction needs a query. */
export type UserIndex = {
  accountSpaceId: string | null;
  /** Spaces that contain a device of this uid. */
  memberSpaceIds: string[];
  /** Sign-ins that another device has unlinked from any space. */
  unlinkedOwnerKeys: string[];
  purchaseIds: string[];
  /** The uid proved a purchase, which may be bound to another account. */
  hasVerifiedPurchase: boolean;
  /** When the lapse job next has work for this uid, in epoch milliseconds. */
  lapseCheckAt: number | null;
};

export type PairCode = {
  code: string;
  spaceId: string;
  expiresAt: string;
  /** The space's `pairCodeCount` after this code was issued. */
  sequenceNumber: number;
  redeemedByDeviceId: string | null;
};

export type DocumentByCollection = {
  spaces: SyncSpace;
  entitlements: Entitlement;
  users: UserIndex;
  pairCodes: PairCode;
  purchases: PurchaseRecord;
  rateLimits: { callCount: number; expiresAt: number };
};
