import { useSyncExternalStore } from 'react';

import { Button } from '@shared/ui/Button';
import { Dialog } from '@shared/ui/Dialog';

import type { FakeStore } from './createFakeStore';
import { describePurchases } from './describePurchases';
import {
  type AccountEvent,
  refundPurchase,
  setRenewingProduct,
} from './fakeStoreAccount';

const EVENTS_BY_DIALOG = {
  subscription: {
    'Cancel subscription': setRenewingProduct(null),
    'Renew monthly': setRenewingProduct('monthly'),
    'Renew annually': setRenewingProduct('annual'),
  },
  refund: { 'Approve refund': refundPurchase },
};

type Props = { store: FakeStore };

/** Replaces the store's subscription management and refund sheets. */
export function FakeStoreDialog({ store }: Props) {
  const { openDialog, purchases } = useSyncExternalStore(
    store.subscribe,
    store.getState,
  );
  const closeDialog = (event?: AccountEvent) =>
    void store.updateState({ openDialog: null }, event);

  return (
    openDialog && (
      <Dialog
        isOpen
        title="Test store"
        message={describePurchases(purchases)}
        onClose={() => closeDialog()}
        actions={
          <Button variant="ghost" label="Close" onPress={() => closeDialog()} />
        }
      >
        {Object.entries(EVENTS_BY_DIALOG[openDialog]).map(([label, event]) => (
          <Button
            key={label}
            variant="secondary"
            label={label}
            onPress={() => closeDialog(event)}
          />
        ))}
      </Dialog>
    )
  );
}
