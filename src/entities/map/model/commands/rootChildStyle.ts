import type { TreeNode } from '@abstract/records/tree';
import type { MarkerColor, NodeSide } from '@abstract/records/types';

/** Tie-break order. Consecutive entries are far apart in hue. */
const MARKER_ASSIGNMENT_ORDER: MarkerColor[] = [
  'red',
  'sky',
  'orange',
  'violet',
  'green',
  'pink',
  'yellow',
  'teal',
  'blue',
  'lime',
  'brown',
  'gray',
];

type RootChildStyle = { side: NodeSide; markerColor: MarkerColor | null };
type RequestedStyle = {
  side?: NodeSide | null;
  markerColor?: MarkerColor | null;
  rootChildColor?: MarkerColor;
};

/**
 * Returns a function that gives each new root child the side with fewer
 * children (R on a tie) and the least-used colour, unless they are requested.
 */
export function createRootChildStyleAllocator(
  rootChildren: TreeNode[],
): (requested: RequestedStyle) => RootChildStyle {
  const usageCounts = new Map<NodeSide | MarkerColor | null, number>();
  const getUsageCount = (key: NodeSide | MarkerColor | null) =>
    usageCounts.get(key) ?? 0;
  const countUsage = (style: RootChildStyle) => {
    usageCounts.set(style.side, getUsageCount(style.side) + 1);
    usageCounts.set(style.markerColor, getUsageCount(style.markerColor) + 1);
    return style;
  };
  const findLeastUsedColor = () =>
    MARKER_ASSIGNMENT_ORDER.reduce((leastUsed, color) =>
      getUsageCount(color) < getUsageCount(leastUsed) ? color : leastUsed,
    );

  rootChildren.forEach(countUsage);
  return ({
    side,
    rootChildColor,
    markerColor = rootChildColor ?? findLeastUsedColor(),
  }) =>
    countUsage({
      side: side ?? (getUsageCount('L') < getUsageCount('R') ? 'L' : 'R'),
      markerColor,
    });
}
