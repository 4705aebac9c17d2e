import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { useKeyboardInset } from '@shared/lib/hooks/useKeyboardInset';
import { compositedLayerStyle } from '@shared/ui/compositedLayerStyle';

const BAR_GAP = 8;

type Props = {
  edge: 'top' | 'bottom';
  alignItems?: 'center' | 'flex-end';
  /** Leaves no margin, so that `children` also fill the bottom safe area. */
  isDocked?: boolean;
  /** The height includes the safe area but not the soft keyboard. */
  onHeightChange?: (height: number) => void;
  children: ReactNode;
};

/** Stacks bars inwards from an edge. Touches between them reach the canvas. */
export function BarStack({
  edge,
  alignItems = 'center',
  isDocked = false,
  onHeightChange,
  children,
}: Props) {
  const safeArea = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  const margin = useIsWideLayout() ? 16 : BAR_GAP;

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        // A screen under another one is laid out with zero size.
        layout.width > 0 && onHeightChange?.(layout.height)
      }
      style={[
        styles.stack,
        {
          alignItems,
          left: safeArea.left + margin,
          right: safeArea.right + margin,
        },
        edge === 'top'
          ? { top: 0, paddingTop: safeArea.top + margin }
          : {
              flexDirection: 'column-reverse',
              bottom: keyboardInset,
              paddingBottom:
                keyboardInset > 0 ? BAR_GAP : safeArea.bottom + margin,
            },
        isDocked && styles.docked,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    ...compositedLayerStyle,
    position: 'absolute',
    zIndex: 1,
    gap: BAR_GAP,
    pointerEvents: 'box-none',
  },
  docked: { left: 0, right: 0, paddingBottom: 0 },
});
