import { useTranslation } from 'react-i18next';

import { selectPendingProduct } from '@entities/entitlement/model/selectors';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';

export function PendingPurchaseBanner() {
  const { t } = useTranslation('plus');
  const product = useAppSelector(selectPendingProduct);

  return (
    product && (
      <Banner
        icon="clock"
        title={t('purchase.pendingTitle')}
        message={t('purchase.pending', { plan: t(`status.${product}`) })}
      />
    )
  );
}
