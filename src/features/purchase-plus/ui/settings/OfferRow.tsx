import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@shared/ui/ListRow';

import type { PlanOption } from '../../lib/offerRules';
import { usePlanHint } from '../../model/usePlanHint';

type Props = { option: PlanOption; isPlanChange: boolean };

export function OfferRow({ option, isPlanChange }: Props) {
  const { t } = useTranslation('plus');
  const navigation = useNavigation();
  const hint = usePlanHint(option);
  const { product, displayPrice } = option;

  return (
    <ListRow
      title={
        isPlanChange && product !== 'monthly'
          ? t(`manage.switchTo.${product}`)
          : t(`status.${product}`)
      }
      description={hint}
      value={t(`offers.price.${product}`, { price: displayPrice })}
      hasChevron
      onPress={() => navigation.navigate('Paywall', { product })}
    />
  );
}
