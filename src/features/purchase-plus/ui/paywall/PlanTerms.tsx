import { useTranslation } from 'react-i18next';

import { TRIAL_DAYS } from '@abstract/entitlement/constants';
import { selectSubscription } from '@entities/entitlement/model/selectors';
import { useDateFormat } from '@shared/lib/i18n/useDateFormat';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Text } from '@shared/ui/Text';

import type { PlanOption } from '../../lib/offerRules';

type Props = { option: PlanOption };

export function PlanTerms({ option: { kind, product, displayPrice } }: Props) {
  const { t } = useTranslation('plus');
  const { formatDate } = useDateFormat();
  const subscription = useAppSelector(selectSubscription);
  const price = t(`offers.price.${product}`, { price: displayPrice });
  const startsAt =
    kind === 'switch' && subscription?.isPlanKnown && subscription.expiresAt;

  return (
    <Text
      aria-live="polite"
      variant="secondary"
      color="$text"
      textAlign="center"
    >
      {startsAt
        ? t('offers.terms.switchOnDate', { price, date: formatDate(startsAt) })
        : t(`offers.terms.${kind}`, { price, count: TRIAL_DAYS })}
    </Text>
  );
}
