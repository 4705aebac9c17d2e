import { listAncestorNodes } from '@abstract/records/tree';
import { editorActions } from '@entities/editor/model/editorSlice';
import {
  collapseNode,
  collapseToDepth,
} from '@entities/map/model/commands/collapseCommands';
import { selectTree } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import {
  selectionActions,
  selectSelectedNode,
} from '@entities/map/model/selectionSlice';
import type { AppThunk } from '@shared/lib/store/types';

export function toggleNodeCollapse(nodeId: string): AppThunk {
  return (dispatch, getState) => {
    const node = selectTree(getState())?.nodesById.get(nodeId);
    if (node && node.children.length > 0) {
      dispatch(executeCommand(collapseNode(nodeId, !node.record.collapsed)));
      dispatch(editorActions.requestViewport({ kind: 'anchor', nodeId }));
    }
  };
}

/** Shows the nodes down to `depth`, and keeps the selection among them. */
export function collapseMapToDepth(depth: number): AppThunk {
  return (dispatch, getState) => {
    const selectedNode = selectSelectedNode(getState());
    const visibleNode =
      selectedNode &&
      [selectedNode, ...listAncestorNodes(selectedNode)].find(
        node => node.depth <= depth,
      );
    dispatch(executeCommand(collapseToDepth(depth)));
    dispatch(
      selectionActions.setSelection(
        visibleNode ? { kind: 'node', id: visibleNode.id } : null,
      ),
    );
    dispatch(editorActions.requestViewport({ kind: 'fit' }));
  };
}
