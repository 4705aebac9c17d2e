import { use, useSyncExternalStore } from 'react';

import type { ElementReference } from '@abstract/records/tree';
import type { Scene } from '@entities/scene/lib/layout/types';

import { listHandles } from '../lib/listHandles';
import type { ViewportController } from '../model/createViewportController';
import { SceneContext } from '../model/SceneContext';
import { SelectionHandle } from './SelectionHandle';

type Props = {
  controller: ViewportController;
  owner: ElementReference;
  drawnScene: Scene;
  /** The owner itself is being moved. */
  isDragging: boolean;
};

/** A handle that a preview hides stays mounted, because it holds the pointer capture. */
export function SelectionHandles({
  controller,
  owner,
  drawnScene,
  isDragging,
}: Props) {
  const storedScene = use(SceneContext) ?? drawnScene;
  const viewport = useSyncExternalStore(
    controller.subscribe,
    controller.getViewport,
  );
  const drawnHandles = listHandles(drawnScene, owner, viewport);
  const isHidden = drawnHandles.length === 0;

  return (
    isHidden ? listHandles(storedScene, owner, viewport) : drawnHandles
  ).map(handle => (
    <SelectionHandle
      key={handle.kind}
      handle={handle}
      isHidden={isHidden || isDragging}
    />
  ));
}
