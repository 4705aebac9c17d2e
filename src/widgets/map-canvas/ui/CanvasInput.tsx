import type { MapTree } from '@abstract/records/tree';
import type { Rect } from '@entities/scene/lib/geometry/types';
import { useScene } from '@entities/scene/model/useScene';

import type { ViewportController } from '../model/createViewportController';
import { useViewportTracking } from '../model/useViewportTracking';
import { InPlaceEditor } from './InPlaceEditor';

type Props = {
  controller: ViewportController;
  tree: MapTree;
  area: Rect;
  isPreviewing: boolean;
  hasIdleInput: boolean;
};

export function CanvasInput({
  controller,
  tree,
  area,
  isPreviewing,
  hasIdleInput,
}: Props) {
  const scene = useScene(tree);
  useViewportTracking({ controller, scene, area, isPreviewing });

  return (
    <InPlaceEditor
      controller={controller}
      scene={scene}
      hasIdleInput={hasIdleInput}
    />
  );
}
