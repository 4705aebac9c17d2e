import { type ReactNode, useEffectEvent, useLayoutEffect, useRef } from 'react';

import { editorActions } from '@entities/editor/model/editorSlice';
import { selectIsReviewing } from '@features/review-map/model/roundSelectors';
import { dropInvalidItems } from '@features/review-map/model/roundThunks';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { LoadingState } from '@shared/ui/LoadingState';

import { useWorkspaceModule } from '../editor/loadEditorWorkspace';
import { MapEditor } from '../editor/MapEditor';
import { useEditorSession } from '../editor/useEditorSession';

type Props = {
  mapId: string;
  /** Shown when the map is unavailable and no other one follows. */
  fallback: ReactNode;
  onExit: () => void;
};

/** Opens map `mapId` in review mode only. */
export function ReviewSession({ mapId, fallback, onExit }: Props) {
  const dispatch = useAppDispatch();
  const status = useEditorSession({ mapId });
  const workspace = useWorkspaceModule();
  const isReviewing = useAppSelector(selectIsReviewing);
  const hasEnteredRef = useRef(false);
  const isMissing = status === 'notFound' || status === 'unreadable';

  const handleStatusChange = useEffectEvent(() => {
    if (isMissing) {
      dispatch(dropInvalidItems(mapId));
    } else if (hasEnteredRef.current && !isReviewing) {
      onExit();
    } else if (!hasEnteredRef.current && status === 'ready') {
      hasEnteredRef.current = true;
      dispatch(editorActions.enterImmersiveMode('review'));
    }
  });
  useLayoutEffect(() => handleStatusChange(), [status, isReviewing]);

  if (isMissing) {
    return fallback;
  }
  return status === 'ready' ? (
    isReviewing && <MapEditor workspace={workspace} hasMap />
  ) : (
    <LoadingState />
  );
}
