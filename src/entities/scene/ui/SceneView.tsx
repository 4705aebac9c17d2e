import { StyleSheet, View } from 'react-native';

import { PAPER_COLOR_VALUES } from '@shared/config/mapColors';

import { useSurfaceModule } from './loadSurface';
import type { SceneViewProps } from './types';

/** Is transparent until Skia can draw text, and throws if Skia cannot load. */
export function SceneView(props: SceneViewProps) {
  const surfaceModule = useSurfaceModule();
  const { textEngine, tree } = props.scene;

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.view,
        {
          backgroundColor: PAPER_COLOR_VALUES[tree.map.paperColor],
          opacity: surfaceModule && textEngine.font ? 1 : 0,
        },
      ]}
    >
      {surfaceModule && <surfaceModule.SceneSurface {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { pointerEvents: 'none', overflow: 'hidden' },
});
