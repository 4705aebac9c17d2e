import { editorActions, selectTool } from '@entities/editor/model/editorSlice';
import { selectTree } from '@entities/map/model/documentSlice';
import { selectSelection } from '@entities/map/model/selectionSlice';
import { getScene } from '@entities/scene/model/getScene';
import type { AppThunk } from '@shared/lib/store/types';

import { findFreePosition } from '../lib/decorationPlacement';
import { attachDecoration, selectPlacedContent } from './placementThunks';
import { applyStrokeToNode } from './strokeThunks';

/** Applies the active sticker, note or stroke tool without a pointer. */
export function decorateSelectedNode(): AppThunk {
  return (dispatch, getState) => {
    const tree = selectTree(getState());
    const selection = selectSelection(getState());
    const scene = tree && getScene(tree);
    const node = selection && scene?.nodesById.get(selection.id);
    if (!scene || !node) {
      return;
    }
    const content = selectPlacedContent(getState());
    if (content) {
      const position = findFreePosition(scene, node, content.kind);
      dispatch(attachDecoration(content, node, position));
      const element = selectSelection(getState()) ?? selection;
      dispatch(editorActions.requestViewport({ kind: 'reveal', element }));
    } else if (selectTool(getState()).kind === 'stroke') {
      dispatch(applyStrokeToNode(scene, node));
    }
  };
}
