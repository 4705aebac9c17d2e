import type { TreeNode } from '@abstract/records/tree';
import type { MapLayout, NodeRecord } from '@abstract/records/types';

import type { GrowthDirection, Rect, Size } from '../../model/types';

/** What a parent needs to know to position a subtree. */
export type SubtreeMetrics = {
  /** The other fields hold only for this `layout` and `direction`. */
  layout: MapLayout;
  direction: GrowthDirection;
  labelSize: Size;
  extentBefore: number;
  extentAfter: number;
  /** Relative to the corner of the subtree's root. */
  bounds: Rect;
};

/** Mirrors a visible subtree. It refers to no `TreeNode`, which would retain a whole tree. */
export type SubtreeEntry = {
  record: NodeRecord;
  descendantCount: number;
  children: SubtreeEntry[];
  metrics: SubtreeMetrics | null;
};

const NO_ENTRIES: SubtreeEntry[] = [];

/** Returns `previousEntries` itself when no subtree has changed. */
function updateChildEntries(
  nodes: TreeNode[],
  previousEntries: SubtreeEntry[],
): SubtreeEntry[] {
  let entriesById: Map<string, SubtreeEntry> | undefined;
  let isChanged = nodes.length !== previousEntries.length;
  const entries = nodes.map((node, index) => {
    let previous = previousEntries[index];
    if (previous?.record !== node.record && previousEntries.length > 0) {
      entriesById ??= new Map(
        previousEntries.map(entry => [entry.record.id, entry]),
      );
      previous = entriesById.get(node.id);
    }
    const entry = updateSubtreeEntry(node, previous);
    isChanged ||= entry !== previousEntries[index];
    return entry;
  });
  return isChanged ? entries : previousEntries;
}

/** Returns the entry of `node`, sharing every unchanged subtree with `previous`. */
export function updateSubtreeEntry(
  node: TreeNode,
  previous: SubtreeEntry | undefined,
): SubtreeEntry {
  const { record, descendantCount } = node;
  const children =
    descendantCount === 0 || record.collapsed
      ? NO_ENTRIES
      : updateChildEntries(node.children, previous?.children ?? NO_ENTRIES);
  return previous?.record === record &&
    previous.children === children &&
    previous.descendantCount === descendantCount
    ? previous
    : { record, descendantCount, children, metrics: null };
}
