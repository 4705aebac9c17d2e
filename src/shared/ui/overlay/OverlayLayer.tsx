import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, BackHandler, StyleSheet, View } from 'react-native';

import type { OverlayPortalProps } from './types';

type Props = OverlayPortalProps & { isTopmost: boolean };

/** Confines screen readers to `children`, and closes on Back or the escape gesture. */
export function OverlayLayer({ label, isTopmost, onClose, children }: Props) {
  const layerRef = useRef<View>(null);
  const closeLayer = useEffectEvent(onClose);

  useEffect(() => {
    if (isTopmost && layerRef.current) {
      // Fabric reports no change of plain views, so the focus would stay below.
      AccessibilityInfo.sendAccessibilityEvent(layerRef.current, 'focus');
      AccessibilityInfo.announceForAccessibility(label);
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          closeLayer();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isTopmost, label]);

  return (
    <View
      ref={layerRef}
      role="dialog"
      aria-label={label}
      aria-hidden={!isTopmost}
      collapsable={false}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onClose}
    >
      {children}
    </View>
  );
}
