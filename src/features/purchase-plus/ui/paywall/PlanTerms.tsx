import { useTranslation } from 'react-i18next';

import { TRIAL_DAYS } from '@abstract/entitlement/constants';
import { selectSubscription } from '@entities/entitlement/model/selectors';
import { useDateFormat } from '@shared/lib/i18n/useDateFormat';
import { useAppSelector } from '@shared/lib/store/hooks';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import type { PlanOption } from '../../lib/offerRules';

type Props = { option: PlanOption };

export function PlanTerms({ option: { kind, product, displayPrice } }: Props) {
  const { t } = useTranslation('plus');
  const { formatDate } = useDateFormat();
  const subscription = useAppSelector(selectSubscription);
  const startsAt =
    kind === 'switch' && subscription?.isPlanKnown && subscription.expiresAt;

  return (
    <YStack aria-live="polite" gap={2}>
      <Text fontWeight="700" textAlign="center">
        {t(`offers.price.${product}`, { price: displayPrice })}
      </Text>
      <Text variant="secondary" textAlign="center">
        {startsAt
          ? t('offers.terms.switchOnDate', { date: formatDate(startsAt) })
          : t(`offers.terms.${kind}`, { count: TRIAL_DAYS })}
      </Text>
    </YStack>
  );
}
