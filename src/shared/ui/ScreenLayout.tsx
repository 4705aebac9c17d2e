import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_MAX_WIDTH } from '@shared/config/theme/metrics';
import { useKeyboardInset } from '@shared/lib/hooks/useKeyboardInset';

import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { ScreenFrame } from './ScreenFrame';
import { ScrollArea } from './ScrollArea';
import { XStack, YStack } from './Stacks';

const COLUMN_STYLE = {
  width: '100%',
  maxWidth: CONTENT_MAX_WIDTH,
  alignSelf: 'center',
} as const;

type Props = {
  title: string;
  children: ReactNode;
  actions?: ReactNode;
  footer?: ReactNode;
  /** `false` when `children` contain their own list, which sets the padding. */
  isScrollable?: boolean;
  onBack?: () => void;
};

export function ScreenLayout({
  title,
  children,
  actions,
  footer,
  isScrollable = true,
  onBack,
}: Props) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const safeArea = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();

  return (
    <ScreenFrame paddingBottom={Math.max(safeArea.bottom, keyboardInset)}>
      <XStack {...COLUMN_STYLE} gap={4} padding={8} paddingTop={14}>
        <IconButton
          icon="chevron-left"
          label={t('back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <Heading level={1} flex={1}>
          {title}
        </Heading>
        {actions}
      </XStack>
      {isScrollable ? (
        <ScrollArea label={title}>
          <YStack
            {...COLUMN_STYLE}
            gap={20}
            paddingHorizontal={16}
            paddingTop={8}
            paddingBottom={32}
          >
            {children}
          </YStack>
        </ScrollArea>
      ) : (
        <YStack {...COLUMN_STYLE} flex={1}>
          {children}
        </YStack>
      )}
      {footer && (
        <YStack {...COLUMN_STYLE} gap={8} padding={16} paddingTop={12}>
          {footer}
        </YStack>
      )}
    </ScreenFrame>
  );
}
