import { useTranslation } from 'react-i18next';

import { selectHasPlus } from '@entities/entitlement/model/selectors';
import { useAppSelector } from '@shared/lib/store/hooks';
import type { BillingService } from '@shared/services/billing/types';
import { ListRow } from '@shared/ui/ListRow';
import { Section } from '@shared/ui/Section';
import { Spinner } from '@shared/ui/Spinner';

import { usePlanOptions } from '../../model/usePlanOptions';
import { OfferRow } from './OfferRow';

type Props = { billing: BillingService };

export function OfferSection({ billing }: Props) {
  const { t } = useTranslation(['plus', 'common']);
  const hasPlus = useAppSelector(selectHasPlus);
  const { options, reloadOptions } = usePlanOptions(billing);

  return (
    <Section title={t(hasPlus ? 'manage.changePlan' : 'manage.getPlus')}>
      {!options && (
        <ListRow title={t('offers.loading')} trailing={<Spinner />} />
      )}
      {options?.length === 0 && (
        <ListRow
          icon="rotate-cw"
          title={t('common:retry')}
          description={t('offers.failed')}
          onPress={reloadOptions}
        />
      )}
      {options?.map(option => (
        <OfferRow key={option.product} option={option} isPlanChange={hasPlus} />
      ))}
    </Section>
  );
}
