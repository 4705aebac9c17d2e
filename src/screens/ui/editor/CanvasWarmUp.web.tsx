import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapTree } from '@abstract/records/tree';
import { preloadRenderer } from '@entities/scene/api/preloadRenderer.web';
import { useDependencies } from '@shared/lib/store/hooks';
import { createViewportController } from '@widgets/map-canvas/model/createViewportController';
import { CanvasInput } from '@widgets/map-canvas/ui/CanvasInput';
import { MapCanvas } from '@widgets/map-canvas/ui/MapCanvas';

import { createSampleTree } from './createSampleTree';
import { useCanvasArea } from './useCanvasArea';

/** Long enough for the first tiles and the accessibility tree. */
const MOUNT_DURATION_MS = 250;

let hasStarted = false;

function DetachedCanvas({ tree }: { tree: MapTree }) {
  const { area } = useCanvasArea();
  const [controller] = useState(createViewportController);
  const [container] = useState(() => {
    const element = document.createElement('div');
    // Keeps the sample from being printed.
    element.setAttribute('aria-hidden', 'true');
    return element;
  });

  return createPortal(
    <>
      <MapCanvas controller={controller} tree={tree} selectionMenu={null} />
      <CanvasInput
        controller={controller}
        tree={tree}
        area={area}
        isPreviewing={false}
        hasIdleInput
      />
    </>,
    container,
  );
}

/**
 * Shows the example map outside the document, once per page load, so that the
 * browser has compiled the canvas's code before the first map opens.
 */
export function CanvasWarmUp() {
  const { fontStore } = useDependencies();
  const [tree, setTree] = useState<MapTree>();

  useEffect(() => {
    if (hasStarted) {
      return undefined;
    }
    hasStarted = true;
    const abortController = new AbortController();
    const sampleTree = createSampleTree();
    preloadRenderer(
      sampleTree.map.font,
      createSampleTree,
      fontStore,
      abortController.signal,
    ).then(
      () => {
        setTree(sampleTree);
        setTimeout(() => setTree(undefined), MOUNT_DURATION_MS);
      },
      // The editor reports the failure when it needs the renderer.
      () => undefined,
    );
    return () => abortController.abort();
  }, [fontStore]);

  return tree && <DetachedCanvas tree={tree} />;
}
