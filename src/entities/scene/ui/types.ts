import type { SharedValue } from 'react-native-reanimated';

import type {
  LiveOverlay,
  LiveStroke,
  Scene,
  SceneOverlay,
  Viewport,
} from '../model/types';

/** A change of a shared value redraws the view without a React render. */
export type SceneViewProps = {
  scene: Scene;
  overlay: SceneOverlay;
  viewport: SharedValue<Viewport>;
  liveOverlay: SharedValue<LiveOverlay>;
  liveStroke: SharedValue<LiveStroke | null>;
};
