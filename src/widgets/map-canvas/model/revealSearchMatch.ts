import type { ElementReference } from '@abstract/records/tree';
import { editorActions } from '@entities/editor/model/editorSlice';
import { expandAncestors } from '@entities/map/model/commands/collapseCommands';
import { combineCommands } from '@entities/map/model/commands/combineCommands';
import { selectTree } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import type { AppThunk } from '@shared/lib/store/types';

import { listOwnerNodeIds } from '../lib/listOwnerNodeIds';

/** Expands the nodes that hide `element`, then selects, marks and centres it. */
export function revealSearchMatch(element: ElementReference): AppThunk {
  return (dispatch, getState) => {
    const tree = selectTree(getState());
    const nodeIds = tree ? listOwnerNodeIds(tree, element) : [];
    if (nodeIds.length === 0) {
      return;
    }
    dispatch(executeCommand(combineCommands(...nodeIds.map(expandAncestors))));
    dispatch(editorActions.setSearchMatch(element));
    dispatch(editorActions.requestViewport({ kind: 'center', element }));
  };
}
