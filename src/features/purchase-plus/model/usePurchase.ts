import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectPendingProduct } from '@entities/entitlement/model/selectors';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import type { BillingService } from '@shared/services/billing/types';
import { showToast } from '@shared/ui/showToast';

import type { PlanOption } from '../lib/offerRules';
import { recordOrder } from './orderThunks';
import { enableTrialNotification } from './trialNotification';

export function usePurchase(billing: BillingService, onPurchased: () => void) {
  const { t } = useTranslation('plus');
  const dispatch = useAppDispatch();
  const [isPurchasing, setIsPurchasing] = useState(false);
  // Outlasts the stored order, so that the paywall can detect its approval.
  const [pendingProduct, setPendingProduct] = useState(
    useAppSelector(selectPendingProduct),
  );

  async function purchaseOption(option: PlanOption) {
    setIsPurchasing(true);
    const outcome = await billing.purchase(option.product).catch(() => null);
    setIsPurchasing(false);
    setPendingProduct(outcome === 'pending' ? option.product : null);
    if (outcome === null) {
      showToast({ tone: 'error', message: t('purchase.failed') });
    } else if (outcome !== 'cancelled') {
      dispatch(recordOrder(option, outcome));
    }
    if (outcome !== 'purchased') {
      return;
    }
    // An upgrade to lifetime is confirmed on the paywall itself.
    if (option.kind !== 'lifetimeUpgrade') {
      showToast({
        message: t(
          option.kind === 'switch' ? 'purchase.switched' : 'purchase.succeeded',
        ),
      });
    }
    onPurchased();
    if (option.kind === 'trial') {
      await dispatch(enableTrialNotification());
    }
  }

  return {
    isPurchasing,
    pendingProduct,
    purchaseOption,
    allowNewOrder: () => setPendingProduct(null),
  };
}
