import { selectTool } from '@entities/editor/model/editorSlice';
import {
  selectHasSelection,
  selectSelectedNode,
} from '@entities/editor/model/selectionSelectors';
import { selectTree } from '@entities/map/model/documentSlice';
import { decorateSelectedNode } from '@features/decorate-node/model/decorateSelectedNode';
import { addNextNode } from '@features/edit-node/model/addNodeThunks';
import { editSelection } from '@features/edit-node/model/textEditThunks';
import { pickRelationEnd } from '@features/link-nodes/model/relationThunks';
import type { AppThunk } from '@shared/lib/store/types';

import { selectAndRevealElement } from './navigationThunks';

/** Applies the active tool to the selected node; with no tool, adds a sibling. */
export function activateSelection(): AppThunk {
  return (dispatch, getState) => {
    const root = selectTree(getState())?.root;
    const node = selectSelectedNode(getState());
    const { kind } = selectTool(getState());
    if (root && !selectHasSelection(getState())) {
      dispatch(selectAndRevealElement({ kind: 'node', id: root.id }));
    } else if (!node) {
      dispatch(editSelection());
    } else if (kind === 'relation') {
      dispatch(pickRelationEnd(node.id));
    } else if (kind === 'select' || kind === 'marker') {
      dispatch(addNextNode());
    } else {
      dispatch(decorateSelectedNode());
    }
  };
}
