import type { SharedValue } from 'react-native-reanimated';

import type { Viewport } from '../lib/geometry/types';
import type { Scene } from '../lib/layout/types';
import type {
  LiveOverlay,
  LiveStroke,
  SceneOverlay,
} from '../lib/shapes/overlayTypes';

/** A change of a shared value redraws the view without a React render. */
export type SceneViewProps = {
  scene: Scene;
  overlay: SceneOverlay;
  viewport: SharedValue<Viewport>;
  liveOverlay: SharedValue<LiveOverlay>;
  liveStroke: SharedValue<LiveStroke | null>;
};
