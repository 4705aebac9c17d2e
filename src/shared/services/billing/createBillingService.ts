import { Platform } from 'react-native';

import type { Services } from '@shared/services/types';

import { appStoreAdapter } from './appStoreAdapter';
import { createPlayStoreAdapter } from './createPlayStoreAdapter';
import { createStoreBilling } from './createStoreBilling';
import { NativeStoreBilling } from './native/NativeStoreBilling';
import type { BillingService } from './types';

export function createBillingService({
  storage,
  clock,
}: Pick<Services, 'storage' | 'clock'>): BillingService {
  const adapter =
    Platform.OS === 'ios'
      ? appStoreAdapter
      : createPlayStoreAdapter(storage, clock);
  return createStoreBilling(NativeStoreBilling, adapter, clock);
}
