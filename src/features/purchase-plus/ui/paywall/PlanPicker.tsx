import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlusProduct } from '@abstract/entitlement/types';
import type { BillingService } from '@shared/services/billing/types';
import { Banner } from '@shared/ui/Banner';
import { Button } from '@shared/ui/Button';
import { RadioGroup } from '@shared/ui/RadioGroup';
import { Spinner } from '@shared/ui/Spinner';
import { YStack } from '@shared/ui/Stacks';

import { usePlanOptions } from '../../model/usePlanOptions';
import { usePurchase } from '../../model/usePurchase';
import { PendingPurchaseBanner } from '../PendingPurchaseBanner';
import { PlanRow } from './PlanRow';
import { PlanTerms } from './PlanTerms';

/** The height with prices, reserved so that the layout does not shift. */
const LOADING_HEIGHT = 294;

type Props = {
  billing: BillingService;
  initialProduct?: PlusProduct;
  onPurchased: () => void;
};

export function PlanPicker({ billing, initialProduct, onPurchased }: Props) {
  const { t } = useTranslation(['plus', 'common']);
  const { options, reloadOptions } = usePlanOptions(billing);
  const { isPurchasing, pendingProduct, purchaseOption, allowNewOrder } =
    usePurchase(billing, onPurchased);
  const [selectedProduct, setSelectedProduct] = useState(
    initialProduct ?? pendingProduct,
  );
  // A product is no longer offered once the user owns it.
  const isApproved =
    pendingProduct !== null &&
    options !== null &&
    options.length > 0 &&
    options.every(({ product }) => product !== pendingProduct);

  useEffect(() => {
    if (isApproved) {
      onPurchased();
    }
  }, [isApproved, onPurchased]);

  if (!options) {
    return (
      <YStack height={LOADING_HEIGHT} justifyContent="center">
        <Spinner size="large" label={t('offers.loading')} />
      </YStack>
    );
  }
  const selectedOption =
    options.find(({ product }) => product === selectedProduct) ?? options[0];
  if (!selectedOption) {
    return (
      <Banner
        tone="warning"
        message={t('offers.failed')}
        action={{ label: t('common:retry'), onPress: reloadOptions }}
      />
    );
  }
  return (
    <YStack gap={12}>
      <RadioGroup
        label={t('offers.label')}
        flexDirection="column"
        flexWrap="nowrap"
        alignItems="stretch"
        gap={8}
      >
        {options.map(option => (
          <PlanRow
            key={option.product}
            option={option}
            isSelected={option === selectedOption}
            onPress={() => !isPurchasing && setSelectedProduct(option.product)}
          />
        ))}
      </RadioGroup>
      <PendingPurchaseBanner />
      {pendingProduct ? (
        <Button
          variant="secondary"
          label={t('purchase.orderAgain')}
          onPress={allowNewOrder}
        />
      ) : (
        <Button
          label={t(`offers.action.${selectedOption.kind}`)}
          isLoading={isPurchasing}
          onPress={() => void purchaseOption(selectedOption)}
          minHeight={52}
        />
      )}
      <PlanTerms option={selectedOption} />
    </YStack>
  );
}
