export type SpaceOwnerKind = 'pair' | 'account';

export type LinkedDevice = {
  id: string;
  name: string;
  linkedAt: string;
  uid: string;
  /** `<uid>:<auth_time>`, which identifies one sign-in on one device. */
  ownerKey: string;
};

/**
 * Epoch milliseconds, because rules compare them with `request.time`. All are
 * `null` in a pair space and under a lifetime purchase.
 */
export type SpaceDeadlines = {
  writableUntil: number | null;
  readableUntil: number | null;
  deletionNoticeAt: number | null;
  deletionAt: number | null;
};

/** `spaces/{id}`. Written by the server and read by its devices. */
export type SyncSpace = SpaceDeadlines & {
  id: string;
  ownerKind: SpaceOwnerKind;
  accountUid: string | null;
  /** Names the account on devices that are linked without its sign-in. */
  accountEmail?: string | null;
  createdAt: string;
  devicesById: Record<string, LinkedDevice>;
  deviceIds: string[];
  /** The `ownerKey` of every device, as a list that rules can search. */
  ownerKeys: string[];
  /** Sign-ins that another device unlinked. They cannot register again. */
  revokedOwnerKeys: string[];
  allowsPlusContent: boolean;
  /** Number of pair codes issued. Only the latest can be redeemed. */
  pairCodeCount: number;
};
