import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAPER_COLOR_VALUES } from '@shared/config/mapColors';

import { getLoadedSurface, loadSurface } from './loadSurface';
import type { SceneViewProps } from './types';

/** Shows blank paper until Skia has loaded, and throws if it cannot load. */
export function SceneView(props: SceneViewProps) {
  const [Surface, setSurface] = useState(getLoadedSurface);
  const [loadError, setLoadError] = useState<Error>();

  useEffect(() => {
    loadSurface().then(() => setSurface(getLoadedSurface), setLoadError);
  }, []);

  if (loadError) {
    throw loadError;
  }
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.view,
        {
          backgroundColor: PAPER_COLOR_VALUES[props.scene.tree.map.paperColor],
        },
      ]}
    >
      {Surface && <Surface {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { pointerEvents: 'none', overflow: 'hidden' },
});
