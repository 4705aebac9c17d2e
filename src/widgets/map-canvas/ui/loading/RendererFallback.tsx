import { useEffect, useState } from 'react';

import { selectIsEditable } from '@entities/editor/model/editorModes';
import type { Rect } from '@entities/scene/lib/geometry/types';
import type { Scene } from '@entities/scene/lib/layout/types';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Spinner } from '@shared/ui/Spinner';

import type { ViewportController } from '../../model/createViewportController';
import { DownloadProgress } from './DownloadProgress';
import { IndicatorBox } from './IndicatorBox';
import { PlainMap } from './PlainMap';

/** A cached renderer loads sooner, so the plain map does not flash. */
const FALLBACK_DELAY_MS = 1500;

type Props = {
  controller: ViewportController;
  scene: Scene;
  area: Rect;
  isLoading: boolean;
};

/** Shows the plain map after a delay, or at once after an edit. */
export function RendererFallback({
  controller,
  scene,
  area,
  isLoading,
}: Props) {
  // The other modes conceal labels.
  const isEditable = useAppSelector(selectIsEditable);
  const [initialTree] = useState(scene.tree);
  const [isDelayed, setIsDelayed] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDelayed(true), FALLBACK_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <>
      {isEditable && (isDelayed || scene.tree !== initialTree) && (
        <PlainMap controller={controller} scene={scene} area={area} />
      )}
      {isLoading && (
        <IndicatorBox top={area.y}>
          {isDelayed ? <DownloadProgress /> : <Spinner />}
        </IndicatorBox>
      )}
    </>
  );
}
