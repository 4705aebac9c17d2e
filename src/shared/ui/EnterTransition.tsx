import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, Platform, type ViewStyle } from 'react-native';

import { TRANSITION_DURATION_MS } from '@shared/config/theme/metrics';
import { useReducedMotion } from '@shared/lib/hooks/useReducedMotion';

type Props = {
  children: ReactNode;
  offsetX?: number;
  offsetY?: number;
  /** Added to the vertical position. */
  dragOffsetY?: Animated.Value;
  style?: ViewStyle;
};

/** Slides `children` from the given offset to their position on mount. */
export function EnterTransition({
  children,
  offsetX = 0,
  offsetY = 0,
  dragOffsetY,
  style,
}: Props) {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(
    () => new Animated.ValueXY({ x: offsetX, y: offsetY }),
  );

  useEffect(() => {
    const animation = Animated.timing(offset, {
      toValue: { x: 0, y: 0 },
      duration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.poly(3)),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, offset]);

  return (
    <Animated.View
      style={[
        style,
        {
          transform: [
            ...offset.getTranslateTransform(),
            { translateY: dragOffsetY ?? 0 },
          ],
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
