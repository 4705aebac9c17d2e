import { listAncestorNodes, type TreeNode } from '@abstract/records/tree';
import { mentionsPhrase } from '@shared/lib/text/mentionsPhrase';

import type { SceneElement } from '../types';

/** The label that a review asks for. `node` may belong to another tree of the same map. */
export type Question = { node: TreeNode; isRevealed: boolean };

function isAncestor(ancestor: TreeNode, node: TreeNode): boolean {
  return listAncestorNodes(node).some(({ id }) => id === ancestor.id);
}

/** The cue is the node with its ancestors, siblings, descendants and relations. */
export function isCue(element: SceneElement, { node }: Question): boolean {
  if (element.kind === 'relation') {
    return [element.record.fromNodeId, element.record.toNodeId].includes(
      node.id,
    );
  }
  const { treeNode } = element.kind === 'node' ? element : element.node;
  return (
    treeNode.parent?.id === node.parent?.id ||
    isAncestor(treeNode, node) ||
    isAncestor(node, treeNode)
  );
}

export function isNodeConcealed(
  treeNode: TreeNode | undefined,
  question: Question | null | undefined,
): boolean {
  return (
    !!treeNode &&
    !!question &&
    !question.isRevealed &&
    (treeNode.id === question.node.id ||
      (mentionsPhrase(treeNode.record.text, question.node.record.text) &&
        !isAncestor(treeNode, question.node)))
  );
}

/** Returns whether the text of `element` is the answer or would disclose it. */
export function isConcealed(
  element: SceneElement,
  question: Question | null | undefined,
): boolean {
  if (!question || question.isRevealed) {
    return false;
  }
  const { id, record } = question.node;
  switch (element.kind) {
    case 'node':
      return isNodeConcealed(element.treeNode, question);
    case 'relation':
      return mentionsPhrase(element.record.label ?? '', record.text);
    case 'decoration':
      return (
        element.record.kind === 'note' &&
        (element.node.id === id ||
          mentionsPhrase(element.record.text, record.text))
      );
  }
}
