import { useSyncExternalStore } from 'react';

import { OptionGroup } from '@shared/ui/OptionGroup';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import type { FakeStore, StoreBehavior } from '../billing/createFakeStore';
import { describePurchases } from '../billing/describePurchases';
import {
  buyProduct,
  refundPurchase,
  setRenewingProduct,
} from '../billing/fakeStoreAccount';
import { ActionRow } from './ActionRow';
import { BackdateControls } from './BackdateControls';

type Props = { store: FakeStore };

export function FakeStoreSection({ store }: Props) {
  const { applyEvent, updateState } = store;
  const { purchases, behavior, pendingProduct } = useSyncExternalStore(
    store.subscribe,
    store.getState,
  );

  return (
    <YStack gap={16}>
      <Text role="status" variant="secondary">
        {describePurchases(purchases)}
      </Text>
      <ActionRow
        actionsByLabel={{
          'Grant monthly': () => applyEvent(buyProduct('monthly')),
          'Grant annual': () => applyEvent(buyProduct('annual')),
          'Grant lifetime': () => applyEvent(buyProduct('lifetime')),
          'Cancel renewal': () => applyEvent(setRenewingProduct(null)),
          Refund: () => applyEvent(refundPurchase),
          'Hide until restored': () =>
            void updateState({ isRestoreRequired: true }),
          'New store account': () =>
            void updateState({ pendingProduct: null }, () => []),
          ...(pendingProduct && {
            'Approve pending purchase': () =>
              void updateState(
                { pendingProduct: null },
                buyProduct(pendingProduct),
              ),
          }),
        }}
      />
      <BackdateControls store={store} />
      <OptionGroup<StoreBehavior>
        label="Store response"
        options={[
          { value: 'accept', label: 'Normal' },
          { value: 'slow', label: 'Delayed' },
          { value: 'pending', label: 'Pending' },
          { value: 'cancel', label: 'User cancels' },
          { value: 'refuse', label: 'Failure' },
        ]}
        columnCount={3}
        value={behavior}
        onChange={value => void updateState({ behavior: value })}
      />
    </YStack>
  );
}
