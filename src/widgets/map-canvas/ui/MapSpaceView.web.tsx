import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import { getMapSpaceLayout, type MapSpaceViewProps } from './mapSpaceLayout';

/** A view that pans and zooms with the map. It works before Reanimated loads. */
export function MapSpaceView({
  controller,
  rect,
  ...viewProps
}: MapSpaceViewProps) {
  const viewRef = useRef<View & HTMLElement>(null);

  useLayoutEffect(() => {
    const applyViewport = () => {
      const { x, y, zoom } = controller.getViewport();
      viewRef.current?.style.setProperty(
        'transform',
        `translate(${x}px, ${y}px) scale(${zoom})`,
      );
    };
    applyViewport();
    return controller.subscribe(applyViewport);
  }, [controller]);

  return <View ref={viewRef} style={getMapSpaceLayout(rect)} {...viewProps} />;
}
