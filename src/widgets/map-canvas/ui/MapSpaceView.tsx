import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useSharedViewport } from '../model/useSharedViewport';
import { getMapSpaceLayout, type MapSpaceViewProps } from './mapSpaceLayout';

/** A view that pans and zooms with the map. */
export function MapSpaceView({
  controller,
  rect,
  ...viewProps
}: MapSpaceViewProps) {
  const viewport = useSharedViewport(controller);
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = viewport.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: zoom }],
    };
  });

  return (
    <Animated.View
      style={[getMapSpaceLayout(rect), transformStyle]}
      {...viewProps}
    />
  );
}
