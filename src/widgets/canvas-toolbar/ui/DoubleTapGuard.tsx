import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '@entities/editor/config/timing';

type Props = { isVisible: boolean; children: ReactNode };

/**
 * Lets taps through for a moment after `children` appear. They can appear over
 * the tapped element, and must not receive the second tap of a double tap.
 */
export function DoubleTapGuard({ isVisible, children }: Props) {
  const [isInteractive, setIsInteractive] = useState(isVisible);

  useEffect(() => {
    const timeout = setTimeout(
      () => setIsInteractive(isVisible),
      isVisible ? DOUBLE_TAP_TIMEOUT_MS : 0,
    );
    return () => clearTimeout(timeout);
  }, [isVisible]);

  return (
    isVisible && (
      <View style={[styles.guard, !isInteractive && styles.inert]}>
        {children}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  guard: { maxWidth: '100%' },
  inert: { pointerEvents: 'none' },
});
