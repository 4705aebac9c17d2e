import type { PlusProduct } from '@abstract/entitlement/types';
import { readJsonItem } from '@shared/services/storage/readJsonItem';
import type { Services } from '@shared/services/types';

import {
  type AccountEvent,
  type AccountPurchase,
  renewSubscription,
} from './fakeStoreAccount';

const STORAGE_KEY = 'dev/fake-store';

export type StoreBehavior = 'accept' | 'slow' | 'pending' | 'cancel' | 'refuse';

export type FakeStoreState = {
  purchases: AccountPurchase[];
  /** Increases with each change, because the server keeps the newest proof. */
  signedTime: number;
  behavior: StoreBehavior;
  pendingProduct: PlusProduct | null;
  /** As on a new device, purchases are withheld until `restore` is called. */
  isRestoreRequired: boolean;
  openDialog: 'subscription' | 'refund' | null;
};

const INITIAL_STATE: FakeStoreState = {
  purchases: [],
  signedTime: 0,
  behavior: 'accept',
  pendingProduct: null,
  isRestoreRequired: false,
  openDialog: null,
};

export type FakeStore = ReturnType<typeof createFakeStore>;

/** The persisted state behind FakeBilling, which the developer panel edits. */
export function createFakeStore({
  storage,
  clock,
}: Pick<Services, 'storage' | 'clock'>) {
  const listeners = new Set<() => void>();
  let state = INITIAL_STATE;
  let lastUpdate = readJsonItem<FakeStoreState>(storage, STORAGE_KEY).then(
    storedState => {
      state = { ...INITIAL_STATE, ...storedState, openDialog: null };
    },
  );

  /** Applies `fields`, `event` and any due renewal, stores them, then notifies. */
  function updateState(
    fields: Partial<FakeStoreState>,
    event: AccountEvent = purchases => purchases,
  ): Promise<void> {
    lastUpdate = lastUpdate.then(async () => {
      const time = clock.getTime();
      const purchases = renewSubscription(event(state.purchases, time), time);
      const nextState = { ...state, ...fields, purchases };
      if (JSON.stringify(nextState) !== JSON.stringify(state)) {
        nextState.signedTime = Math.max(time, state.signedTime + 1);
        await storage
          .setItem(STORAGE_KEY, JSON.stringify(nextState))
          .catch(console.warn);
        state = nextState;
      }
      listeners.forEach(listener => listener());
    });
    return lastUpdate;
  }

  return {
    getState: () => state,
    updateState,
    applyEvent: (event: AccountEvent) => void updateState({}, event),
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
