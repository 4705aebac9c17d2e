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

import { listOverlayDrawables } from '../lib/drawables/overlayDrawables';
import {
  listDraggedDrawables,
  listSceneDrawables,
} from '../lib/drawables/sceneDrawables';
import { getPaper, type Paper } from '../lib/shapes/paper';
import type { Drawable } from '../lib/shapes/types';
import { createPainter, type Painter } from '../lib/skia/createPainter';
import { recordPicture } from '../lib/skia/recordPicture';
import type { SceneViewProps } from '../ui/types';
import type { LiveOverlay, Rect } from './types';

const EMPTY_PICTURE = recordPicture(
  { x: 0, y: 0, width: 1, height: 1 },
  () => undefined,
);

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
            listOverlayDrawables(latest.scene, latest.overlay, live),
          ),
        );
      }
    },
    [painter, overlayPicture],
  );

  useLayoutEffect(() => {
    if (region) {
      const paper = getPaper(scene.tree.map, viewport.get().zoom);
      scenePicture.set(
        recordLayer(
          painter,
          region,
          listSceneDrawables(scene, region, overlay),
          paper,
        ),
      );
    }
    recordOverlay(
      Object.assign(latestRef.current, { scene, overlay, region }).live,
    );
  }, [painter, scene, overlay, region, viewport, scenePicture, recordOverlay]);

  useLayoutEffect(() => {
    if (dragRegion) {
      dragPicture.set(
        recordLayer(
          painter,
          dragRegion,
          listDraggedDrawables(scene, dragRegion, overlay),
        ),
      );
    }
  }, [painter, scene, overlay, dragRegion, dragPicture]);

  useAnimatedReaction(
    () => liveOverlay.get(),
    live => scheduleOnRN(recordOverlay, live),
  );
  useEffect(() => painter.dispose, [painter]);

  return { scenePicture, dragPicture, overlayPicture };
}
