import { useTranslation } from 'react-i18next';

import type { PlusFeature } from '@abstract/entitlement/plusFeatures';
import { Icon, type IconName } from '@shared/ui/Icon';
import { XStack, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

/** In display order. */
const FEATURE_ICONS: Record<PlusFeature, IconName> = {
  paper: 'layers',
  stickerPack: 'smile',
  unlimitedDevices: 'refresh-cw',
  cloudRestore: 'download-cloud',
  largeExport: 'maximize',
  transparentExport: 'image',
};

type Props = { requestedFeature?: PlusFeature };

export function FeatureList({ requestedFeature }: Props) {
  const { t } = useTranslation('plus');

  return (
    <YStack role="list" gap={1}>
      {(Object.keys(FEATURE_ICONS) as PlusFeature[]).map(feature => (
        <XStack key={feature} role="listitem" gap={6}>
          <Icon name={FEATURE_ICONS[feature]} size={18} />
          <Text
            flexShrink={1}
            fontSize={15}
            lineHeight={22}
            paddingHorizontal={6}
            paddingVertical={2}
            borderRadius={5}
            {...(feature === requestedFeature && {
              color: '$onHighlight',
              backgroundColor: '$highlight',
            })}
          >
            {t(`features.${feature}`)}
          </Text>
        </XStack>
      ))}
    </YStack>
  );
}
