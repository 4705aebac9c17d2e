import { useEffect, useEffectEvent, useRef } from 'react';

import type { TreeNode } from '@abstract/records/tree';

import { MIN_ROW_HEIGHT } from '../lib/rowMetrics';
import type { VirtualRows } from './useVirtualRows';

/**
 * Scrolls the row of `node` into view when its record, its height or the
 * viewport height changes. Until the list is scrolled, it also keeps the row in
 * view when other rows are measured.
 */
export function useRevealRow(
  {
    getRowOffset,
    getRowHeight,
    heightsByNodeId,
    size,
    scrollOffsetRef,
    scrollToOffset,
  }: VirtualRows,
  node: TreeNode | null,
): void {
  const rowIndex = node?.visibleIndex ?? -1;
  const top = getRowOffset(rowIndex);
  const height = node && rowIndex >= 0 ? getRowHeight(node.id) : 0;
  const revealOffsetRef = useRef(0);

  const revealRow = useEffectEvent(() => {
    if (rowIndex >= 0 && size.height > 0) {
      const maxOffset = top - MIN_ROW_HEIGHT / 2;
      const minOffset = top + height + MIN_ROW_HEIGHT / 2 - size.height;
      scrollToOffset(
        Math.max(minOffset, Math.min(scrollOffsetRef.current, maxOffset)),
      );
      revealOffsetRef.current = scrollOffsetRef.current;
    }
  });

  const revealRowUnlessScrolled = useEffectEvent(() => {
    // A scroll event reports the offset rounded to device pixels.
    if (Math.abs(scrollOffsetRef.current - revealOffsetRef.current) < 1) {
      revealRow();
    }
  });

  useEffect(() => revealRow(), [node?.record, height, size.height]);
  useEffect(() => revealRowUnlessScrolled(), [heightsByNodeId]);
}
