import { editorActions } from '@entities/editor/model/editorSlice';
import { selectPrimaryElement } from '@entities/editor/model/selectionSelectors';
import { selectTree } from '@entities/map/model/documentSlice';
import { getScene } from '@entities/scene/model/getScene';
import type { AppThunk } from '@shared/lib/store/types';

import { attachDecoration, selectPlacedContent } from './placementThunks';
import { applyStrokeToNode, selectIsStrokeToolActive } from './strokeThunks';

/** Applies the active sticker, note or stroke tool without a pointer. */
export function decorateSelectedNode(): AppThunk {
  return (dispatch, getState, { fontStore }) => {
    const tree = selectTree(getState());
    const selection = selectPrimaryElement(getState());
    const scene = tree && getScene(tree, fontStore);
    const node = selection && scene?.nodesById.get(selection.id);
    if (!scene || !node) {
      return;
    }
    const content = selectPlacedContent(getState());
    if (content) {
      dispatch(editorActions.resetTool());
      dispatch(attachDecoration(scene, content, node));
      const element = selectPrimaryElement(getState()) ?? selection;
      dispatch(editorActions.requestViewport({ kind: 'reveal', element }));
    } else if (selectIsStrokeToolActive(getState())) {
      dispatch(applyStrokeToNode(scene, node));
    }
  };
}
