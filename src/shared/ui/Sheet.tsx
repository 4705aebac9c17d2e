import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';

import { EnterTransition } from './EnterTransition';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Panel } from './Panel';
import { XStack, YStack } from './Stacks';
import { useSwipeToClose } from './useSwipeToClose';

const SIDE_PANEL_WIDTH = 436;
const SIDE_PANEL_MARGIN = 16;

export type SheetInset = { right: number; bottom: number };

type Props = {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** `false` leaves the screen visible for a live preview. */
  isDimmed?: boolean;
  /** Reports the window area that the sheet covers; zero while it is closed. */
  onInsetChange?: (inset: SheetInset) => void;
};

export function Sheet({
  isOpen,
  title,
  onClose,
  children,
  footer,
  isDimmed = true,
  onInsetChange,
}: Props) {
  const { t } = useTranslation('common');
  const isWide = useIsWideLayout();
  const safeArea = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const swipe = useSwipeToClose(onClose);

  const right = isOpen && isWide ? SIDE_PANEL_WIDTH + SIDE_PANEL_MARGIN : 0;
  const bottom = isOpen && !isWide ? height : 0;
  const reportInset = useEffectEvent((inset: SheetInset) =>
    onInsetChange?.(inset),
  );
  useEffect(() => {
    reportInset({ right, bottom });
  }, [right, bottom]);

  return (
    <Overlay
      isOpen={isOpen}
      label={title}
      isDimmed={isDimmed}
      onClose={onClose}
      paddingTop={safeArea.top + SIDE_PANEL_MARGIN}
      {...(isWide
        ? {
            alignItems: 'flex-end',
            paddingRight: safeArea.right + SIDE_PANEL_MARGIN,
            paddingBottom: safeArea.bottom + SIDE_PANEL_MARGIN,
          }
        : { justifyContent: 'flex-end' })}
    >
      <EnterTransition
        offsetX={isWide ? 32 : 0}
        offsetY={isWide ? 0 : 96}
        dragOffsetY={swipe.translateY}
        style={
          isWide
            ? { width: SIDE_PANEL_WIDTH, flexShrink: 1 }
            : { maxHeight: isDimmed ? '96%' : '62%' }
        }
      >
        <Panel
          flexShrink={1}
          borderRadius="$sheet"
          {...(!isWide && {
            borderBottomLeftRadius: 0,
            borderBottomRightRadius: 0,
            borderBottomWidth: 0,
            paddingBottom: safeArea.bottom,
          })}
          onLayout={event => setHeight(event.nativeEvent.layout.height)}
        >
          <XStack paddingTop={8} paddingLeft={18} paddingRight={8}>
            <View
              style={{ flex: 1, paddingVertical: 5 }}
              {...(!isWide && swipe.panHandlers)}
            >
              <Heading userSelect="none">{title}</Heading>
            </View>
            <IconButton icon="x" label={t('close')} onPress={onClose} />
          </XStack>
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
            <YStack gap={20} padding={18} paddingTop={6}>
              {children}
            </YStack>
          </ScrollView>
          {footer && (
            <YStack
              gap={8}
              paddingHorizontal={18}
              paddingVertical={14}
              borderTopWidth={1}
              borderColor="$border"
            >
              {footer}
            </YStack>
          )}
        </Panel>
      </EnterTransition>
    </Overlay>
  );
}
