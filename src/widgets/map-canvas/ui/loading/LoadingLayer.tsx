import { Platform } from 'react-native';

import type { MapTree } from '@abstract/records/tree';
import type { Rect } from '@entities/scene/lib/geometry/types';
import { useScene } from '@entities/scene/model/useScene';
import { useSurfaceModule } from '@entities/scene/ui/loadSurface';
import { Spinner } from '@shared/ui/Spinner';

import type { ViewportController } from '../../model/createViewportController';
import { IndicatorBox } from './IndicatorBox';
import { RendererFallback } from './RendererFallback';

type Props = { controller: ViewportController; tree: MapTree; area: Rect };

/** Lies under `SceneView`, and shows while Skia or the typeface loads. */
export function LoadingLayer({ controller, tree, area }: Props) {
  const scene = useScene(tree);
  const canDraw = useSurfaceModule() && scene.textEngine.font;

  // On phones, Skia and the fonts are installed.
  if (!canDraw && Platform.OS === 'web') {
    return (
      <RendererFallback controller={controller} scene={scene} area={area} />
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
