import { useTranslation } from 'react-i18next';

import {
  selectHasPlus,
  selectHasStorePlus,
  selectPlusState,
} from '@entities/entitlement/model/selectors';
import { CloudLapseBanner } from '@features/purchase-plus/ui/CloudLapseBanner';
import { PendingPurchaseBanner } from '@features/purchase-plus/ui/PendingPurchaseBanner';
import { AccountLinkBanner } from '@features/purchase-plus/ui/settings/AccountLinkBanner';
import { OfferSection } from '@features/purchase-plus/ui/settings/OfferSection';
import { PlanSummaryCard } from '@features/purchase-plus/ui/settings/PlanSummaryCard';
import { StoreSection } from '@features/purchase-plus/ui/settings/StoreSection';
import { TrialNotificationSwitch } from '@features/purchase-plus/ui/settings/TrialNotificationSwitch';
import { StopRenewalBanner } from '@features/purchase-plus/ui/StopRenewalBanner';
import type { ScreenProps } from '@shared/config/routes';
import { useAppSelector, useServices } from '@shared/lib/store/hooks';
import { ListRow } from '@shared/ui/ListRow';
import { ScreenLayout } from '@shared/ui/ScreenLayout';
import { Section } from '@shared/ui/Section';
import { Text } from '@shared/ui/Text';

type Props = ScreenProps<'Plus'>;

export function PlusScreen({ navigation }: Props) {
  const { t } = useTranslation(['plus', 'common']);
  const { billing } = useServices();
  const hasPlus = useAppSelector(selectHasPlus);
  const hasStorePlus = useAppSelector(selectHasStorePlus);
  const hasLifetime = useAppSelector(selectPlusState) === 'lifetime';

  return (
    <ScreenLayout title={t('common:plus')}>
      <PlanSummaryCard />
      <PendingPurchaseBanner />
      <StopRenewalBanner />
      <CloudLapseBanner />
      <AccountLinkBanner />
      <TrialNotificationSwitch />
      {!hasPlus && (
        <Section>
          <ListRow
            icon="gift"
            title={t('aboutPlus')}
            description={t('tagline')}
            hasChevron
            onPress={() => navigation.navigate('Paywall')}
          />
        </Section>
      )}
      {billing && !hasLifetime && <OfferSection billing={billing} />}
      {billing && <StoreSection />}
      {hasPlus && !hasStorePlus && (
        <Text variant="secondary" paddingHorizontal={4}>
          {t('manage.otherStore')}
        </Text>
      )}
    </ScreenLayout>
  );
}
