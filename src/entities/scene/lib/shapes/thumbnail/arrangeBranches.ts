import type { MapTree, TreeNode } from '@abstract/records/tree';

import type { BranchSlot, ThumbnailFormat } from './thumbnailFormats';

export type ThumbnailBranch = {
  node: TreeNode;
  slot: BranchSlot;
  /** 1 on the right of the root, -1 on the left. */
  sign: number;
  /** The vertical distance to the trunk above. */
  pitch?: number;
};

/** Keeps each major branch on its own side while that side has a free slot. */
function splitSides(nodes: TreeNode[], maxSideCount: number) {
  const sides = { R: [] as TreeNode[], L: [] as TreeNode[] };
  for (const node of nodes) {
    const otherSide = node.side === 'R' ? sides.L : sides.R;
    const side = sides[node.side];
    (side.length < maxSideCount ? side : otherSide).push(node);
  }
  return sides;
}

function listSideSlots(
  { slots }: ThumbnailFormat,
  count: number,
  sign: number,
) {
  if (count === 1) {
    return [sign > 0 ? slots.top : slots.bottom];
  }
  return count === 2
    ? [slots.top, slots.bottom]
    : [slots.top, slots.middle, slots.bottom];
}

/** Positions the first major branches: in a column if the map grows to one side. */
export function arrangeBranches(
  { map: { layout }, root }: MapTree,
  format: ThumbnailFormat,
): { rootX: number; branches: ThumbnailBranch[] } {
  const nodes = root.children.slice(0, format.maxBranchCount);
  if (nodes.length === 1 || layout === 'left' || layout === 'right') {
    const { rootX, height, maxPitch, ...slot } = format.column;
    const sign = layout === 'left' ? -1 : 1;
    const lastIndex = nodes.length - 1;
    const pitch = Math.min(maxPitch, height / lastIndex);
    return {
      rootX: nodes.length > 0 ? sign * rootX : 0,
      branches: nodes.map((node, index) => ({
        node,
        sign,
        pitch,
        slot: { ...slot, y: slot.y + pitch * (index - lastIndex / 2) },
      })),
    };
  }
  const { R, L } = splitSides(nodes, Math.ceil(nodes.length / 2));
  const arrangeSide = (sideNodes: TreeNode[], sign: number) =>
    listSideSlots(format, sideNodes.length, sign).flatMap((slot, index) => {
      const node = sideNodes[index];
      return node ? { node, slot, sign } : [];
    });
  return { rootX: 0, branches: [...arrangeSide(R, 1), ...arrangeSide(L, -1)] };
}
