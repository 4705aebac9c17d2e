import { useNavigation } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';

import { selectIsEditable } from '@entities/editor/model/editorModes';
import { editorActions } from '@entities/editor/model/editorSlice';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { selectMapStatus, selectTree } from '@entities/map/model/documentSlice';
import { closeMap, openMap } from '@entities/map/model/openMapThunks';
import { editSelection } from '@features/edit-node/model/textEditThunks';
import type { EditorParameters, ScreenProps } from '@shared/config/routes';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '@shared/lib/store/hooks';
import { hideScopedToast } from '@shared/ui/showToast';
import { revealSearchMatch } from '@widgets/map-canvas/model/revealSearchMatch';

/** Keeps map `mapId` open while the screen is mounted, and returns its status. */
export function useEditorSession({
  mapId,
  isNew,
  focus,
  query,
}: EditorParameters) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const status = useAppSelector(state => selectMapStatus(state, mapId));

  useLayoutEffect(() => {
    void dispatch(openMap(mapId));
    return () => {
      dispatch(editorActions.resetEditor());
      dispatch(closeMap(mapId));
    };
  }, [dispatch, mapId]);

  const isEditable = useAppSelector(selectIsEditable);
  useLayoutEffect(() => () => hideScopedToast('editing'), [isEditable, mapId]);

  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const requestedMapId = useAppSelector(({ editor }) => editor.requestedMapId);
  useLayoutEffect(() => {
    if (requestedMapId) {
      dispatch(editorActions.requestMap(null));
      navigation.push('Editor', { mapId: requestedMapId });
    }
  }, [dispatch, navigation, requestedMapId]);

  const applyParameters = useEffectEvent(() => {
    const root = selectTree(store.getState())?.root;
    if (isNew && root) {
      dispatch(selectionActions.setNode(root.id));
      dispatch(editSelection());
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
