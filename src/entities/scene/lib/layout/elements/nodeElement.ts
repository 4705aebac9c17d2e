import { getDistanceToRect } from '../../geometry/rects';
import { getLabelColor } from '../labelColors';
import { getBoldWidth } from '../labelContent';
import { getLabelAlign, getLabelRect } from '../nodeGeometry';
import { isNodeConcealed } from '../queries/questions';
import type { SceneNode } from '../types';
import { createLabelFrame } from './createLabelFrame';
import type { AccessibilityContext, ElementDefinition } from './types';

export function describeNode(
  nodeId: string,
  { t, tree, coveredNodeIds, question }: AccessibilityContext,
): string {
  if (coveredNodeIds?.has(nodeId)) {
    return t('elements.covered');
  }
  const node = tree.nodesById.get(nodeId);
  if (isNodeConcealed(node, question)) {
    return t(
      nodeId === question?.node.id ? 'elements.covered' : 'elements.concealed',
    );
  }
  return (
    node?.record.text.trim() ||
    t(node?.depth ? 'elements.emptyNode' : 'input.root')
  );
}

export const nodeElement: ElementDefinition<SceneNode> = {
  getBounds: ({ x, y, width, height }) => ({ x, y, width, height }),
  getRotation: ({ style }) => style.rotation ?? 0,
  getHitLayer(node, point, tolerance) {
    if (getDistanceToRect(point, getLabelRect(node)) === 0) {
      return 'label';
    }
    return getDistanceToRect(point, node) <= tolerance ? 'box' : null;
  },
  getLabelFrame: (node, { tree }) =>
    createLabelFrame(
      node.treeNode.record.text,
      getLabelRect(node),
      node.style,
      {
        textAlign: getLabelAlign(node),
        color: getLabelColor(node, tree.map.paperColor),
        boldWidth: getBoldWidth(node.treeNode.record, node.style),
        rotation: node.style.rotation ?? 0,
        isOnInk: node.style.textColor === 'onInk',
      },
    ),
  getAccessibleText: ({ id }, context) => describeNode(id, context),
};
