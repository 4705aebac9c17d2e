import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import type { MapTree } from '@abstract/records/tree';
import type { Rect } from '@entities/scene/lib/geometry/types';
import { useScene } from '@entities/scene/model/useScene';
import { useSurfaceModule } from '@entities/scene/ui/loadSurface';
import { Spinner } from '@shared/ui/Spinner';

import type { ViewportController } from '../../model/createViewportController';
import { IndicatorBox } from './IndicatorBox';
import { RendererFallback } from './RendererFallback';

/** The plain map stays this long under the first tiles, which arrive from a worker. */
const HANDOVER_MS = 1000;

type Props = { controller: ViewportController; tree: MapTree; area: Rect };

/** Lies under `SceneView`, and shows while Skia or the typeface loads. */
export function LoadingLayer({ controller, tree, area }: Props) {
  const scene = useScene(tree);
  const canDraw = !!useSurfaceModule() && !!scene.textEngine.font;
  const [isCovered, setIsCovered] = useState(canDraw);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsCovered(canDraw), HANDOVER_MS);
    return () => clearTimeout(timeoutId);
  }, [canDraw]);

  // On phones, Skia and the fonts are installed.
  if (!(canDraw && isCovered) && Platform.OS === 'web') {
    return (
      <RendererFallback
        controller={controller}
        scene={scene}
        area={area}
        isLoading={!canDraw}
      />
    );
  }
  return (
    scene.isProvisional && (
      <IndicatorBox top={area.y}>
        <Spinner />
      </IndicatorBox>
    )
  );
}
