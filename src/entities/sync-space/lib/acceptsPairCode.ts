import { MAX_PAIR_DEVICE_COUNT } from '@abstract/spaces/constants';
import type { SyncSpace } from '@abstract/spaces/types';

export function acceptsPairCode({ ownerKind, deviceIds }: SyncSpace): boolean {
  return ownerKind !== 'account' && deviceIds.length < MAX_PAIR_DEVICE_COUNT;
}
