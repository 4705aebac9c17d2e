import { useTranslation } from 'react-i18next';

import { selectPlusState } from '@entities/entitlement/model/selectors';
import { StickerImage } from '@entities/scene/ui/StickerImage';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { ScreenLayout } from '@shared/ui/ScreenLayout';
import { YStack } from '@shared/ui/Stacks';

import { selectRedundantPlan } from '../../model/noticeSelectors';
import { StopRenewalBanner } from '../StopRenewalBanner';

type Props = { onDone: () => void };

export function PurchaseConfirmation({ onDone }: Props) {
  const { t } = useTranslation(['plus', 'common']);
  const hasLifetime = useAppSelector(selectPlusState) === 'lifetime';
  const redundantPlan = useAppSelector(selectRedundantPlan);

  return (
    <ScreenLayout title={t('title')}>
      <YStack width="100%" maxWidth={440} alignSelf="center" gap={16}>
        <EmptyState
          illustration={<StickerImage stickerId="crown" size={128} />}
          title={t(hasLifetime ? 'owned.lifetimeTitle' : 'owned.title')}
          message={t('owned.message')}
        />
        <StopRenewalBanner />
        <Button
          variant={redundantPlan ? 'ghost' : 'primary'}
          label={t('common:done')}
          onPress={onDone}
          minHeight={52}
        />
      </YStack>
    </ScreenLayout>
  );
}
