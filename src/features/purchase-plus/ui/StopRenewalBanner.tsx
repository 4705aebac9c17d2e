import { useTranslation } from 'react-i18next';

import { selectStoreSubscription } from '@entities/entitlement/model/selectors';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';
import { Button } from '@shared/ui/Button';
import { YStack } from '@shared/ui/Stacks';

import { selectRedundantPlan } from '../model/noticeSelectors';
import { useStoreActions } from '../model/useStoreActions';

export function StopRenewalBanner() {
  const { t } = useTranslation('plus');
  const plan = useAppSelector(selectRedundantPlan);
  const storeSubscription = useAppSelector(selectStoreSubscription);
  const { pendingMethod, manageSubscription } = useStoreActions();

  if (!plan) {
    return null;
  }
  const message = t(`stopRenewal.${plan}.message`);
  return storeSubscription ? (
    <YStack gap={8}>
      <Banner tone="warning" message={message} />
      <Button
        label={t(`stopRenewal.${plan}.action`)}
        isLoading={pendingMethod !== null}
        onPress={manageSubscription}
        minHeight={52}
      />
    </YStack>
  ) : (
    <Banner tone="warning" title={message} message={t('manage.otherStore')} />
  );
}
