import type { SceneNode } from './types';

export const MAX_ROOT_FAN_COUNT = 12;
export const TRUNK_ENTRY_LENGTH = 28;
export const TRUNK_EXIT_LENGTH = 34;
export const TRUNK_MIN_OFFSET = TRUNK_ENTRY_LENGTH + TRUNK_EXIT_LENGTH;

const MAX_FAN_SPREAD = 120;

/**
 * Puts widely spread siblings on one trunk. Each draws only the part beyond
 * the preceding sibling, so a viewport intersects few connectors.
 */
export function assignTrunkOffsets(siblings: SceneNode[]): void {
  const connectedNodes = siblings.filter(
    ({ spine }) => spine?.startsAtParent ?? true,
  );
  if (
    siblings[0]?.treeNode.depth === 1
      ? connectedNodes.length <= MAX_ROOT_FAN_COUNT
      : connectedNodes.every(
          node => Math.abs(node.crossOffset) <= MAX_FAN_SPREAD,
        )
  ) {
    return;
  }
  const trunkNodes = connectedNodes.filter(
    ({ treeNode: { record } }) => record.offsetX === 0 && record.offsetY === 0,
  );
  for (const outwardNodes of [
    trunkNodes.filter(node => node.crossOffset < 0).reverse(),
    trunkNodes.filter(node => node.crossOffset >= 0),
  ]) {
    let trunkOffset = 0;
    for (const node of outwardNodes) {
      node.trunkOffset = trunkOffset;
      if (Math.abs(node.crossOffset) > TRUNK_MIN_OFFSET) {
        trunkOffset = node.crossOffset;
      }
    }
  }
}
