import { listAncestorNodes } from '@abstract/records/tree';
import { editorActions } from '@entities/editor/model/editorSlice';
import {
  selectSelectedNode,
  selectSelectedNodes,
  selectSelection,
  selectStoredSelection,
  selectTopLevelNodes,
} from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import {
  collapseNode,
  collapseToDepth,
} from '@entities/map/model/commands/collapseCommands';
import { mergeCommands } from '@entities/map/model/commands/combineCommands';
import { selectTree } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import type { AppThunk, RootState } from '@shared/lib/store/types';

export function toggleNodeCollapse(nodeId: string): AppThunk {
  return (dispatch, getState) => {
    const node = selectTree(getState())?.nodesById.get(nodeId);
    if (node && node.children.length > 0) {
      dispatch(executeCommand(collapseNode(nodeId, !node.record.collapsed)));
      dispatch(editorActions.requestViewport({ kind: 'anchor', nodeId }));
    }
  };
}

const selectCollapsibleNodes = (state: RootState) =>
  selectTopLevelNodes(state).filter(
    node => node.descendantCount > 0 && !node.source,
  );

export const selectCanCollapseSelection = (state: RootState) =>
  selectCollapsibleNodes(state).length > 0;

export const selectIsSelectionCollapsed = (state: RootState) =>
  selectCanCollapseSelection(state) &&
  selectCollapsibleNodes(state).every(({ record }) => record.collapsed);

/** Collapses the top-level nodes and deselects what they hide, or expands every selected node. */
export function toggleSelectionCollapse(): AppThunk {
  return (dispatch, getState) => {
    const collapsed = !selectIsSelectionCollapsed(getState());
    const nodes = collapsed
      ? selectCollapsibleNodes(getState())
      : selectSelectedNodes(getState());
    dispatch(
      executeCommand(
        mergeCommands(nodes.map(({ id }) => collapseNode(id, collapsed))),
      ),
    );
    // Otherwise the hidden elements would be selected again when they are shown.
    const selection = selectSelection(getState());
    if (selection !== selectStoredSelection(getState())) {
      dispatch(selectionActions.setElements(selection.elements));
    }
    dispatch(
      editorActions.requestViewport({
        kind: 'anchor',
        nodeId: selectSelectedNode(getState())?.id,
      }),
    );
  };
}

/** Shows the nodes down to `depth`, and keeps the selection among them. */
export function collapseMapToDepth(depth: number): AppThunk {
  return (dispatch, getState) => {
    const selectedNode = selectSelectedNode(getState());
    const rootDepth = selectTree(getState())?.root.depth ?? 0;
    const visibleNode =
      selectedNode &&
      [selectedNode, ...listAncestorNodes(selectedNode)].find(
        node => node.depth <= rootDepth + depth,
      );
    dispatch(executeCommand(collapseToDepth(depth)));
    dispatch(
      visibleNode && visibleNode !== selectedNode
        ? selectionActions.setInsertionPoint({ parentId: visibleNode.id })
        : selectionActions.setElement(
            visibleNode ? { kind: 'node', id: visibleNode.id } : null,
          ),
    );
    dispatch(editorActions.requestViewport({ kind: 'fit' }));
  };
}
