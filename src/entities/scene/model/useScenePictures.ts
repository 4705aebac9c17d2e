import type { SkPicture } from '@shopify/react-native-skia';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Rect } from '../lib/geometry/types';
import {
  createPainter,
  type Painter,
} from '../lib/renderers/skia/createPainter';
import { EMPTY_PICTURE } from '../lib/renderers/skia/emptyPicture';
import { recordPicture } from '../lib/renderers/skia/recordPicture';
import { listCanvasDrawables } from '../lib/shapes/drawables/listCanvasDrawables';
import { listOverlayDrawables } from '../lib/shapes/drawables/overlayDrawables';
import { listDraggedDrawables } from '../lib/shapes/drawables/sceneDrawables';
import type { LiveOverlay } from '../lib/shapes/overlayTypes';
import { getPaper, type Paper } from '../lib/shapes/paper';
import type { Drawable } from '../lib/shapes/types';
import type { SceneViewProps } from '../ui/types';
import { useTextures } from './useTextures';
import { useZoomLevel } from './useZoomLevel';

/** The UI thread may still be drawing a replaced picture, so garbage collection frees it. */
function recordLayer(
  painter: Painter,
  region: Rect,
  drawables: Drawable[],
  paper: Paper | null = null,
): SkPicture {
  return recordPicture(region, canvas =>
    painter.drawContent(canvas, region, { paper, drawables }),
  );
}

/** Records the three layers on the JavaScript thread, for the UI thread to replay. */
export function useScenePictures(
  { scene, overlay, viewport, liveOverlay }: SceneViewProps,
  region: Rect | null,
  dragRegion: Rect | null,
) {
  const [painter] = useState(createPainter);
  const textures = useTextures({ scene, viewport });
  const zoom = useZoomLevel(viewport);
  const scenePicture = useSharedValue(EMPTY_PICTURE);
  const dragPicture = useSharedValue(EMPTY_PICTURE);
  const overlayPicture = useSharedValue(EMPTY_PICTURE);
  const latestRef = useRef({ scene, overlay, region, live: {} });

  const recordOverlay = useCallback(
    (live: LiveOverlay) => {
      const latest = Object.assign(latestRef.current, { live });
      if (latest.region) {
        overlayPicture.set(
          recordLayer(
            painter,
            latest.region,
            listOverlayDrawables(
              latest.scene,
              latest.region,
              latest.overlay,
              live,
              viewport.get().zoom,
            ),
          ),
        );
      }
    },
    [painter, overlayPicture, viewport],
  );

  useLayoutEffect(() => {
    if (region) {
      const paper = getPaper(scene.tree.map, zoom);
      scenePicture.set(
        recordLayer(
          painter,
          region,
          textures.attachTextures(
            listCanvasDrawables(scene, region, overlay, zoom),
          ),
          paper,
        ),
      );
    }
    recordOverlay(
      Object.assign(latestRef.current, { scene, overlay, region }).live,
    );
  }, [
    painter,
    textures,
    scene,
    overlay,
    region,
    zoom,
    scenePicture,
    recordOverlay,
  ]);

  useLayoutEffect(() => {
    if (dragRegion) {
      dragPicture.set(
        recordLayer(
          painter,
          dragRegion,
          textures.attachTextures(
            listDraggedDrawables(scene, dragRegion, overlay),
          ),
        ),
      );
    }
  }, [painter, textures, scene, overlay, dragRegion, dragPicture]);

  useAnimatedReaction(
    () => liveOverlay.get(),
    live => scheduleOnRN(recordOverlay, live),
  );
  useEffect(() => painter.dispose, [painter]);

  return { scenePicture, dragPicture, overlayPicture };
}
