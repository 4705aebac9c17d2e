import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectHasPlus,
  selectStorePurchases,
} from '@entities/entitlement/model/selectors';
import { useAppSelector, useServices } from '@shared/lib/store/hooks';
import { findRefundablePurchase } from '@shared/services/billing/findPurchases';
import { showToast } from '@shared/ui/showToast';

type StoreMethod = 'openManageSubscription' | 'requestRefund';

/** Actions that open the store's own interface. */
export function useStoreActions() {
  const { billing } = useServices();
  const { t } = useTranslation('plus');
  const purchases = useAppSelector(selectStorePurchases);
  const hasPlus = useAppSelector(selectHasPlus);
  const [pendingMethod, setPendingMethod] = useState<StoreMethod | null>(null);

  async function callStore(method: StoreMethod) {
    if (pendingMethod) {
      return;
    }
    setPendingMethod(method);
    await billing?.[method]().catch(() =>
      showToast({ tone: 'error', message: t('manage.storeFailed') }),
    );
    setPendingMethod(null);
  }

  return {
    pendingMethod,
    manageSubscription: () => void callStore('openManageSubscription'),
    requestRefund: () => {
      if (findRefundablePurchase(purchases)) {
        void callStore('requestRefund');
      } else {
        showToast({
          message: t(hasPlus ? 'manage.otherStore' : 'manage.noPurchase'),
        });
      }
    },
  };
}
