import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useKeyboardInset } from '@shared/lib/hooks/useKeyboardInset';

/** Fills the visual viewport above the soft keyboard. */
export function KeyboardSafeArea({ children }: PropsWithChildren) {
  const paddingBottom = useKeyboardInset();

  return (
    <View style={[StyleSheet.absoluteFill, { paddingBottom }]}>{children}</View>
  );
}
