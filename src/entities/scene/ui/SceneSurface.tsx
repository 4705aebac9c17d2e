import { Canvas, Group, Paint, Picture } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Viewport } from '../lib/geometry/types';
import { getDragOpacity } from '../lib/shapes/drawables/getDragOpacity';
import { useLiveStrokePicture } from '../model/useLiveStrokePicture';
import { useRecordedRegion } from '../model/useRecordedRegion';
import { useScenePictures } from '../model/useScenePictures';
import type { SceneViewProps } from './types';

function useTransform(viewport: DerivedValue<Viewport>) {
  return useDerivedValue(() => {
    const { x, y, zoom } = viewport.get();
    return [{ translateX: x }, { translateY: y }, { scale: zoom }];
  });
}

export function SceneSurface(props: SceneViewProps) {
  const { viewport, liveOverlay, liveStroke } = props;
  const { draggedElement } = props.overlay;
  const dragOpacity = useDerivedValue(() =>
    getDragOpacity(draggedElement, liveOverlay.get()),
  );
  // The canvas's `onSize` would measure it on every frame, even when idle.
  const size = useSafeAreaFrame();
  const dragViewport = useDerivedValue(() => {
    const { x, y, zoom } = viewport.get();
    const offset = liveOverlay.get().dragOffset ?? { x: 0, y: 0 };
    return { x: x + offset.x * zoom, y: y + offset.y * zoom, zoom };
  });
  const { scenePicture, dragPicture, overlayPicture } = useScenePictures(
    props,
    useRecordedRegion(viewport, size),
    useRecordedRegion(dragViewport, size),
  );
  const strokePicture = useLiveStrokePicture(liveStroke);
  const transform = useTransform(viewport);
  const dragTransform = useTransform(dragViewport);

  return (
    <Canvas testID="scene-view" style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <Picture picture={scenePicture} />
        <Picture picture={overlayPicture} />
        <Picture picture={strokePicture} />
      </Group>
      {draggedElement && (
        <Group
          transform={dragTransform}
          layer={<Paint opacity={dragOpacity} />}
        >
          <Picture picture={dragPicture} />
        </Group>
      )}
    </Canvas>
  );
}
