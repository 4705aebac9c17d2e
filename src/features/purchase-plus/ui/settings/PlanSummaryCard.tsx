import { useTranslation } from 'react-i18next';

import { selectHasPlus } from '@entities/entitlement/model/selectors';
import { usePlusStatusLabel } from '@entities/entitlement/model/usePlusStatusLabel';
import { StickerImage } from '@entities/scene/ui/StickerImage';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Card } from '@shared/ui/Card';
import { Heading } from '@shared/ui/Heading';
import { XStack, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { usePlanSummary } from '../../model/usePlanSummary';

export function PlanSummaryCard() {
  const { t } = useTranslation('plus');
  const hasPlus = useAppSelector(selectHasPlus);
  const statusLabel = usePlusStatusLabel();
  const summary = usePlanSummary();

  return (
    <Card gap={8} padding={16}>
      <XStack gap={12}>
        <YStack flex={1}>
          <Text variant="secondary">{t('manage.currentPlan')}</Text>
          <Heading>{statusLabel}</Heading>
        </YStack>
        <StickerImage stickerId={hasPlus ? 'crown' : 'lightBulb'} size={56} />
      </XStack>
      <Text variant="body">{summary}</Text>
    </Card>
  );
}
