import { useTranslation } from 'react-i18next';

import type { PlusFeature } from '@abstract/entitlement/plusFeatures';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { Heading } from '@shared/ui/Heading';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { FeatureList } from './FeatureList';
import { PaperPreview } from './PaperPreview';

type Props = { requestedFeature?: PlusFeature };

export function PlusShowcase({ requestedFeature }: Props) {
  const { t } = useTranslation('plus');
  const isWide = useIsWideLayout();
  const titleSize = isWide ? 52 : 38;

  return (
    <YStack gap={isWide ? 24 : 12} paddingHorizontal={6}>
      <YStack gap={isWide ? 8 : 4}>
        <Heading level={1} fontSize={titleSize} lineHeight={titleSize + 10}>
          {t('title')}
        </Heading>
        <Text variant="body" color="$textSecondary">
          {t('tagline')}
        </Text>
      </YStack>
      <PaperPreview />
      <FeatureList requestedFeature={requestedFeature} />
    </YStack>
  );
}
