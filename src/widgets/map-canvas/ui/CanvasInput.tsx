import type { MapTree } from '@abstract/records/tree';
import type { Rect } from '@entities/scene/model/types';
import { useScene } from '@entities/scene/model/useScene';

import { InPlaceEditor } from './InPlaceEditor';
import type { ViewportController } from '../model/createViewportController';
import { useViewportTracking } from '../model/useViewportTracking';

type Props = {
  controller: ViewportController;
  tree: MapTree;
  area: Rect;
  isPreviewing: boolean;
};

export function CanvasInput({ controller, tree, area, isPreviewing }: Props) {
  const scene = useScene(tree);
  useViewportTracking({ controller, scene, area, isPreviewing });

  return <InPlaceEditor controller={controller} scene={scene} />;
}
