import { usePaywall } from '@features/purchase-plus/model/usePaywall';
import { NoStoreNotice } from '@features/purchase-plus/ui/paywall/NoStoreNotice';
import { PaywallFooter } from '@features/purchase-plus/ui/paywall/PaywallFooter';
import { PaywallLayout } from '@features/purchase-plus/ui/paywall/PaywallLayout';
import { PlanPicker } from '@features/purchase-plus/ui/paywall/PlanPicker';
import { PlusShowcase } from '@features/purchase-plus/ui/paywall/PlusShowcase';
import { PurchaseConfirmation } from '@features/purchase-plus/ui/paywall/PurchaseConfirmation';
import { TransferDialog } from '@features/purchase-plus/ui/TransferDialog';
import type { ScreenProps } from '@shared/config/routes';
import { useServices } from '@shared/lib/store/hooks';

type Props = ScreenProps<'Paywall'>;

export function PaywallScreen({ navigation, route: { params } }: Props) {
  const { billing } = useServices();
  const { restoreFlow, hasNothingToBuy, completePurchase } = usePaywall();
  const closePaywall = () => navigation.goBack();

  return (
    <>
      {hasNothingToBuy ? (
        <PurchaseConfirmation onDone={closePaywall} />
      ) : (
        <PaywallLayout
          showcase={<PlusShowcase requestedFeature={params?.feature} />}
          onClose={closePaywall}
        >
          {billing ? (
            <>
              <PlanPicker
                billing={billing}
                initialProduct={params?.product}
                onPurchased={completePurchase}
              />
              <PaywallFooter restoreFlow={restoreFlow} />
            </>
          ) : (
            <NoStoreNotice />
          )}
        </PaywallLayout>
      )}
      <TransferDialog restoreFlow={restoreFlow} />
    </>
  );
}
