import { useSyncExternalStore } from 'react';

import type { PlusProduct } from '@abstract/entitlement/types';
import { recordOrder } from '@features/purchase-plus/model/orderThunks';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { OptionGroup } from '@shared/ui/OptionGroup';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { formatFakePrice } from '../billing/createFakeBilling';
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
  const dispatch = useAppDispatch();
  const { applyEvent, updateState } = store;
  const { purchases, behavior, pendingProduct } = useSyncExternalStore(
    store.subscribe,
    store.getState,
  );

  function grantProduct(product: PlusProduct) {
    const displayPrice = formatFakePrice(product);
    dispatch(recordOrder({ product, displayPrice }, 'purchased'));
    applyEvent(buyProduct(product));
  }

  return (
    <YStack gap={16}>
      <Text role="status" variant="secondary">
        {describePurchases(purchases)}
      </Text>
      <ActionRow
        actionsByLabel={{
          'Grant monthly': () => grantProduct('monthly'),
          'Grant annual': () => grantProduct('annual'),
          'Grant lifetime': () => grantProduct('lifetime'),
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
