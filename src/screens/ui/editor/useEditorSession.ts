import { useEffectEvent, useLayoutEffect } from 'react';

import { editorActions } from '@entities/editor/model/editorSlice';
import { closeMap, openMap } from '@entities/map/model/openMapThunks';
import { selectionActions } from '@entities/map/model/selectionSlice';
import { editSelection } from '@features/edit-node/model/textEditThunks';
import type { RootStackParamList } from '@shared/config/routes';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { revealSearchMatch } from '@widgets/map-canvas/model/revealSearchMatch';

/** Keeps map `mapId` open while the screen is mounted, and returns its status. */
export function useEditorSession({
  mapId,
  isNew,
  focus,
  query,
}: RootStackParamList['Editor']) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(({ openMap: state }) =>
    state.mapId === mapId ? state.status : 'loading',
  );

  useLayoutEffect(() => {
    void dispatch(openMap(mapId));
    return () => {
      dispatch(editorActions.resetEditor());
      dispatch(closeMap(mapId));
    };
  }, [dispatch, mapId]);

  const applyParameters = useEffectEvent(() => {
    if (isNew) {
      dispatch(editSelection());
    } else {
      dispatch(selectionActions.setSelection(null));
    }
    if (query) {
      dispatch(editorActions.setFindOpen(true));
    }
    if (focus) {
      dispatch(revealSearchMatch(focus));
    }
  });
  useLayoutEffect(() => {
    if (status === 'ready') {
      applyParameters();
    }
  }, [status]);

  return status;
}
