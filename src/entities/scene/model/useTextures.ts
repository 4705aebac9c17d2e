import {
  useCallback,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDependencies } from '@shared/lib/store/hooks';

import type { TextureSource } from '../lib/renderers/skia/textures/createTextureCache';
import type { SceneViewProps } from '../ui/types';
import { createViewTextures, PRELOAD_MARGIN } from './createViewTextures';
import { useValueAfterDraw } from './useValueAfterDraw';

const PAN_STEP = PRELOAD_MARGIN / 4;
const ZOOM_STEPS_PER_OCTAVE = 8;

export function useTextures({
  scene,
  viewport,
}: Pick<SceneViewProps, 'scene' | 'viewport'>): TextureSource {
  const { imageStore } = useDependencies();
  const [textures] = useState(() => createViewTextures(imageStore));
  const sceneRef = useRef(scene);
  const hasImages = scene.tree.root.subtree.imageCount > 0;
  // Loading starts once the map is drawn and its controls have mounted.
  const isPainted = useValueAfterDraw(true);
  const updateView = useCallback(() => {
    if (isPainted) {
      textures.setView(sceneRef.current, viewport.get());
    }
  }, [isPainted, textures, viewport]);

  useEffect(() => {
    sceneRef.current = scene;
    updateView();
  }, [scene, updateView]);

  useAnimatedReaction(
    () => {
      const { x, y, zoom } = viewport.get();
      return (
        hasImages &&
        [x / PAN_STEP, y / PAN_STEP, Math.log2(zoom) * ZOOM_STEPS_PER_OCTAVE]
          .map(Math.round)
          .join()
      );
    },
    (viewKey, previousKey) => {
      if (viewKey !== previousKey) {
        scheduleOnRN(updateView);
      }
    },
  );

  return useSyncExternalStore(textures.subscribe, textures.getSnapshot);
}
