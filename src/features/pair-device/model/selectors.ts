import { selectIsRenewalUnconfirmed } from '@entities/entitlement/model/selectors';
import {
  selectMembership,
  selectPairCode,
  selectSpace,
  selectSpaceAccess,
} from '@entities/sync-space/model/selectors';
import type { RootState } from '@shared/lib/store/types';

type PairingStage =
  /** No space. */
  | 'off'
  /** The first snapshot of the space has not arrived. */
  | 'connecting'
  /** This device shows a code, which may have expired. */
  | 'showingCode'
  /** A pair space with one device and no code. */
  | 'unpaired'
  | 'linked'
  /** An account space without Plus. Pairing by code is available again. */
  | 'lapsed';

export function selectPairingStage(state: RootState): PairingStage {
  const space = selectSpace(state);
  if (!selectMembership(state)) {
    return 'off';
  }
  if (selectPairCode(state)) {
    return 'showingCode';
  }
  if (!space) {
    return 'connecting';
  }
  if (
    selectSpaceAccess(state) !== 'readWrite' &&
    !selectIsRenewalUnconfirmed(state)
  ) {
    return 'lapsed';
  }
  return space.ownerKind === 'pair' && space.deviceIds.length === 1
    ? 'unpaired'
    : 'linked';
}
