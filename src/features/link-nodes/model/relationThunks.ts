import { editorActions, selectTool } from '@entities/editor/model/editorSlice';
import { addRelation } from '@entities/map/model/commands/relationCommands';
import { executeCommand } from '@entities/map/model/executeCommand';
import { selectionActions } from '@entities/map/model/selectionSlice';
import { createId } from '@shared/lib/createId';
import type { AppThunk, RootState } from '@shared/lib/store/types';

function selectRelationSourceId(state: RootState): string | null {
  const tool = selectTool(state);
  return tool.kind === 'relation' ? tool.fromNodeId : null;
}

export function setRelationSource(nodeId: string): AppThunk {
  return dispatch => {
    dispatch(editorActions.setTool({ kind: 'relation', fromNodeId: nodeId }));
    dispatch(selectionActions.setSelection({ kind: 'node', id: nodeId }));
  };
}

/**
 * The first call sets the source. The second adds the relation and opens its
 * label for typing; after a rejection the source stays set.
 */
export function pickRelationEnd(nodeId: string): AppThunk {
  return (dispatch, getState) => {
    const fromNodeId = selectRelationSourceId(getState());
    if (!fromNodeId) {
      dispatch(setRelationSource(nodeId));
      return;
    }
    const id = createId();
    const command = addRelation({ id, fromNodeId, toNodeId: nodeId });
    if (dispatch(executeCommand(command, id)).isApplied) {
      const element = { kind: 'relation', id } as const;
      dispatch(selectionActions.setSelection(element));
      dispatch(
        editorActions.openTextEdit({
          element,
          historyKey: id,
          draftText: null,
        }),
      );
    }
  };
}
