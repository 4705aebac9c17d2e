import type { Outline } from '@abstract/records/outline';
import { isUnreferencedLeaf } from '@entities/map/lib/isUnreferencedLeaf';
import { combineCommands } from '@entities/map/model/commands/combineCommands';
import { insertOutline } from '@entities/map/model/commands/insertNodes';
import { deleteNode } from '@entities/map/model/commands/nodeCommands';
import { selectTree } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import { selectionActions } from '@entities/map/model/selectionSlice';
import type { AppThunk } from '@shared/lib/store/types';

/** Adds `outline` under node `nodeId`, or instead of it when it is an empty leaf. */
export function pasteOutline(nodeId: string, outline: Outline): AppThunk {
  return (dispatch, getState) => {
    const tree = selectTree(getState());
    const target = tree?.nodesById.get(nodeId);
    if (!tree || !target) {
      return;
    }
    const replacesTarget =
      !target.record.text && isUnreferencedLeaf(tree, target);
    const parent = (replacesTarget && target.parent) || target;
    const index = replacesTarget
      ? parent.children.indexOf(target)
      : parent.children.length;
    // A colour equal to the parent's is inherited, so it follows later changes.
    const nodes = outline.nodes.map(node =>
      node.markerColor === parent.markerColor
        ? { ...node, markerColor: null }
        : node,
    );
    const command = combineCommands(
      ...(replacesTarget ? [deleteNode(nodeId)] : []),
      insertOutline({
        parentId: parent.id,
        index,
        outline: { ...outline, nodes },
      }),
    );
    // After a lapse, saved Plus stickers can still be moved by cut and paste.
    const { isApplied } = dispatch(
      executeCommand(command, undefined, { copiesSavedContent: true }),
    );
    const lastNode = selectTree(getState())?.nodesById.get(parent.id)?.children[
      index + nodes.length - 1
    ];
    if (isApplied && replacesTarget && lastNode) {
      dispatch(
        selectionActions.setSelection({ kind: 'node', id: lastNode.id }),
      );
    }
  };
}
