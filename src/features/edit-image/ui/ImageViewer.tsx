import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@shared/ui/Icon';
import { IconButton } from '@shared/ui/IconButton';
import { Overlay } from '@shared/ui/Overlay';
import { XStack, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { useImageUri } from '../model/useImageUri';
import { ImageButtons } from './ImageButtons';
import type { ImageDialogProps } from './types';
import { ZoomableImage } from './ZoomableImage';

export function ImageViewer({ record, image, onClose }: ImageDialogProps) {
  const { t } = useTranslation(['photos', 'common']);
  const safeArea = useSafeAreaInsets();
  const uri = useImageUri(image.id);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <Overlay isOpen isDimmed label={t('photo')} onClose={onClose}>
      <YStack
        flex={1}
        gap={8}
        backgroundColor="$callout"
        paddingTop={safeArea.top + 8}
        paddingRight={safeArea.right}
        paddingBottom={safeArea.bottom + 8}
        paddingLeft={safeArea.left}
      >
        <XStack gap={8} paddingHorizontal={8}>
          <IconButton
            icon="x"
            color="$onCallout"
            label={t('common:close')}
            onPress={onClose}
          />
          <Text
            flex={1}
            variant="label"
            color="$onCallout"
            textAlign="center"
            numberOfLines={2}
          >
            {record.text}
          </Text>
          <IconButton
            icon={isZoomed ? 'zoom-out' : 'zoom-in'}
            color="$onCallout"
            label={t(isZoomed ? 'zoomOut' : 'zoomIn')}
            isDisabled={!uri}
            onPress={() => setIsZoomed(!isZoomed)}
          />
        </XStack>
        {uri ? (
          <ZoomableImage
            uri={uri}
            label={record.text || t('photo')}
            aspectRatio={image.width / image.height}
            isZoomed={isZoomed}
          />
        ) : (
          <YStack
            flex={1}
            alignItems="center"
            justifyContent="center"
            gap={16}
            padding={32}
          >
            {uri === null && (
              <>
                <Icon name="image" size={48} color="$onCallout" />
                <Text
                  variant="paragraph"
                  color="$onCallout"
                  textAlign="center"
                  maxWidth={360}
                >
                  {t('missing')}
                </Text>
              </>
            )}
          </YStack>
        )}
        <ImageButtons
          nodeId={record.id}
          firstAction="resize"
          color="$onCallout"
        />
      </YStack>
    </Overlay>
  );
}
