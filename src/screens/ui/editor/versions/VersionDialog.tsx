import { useThemeName } from '@tamagui/core';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectOpenMap } from '@entities/map/model/documentSlice';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Heading } from '@shared/ui/Heading';
import { IconButton } from '@shared/ui/IconButton';
import { Overlay } from '@shared/ui/Overlay';
import { ScreenFrame } from '@shared/ui/ScreenFrame';
import { XStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { createLazyScreen } from '../../navigation/createLazyScreen';

const VersionContent = createLazyScreen(
  async () => (await import('./VersionContent')).VersionContent,
);

type Props = { onClose: () => void };

export function VersionDialog({ onClose }: Props) {
  const { t } = useTranslation(['versions', 'common']);
  const safeArea = useSafeAreaInsets();
  const isDark = useThemeName() === 'dark';
  const mapTitle = useAppSelector(state => selectOpenMap(state)?.title);

  return (
    <Overlay isOpen label={t('title')} isDimmed={false} onClose={onClose}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ScreenFrame
        role="none"
        backgroundColor="$surface"
        paddingBottom={safeArea.bottom}
      >
        <XStack
          gap={12}
          padding={6}
          paddingLeft={18}
          borderBottomWidth={1}
          borderColor="$border"
        >
          <Heading>{t('title')}</Heading>
          <Text variant="secondary" flex={1} numberOfLines={1} paddingTop={4}>
            {mapTitle}
          </Text>
          <IconButton icon="x" label={t('common:close')} onPress={onClose} />
        </XStack>
        <VersionContent onClose={onClose} />
      </ScreenFrame>
    </Overlay>
  );
}
