import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_MAX_WIDTH } from '@shared/config/theme/metrics';

import { EnterTransition } from './EnterTransition';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Panel } from './Panel';
import { ScrollArea } from './ScrollArea';
import { XStack, YStack } from './Stacks';
import { useSwipeToClose } from './useSwipeToClose';

const SHEET_PADDING = 18;
const SIDE_PANEL_WIDTH = 436;
const SIDE_PANEL_MARGIN = 16;
const SIDE_PANEL_MIN_WINDOW_WIDTH = 600;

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

/** A side panel in a landscape window, and a bottom sheet otherwise. */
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
  const windowSize = useWindowDimensions();
  const isSidePanel =
    windowSize.width > Math.max(windowSize.height, SIDE_PANEL_MIN_WINDOW_WIDTH);
  const safeArea = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const swipe = useSwipeToClose(onClose);

  const right =
    isOpen && isSidePanel ? SIDE_PANEL_WIDTH + SIDE_PANEL_MARGIN : 0;
  const bottom = isOpen && !isSidePanel ? height : 0;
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
      {...(isSidePanel
        ? {
            alignItems: 'flex-end',
            paddingRight: safeArea.right + SIDE_PANEL_MARGIN,
            paddingBottom: safeArea.bottom + SIDE_PANEL_MARGIN,
          }
        : { alignItems: 'center', justifyContent: 'flex-end' })}
    >
      <EnterTransition
        offsetX={isSidePanel ? 32 : 0}
        offsetY={isSidePanel ? 0 : 96}
        dragOffsetY={swipe.translateY}
        style={
          isSidePanel
            ? { width: SIDE_PANEL_WIDTH, flexShrink: 1 }
            : {
                width: '100%',
                maxWidth: CONTENT_MAX_WIDTH,
                maxHeight: isDimmed ? '96%' : '64%',
              }
        }
      >
        <Panel
          flexShrink={1}
          borderRadius="$sheet"
          {...(!isSidePanel && {
            borderBottomLeftRadius: 0,
            borderBottomRightRadius: 0,
            borderBottomWidth: 0,
            paddingBottom: safeArea.bottom,
          })}
          onLayout={event => setHeight(event.nativeEvent.layout.height)}
        >
          <XStack paddingTop={8} paddingLeft={SHEET_PADDING} paddingRight={8}>
            <View
              style={{ flex: 1, paddingVertical: 5 }}
              {...(!isSidePanel && swipe.panHandlers)}
            >
              <Heading userSelect="none">{title}</Heading>
            </View>
            <IconButton icon="x" label={t('close')} onPress={onClose} />
          </XStack>
          <ScrollArea label={title}>
            <YStack gap={20} padding={SHEET_PADDING} paddingTop={6}>
              {children}
            </YStack>
          </ScrollArea>
          {footer && (
            <YStack
              gap={8}
              paddingHorizontal={SHEET_PADDING}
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
