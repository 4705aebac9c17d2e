import type { MapTree, TreeNode } from '@abstract/records/tree';
import type { RecordChange } from '@abstract/records/types';

import { getTree } from '../../lib/buildTree';
import { getFocusedTree } from '../../lib/focusedTree';
import { getLiveNode } from './recordChanges';
import { type CommandContext, CommandError, type MapCommand } from './types';

/** Returns the focused subtree, else the whole map. */
export function getScopeTree(context: CommandContext): MapTree {
  return getFocusedTree(getTree(context.document), context.focusRootId);
}

/** Like `getLiveNode`, except that the focus root has no `parent`. */
export function getScopeNode(
  context: CommandContext,
  nodeId: string,
): TreeNode {
  return (
    getScopeTree(context).nodesById.get(nodeId) ?? getLiveNode(context, nodeId)
  );
}

/** Returns the `changes` that a focused tree cannot show, such as a move of its root. */
export function listOuterChanges(
  { root, nodesById }: MapTree,
  changes: RecordChange[],
): RecordChange[] {
  if (!root.source) {
    return [];
  }
  const changedNodeIds = new Set(
    changes
      .filter(({ collection }) => collection === 'nodes')
      .map(({ after }) => after.id),
  );
  const isOutside = (nodeId: string | null) =>
    !nodeId || !(changedNodeIds.has(nodeId) || nodesById.has(nodeId));

  return changes.filter(({ collection, before, after }) => {
    switch (collection) {
      case 'maps':
        return false;
      case 'nodes':
        return after.id === root.id
          ? after.deletedAt !== null ||
              after.parentId !== before?.parentId ||
              after.order !== before.order
          : isOutside(after.parentId);
      case 'decorations':
        return isOutside(after.nodeId);
      case 'relations': {
        // A relation is deleted and restored together with either of its nodes.
        const endIds = [after.fromNodeId, after.toNodeId];
        return (
          endIds.some(isOutside) && !endIds.some(id => changedNodeIds.has(id))
        );
      }
    }
  });
}

/** Rejects `command` when it edits the map outside the focused subtree. */
export function restrictToScope(command: MapCommand): MapCommand {
  return context => {
    const tree = getScopeTree(context);
    const changes = command(context);
    const outerChange = listOuterChanges(tree, changes).find(
      ({ priority }) => priority !== 'low',
    );
    if (outerChange) {
      throw new CommandError(
        'outsideFocus',
        `the change of id ${outerChange.after.id} is outside focusRootId ${tree.root.id}`,
      );
    }
    return changes;
  };
}
