import { StyleSheet, View } from 'react-native';

import { useSurfaceModule } from './loadSurface';
import type { SceneViewProps } from './types';

/** Is transparent wherever Skia has not drawn yet, and throws if Skia cannot load. */
export function SceneView(props: SceneViewProps) {
  const surfaceModule = useSurfaceModule();

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.view,
        { opacity: surfaceModule && props.scene.textEngine.font ? 1 : 0 },
      ]}
    >
      {surfaceModule && <surfaceModule.SceneSurface {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { pointerEvents: 'none', overflow: 'hidden' },
});
