import { useEffect, useEffectEvent } from 'react';

import { MIN_ROW_HEIGHT } from '../lib/rowMetrics';
import type { VirtualRows } from './useVirtualRows';

/**
 * Scrolls row `rowIndex` into view when `rowKey`, the row's height or the
 * viewport height changes. An edit to other rows does not scroll.
 */
export function useRevealRow(
  { rowOffsets, size, scrollOffsetRef, scrollToOffset }: VirtualRows,
  rowIndex: number,
  rowKey: unknown,
): void {
  const top = rowOffsets[rowIndex] ?? 0;
  const height = (rowOffsets[rowIndex + 1] ?? 0) - top;

  const revealRow = useEffectEvent(() => {
    if (rowIndex >= 0 && size.height > 0) {
      const maxOffset = top - MIN_ROW_HEIGHT / 2;
      const minOffset = top + height + MIN_ROW_HEIGHT / 2 - size.height;
      scrollToOffset(
        Math.max(minOffset, Math.min(scrollOffsetRef.current, maxOffset)),
      );
    }
  });

  useEffect(() => revealRow(), [rowKey, height, size.height]);
}
