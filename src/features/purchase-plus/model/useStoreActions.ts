import { useTranslation } from 'react-i18next';

import {
  selectHasPlus,
  selectStorePurchases,
} from '@entities/entitlement/model/selectors';
import { useAppSelector, useServices } from '@shared/lib/store/hooks';
import { findRefundablePurchase } from '@shared/services/billing/findPurchases';
import { showToast } from '@shared/ui/showToast';

/** Actions that open the store's own interface. */
export function useStoreActions() {
  const { billing } = useServices();
  const { t } = useTranslation('plus');
  const purchases = useAppSelector(selectStorePurchases);
  const hasPlus = useAppSelector(selectHasPlus);
  const reportFailure = () =>
    showToast({ tone: 'error', message: t('manage.storeFailed') });

  return {
    manageSubscription: () => {
      billing?.openManageSubscription().catch(reportFailure);
    },
    requestRefund: () => {
      if (findRefundablePurchase(purchases)) {
        billing?.requestRefund().catch(reportFailure);
      } else {
        showToast({
          message: t(hasPlus ? 'manage.otherStore' : 'manage.noPurchase'),
        });
      }
    },
  };
}
