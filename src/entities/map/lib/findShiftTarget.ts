import type { TreeNode } from '@abstract/records/tree';
import type { NodeSide } from '@abstract/records/types';

import { groupSiblings } from './groupSiblings';

export type ShiftDirection = 'indent' | 'outdent' | 'up' | 'down';

/**
 * How siblings are displayed. In `rows`, a node continues past its first or
 * last sibling under the adjacent parent. In `sides`, only siblings on the same
 * side of the root are adjacent.
 */
export type SiblingArrangement = 'rows' | 'column' | 'sides';

/** Siblings that are displayed next to each other, between two others. */
export type SiblingRun = {
  nodes: [TreeNode, ...TreeNode[]];
  previousSibling?: TreeNode;
  nextSibling?: TreeNode;
};

export function listSiblingRuns(
  nodes: readonly TreeNode[],
  arrangement: SiblingArrangement,
): SiblingRun[] {
  const includedNodes = new Set(nodes);
  const columns = groupSiblings(nodes).flatMap(([node]) => {
    const siblings = node.parent?.children ?? [node];
    return arrangement === 'sides'
      ? ['R', 'L'].map(side => siblings.filter(child => child.side === side))
      : [siblings];
  });
  const runs: SiblingRun[] = [];
  for (const column of columns) {
    let run: SiblingRun | undefined;
    column.forEach((node, index) => {
      if (!includedNodes.has(node)) {
        run = undefined;
        return;
      }
      if (run) {
        run.nodes.push(node);
      } else {
        run = { nodes: [node], previousSibling: column[index - 1] };
        runs.push(run);
      }
      run.nextSibling = column[index + 1];
    });
  }
  return runs;
}

/** The run goes before or after `sibling`, or without one to that end of the children. */
export type ShiftTarget = {
  parent: TreeNode;
  sibling?: TreeNode;
  isBefore?: boolean;
  side?: NodeSide;
};

/** Returns where `run` goes in `direction`, or `undefined` when it cannot move. */
export function findShiftTarget(
  { nodes: [{ parent, side }], previousSibling, nextSibling }: SiblingRun,
  direction: ShiftDirection,
  arrangement: SiblingArrangement,
): ShiftTarget | undefined {
  if (!parent) {
    return undefined;
  }
  if (direction === 'indent') {
    return previousSibling && { parent: previousSibling };
  }
  if (direction === 'outdent') {
    return parent.parent
      ? {
          parent: parent.parent,
          sibling: parent,
          side: arrangement === 'sides' ? side : undefined,
        }
      : undefined;
  }
  const isUp = direction === 'up';
  const sibling = isUp ? previousSibling : nextSibling;
  if (sibling || arrangement !== 'rows') {
    return sibling && { parent, sibling, isBefore: isUp };
  }
  const parents = parent.parent?.children ?? [];
  const adjacentParent = parents[parents.indexOf(parent) + (isUp ? -1 : 1)];
  return adjacentParent && { parent: adjacentParent, isBefore: !isUp };
}
