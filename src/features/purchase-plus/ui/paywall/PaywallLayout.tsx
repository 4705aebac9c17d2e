import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { IconButton } from '@shared/ui/IconButton';
import { Panel } from '@shared/ui/Panel';
import { ScreenFrame } from '@shared/ui/ScreenFrame';
import { Box, XStack, YStack } from '@shared/ui/Stacks';

const CLOSE_ROW_HEIGHT = 64;

type Props = { showcase: ReactNode; children: ReactNode; onClose: () => void };

export function PaywallLayout({ showcase, children, onClose }: Props) {
  const { t } = useTranslation('common');
  const isWide = useIsWideLayout();
  const safeArea = useSafeAreaInsets();

  return (
    <ScreenFrame>
      <Box
        position="absolute"
        zIndex={1}
        top={safeArea.top + 10}
        right={safeArea.right + (isWide ? 20 : 8)}
        borderRadius="$control"
        borderWidth={1}
        borderColor="$border"
        backgroundColor="$surface"
      >
        <IconButton icon="x" label={t('close')} onPress={onClose} />
      </Box>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={{
          flexGrow: 1,
          alignItems: 'center',
          justifyContent: isWide ? 'center' : 'flex-start',
          paddingBottom: safeArea.bottom,
        }}
      >
        {isWide ? (
          <XStack
            width="100%"
            maxWidth={1040}
            gap={48}
            paddingHorizontal={32}
            paddingVertical={CLOSE_ROW_HEIGHT}
          >
            <Box flex={1}>{showcase}</Box>
            <Panel width="50%" maxWidth={440} padding={24} gap={12}>
              {children}
            </Panel>
          </XStack>
        ) : (
          <YStack width="100%" maxWidth={480} gap={16} padding={16}>
            {showcase}
            <YStack gap={8}>{children}</YStack>
          </YStack>
        )}
      </ScrollView>
    </ScreenFrame>
  );
}
