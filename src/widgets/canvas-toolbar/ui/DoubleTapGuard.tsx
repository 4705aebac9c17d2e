import { type PropsWithChildren, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '@shared/config/doubleTap';

/**
 * Lets taps through for a moment after `children` appear. They can appear over
 * the tapped element, and must not receive the second tap of a double tap.
 */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const [isInteractive, setIsInteractive] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(
      () => setIsInteractive(true),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, []);

  return (
    <View style={[styles.guard, !isInteractive && styles.inert]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  guard: { maxWidth: '100%', alignSelf: 'center' },
  inert: { pointerEvents: 'none' },
});
