import type { MapTree } from '@abstract/records/tree';
import type { Rect } from '@entities/scene/model/types';
import { useScene } from '@entities/scene/model/useScene';
import { Spinner } from '@shared/ui/Spinner';
import { Box } from '@shared/ui/Stacks';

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
    <>
      {scene.isProvisional && (
        <Box
          position="absolute"
          top={area.y}
          alignSelf="center"
          pointerEvents="none"
        >
          <Spinner />
        </Box>
      )}
      <InPlaceEditor
        controller={controller}
        scene={scene}
        hasIdleInput={hasIdleInput}
      />
    </>
  );
}
