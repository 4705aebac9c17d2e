import type { RelationEnd } from '@abstract/records/types';
import { editorActions, selectTool } from '@entities/editor/model/editorSlice';
import { selectSelection } from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import {
  addRelation,
  reconnectRelation,
} from '@entities/map/model/commands/relationCommands';
import { selectDocument, selectTree } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import { createId } from '@shared/lib/createId';
import type { AppThunk, RootState } from '@shared/lib/store/types';

/** Returns `null` once the source is deleted, so that the next node becomes the source. */
export function selectRelationSourceId(state: RootState): string | null {
  const tool = selectTool(state);
  const nodeId = tool.kind === 'relation' ? tool.fromNodeId : null;
  return nodeId && selectTree(state)?.nodesById.has(nodeId) ? nodeId : null;
}

export function setRelationSource(nodeId: string | null) {
  return editorActions.setTool({ kind: 'relation', fromNodeId: nodeId });
}

/** Returns `undefined` once the relation is deleted. */
export function selectMovedEnd(state: RootState) {
  const tool = selectTool(state);
  const movedEnd = tool.kind === 'relation' ? tool.movedEnd : undefined;
  const record =
    movedEnd && selectDocument(state)?.relations.get(movedEnd.relationId);
  return record?.deletedAt === null ? movedEnd : undefined;
}

export const selectIsPickingTarget = (state: RootState) =>
  !!selectRelationSourceId(state) && selectMovedEnd(state)?.end !== 'from';

/** Returns `undefined` unless one relation is the whole selection. */
export function selectSelectedRelation(state: RootState) {
  const [element, secondElement] = selectSelection(state).elements;
  return element && !secondElement
    ? selectDocument(state)?.relations.get(element.id)
    : undefined;
}

/** Activates the relation tool, to pick a new node for `end` of the selected relation. */
export function startEndMove(end: RelationEnd): AppThunk {
  return (dispatch, getState) => {
    const record = selectSelectedRelation(getState());
    if (record) {
      dispatch(
        editorActions.setTool({
          kind: 'relation',
          fromNodeId: end === 'to' ? record.fromNodeId : record.toNodeId,
          movedEnd: { relationId: record.id, end },
        }),
      );
    }
  };
}

/**
 * The first call sets the source. The second adds the relation and opens its
 * label for typing; after a rejection the source stays set. After
 * `startEndMove`, one call moves that end instead.
 */
export function pickRelationEnd(nodeId: string): AppThunk {
  return (dispatch, getState) => {
    const movedEnd = selectMovedEnd(getState());
    if (movedEnd) {
      const { relationId: id, end } = movedEnd;
      if (
        dispatch(executeCommand(reconnectRelation(id, end, nodeId))).isApplied
      ) {
        dispatch(editorActions.resetTool());
        dispatch(selectionActions.setElement({ kind: 'relation', id }));
      }
      return;
    }
    const fromNodeId = selectRelationSourceId(getState());
    if (!fromNodeId) {
      dispatch(setRelationSource(nodeId));
      return;
    }
    const id = createId();
    const command = addRelation({ id, fromNodeId, toNodeId: nodeId });
    if (dispatch(executeCommand(command, id)).isApplied) {
      const element = { kind: 'relation', id } as const;
      dispatch(selectionActions.setElement(element));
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
