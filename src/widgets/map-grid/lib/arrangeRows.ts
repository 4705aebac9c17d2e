import type { MapSummary } from '@entities/map/api/types';

import type { GridLayout } from './computeGridLayout';

export type GridRow = {
  /** `span` is in columns. */
  cells: { summary: MapSummary; span: number }[];
  offset: number;
  height: number;
  titleLineCount: number;
};

/** Pinned maps, which lead `summaries`, get wide cards. Other cards complete their last row. */
export function arrangeRows(
  summaries: readonly MapSummary[],
  { columnCount, rowHeight, fullWidthRowHeight }: GridLayout,
): GridRow[] {
  const pinnedCount = summaries.filter(({ map }) => map?.isPinned).length;
  const pinnedCountPerRow = Math.ceil(columnCount / 2);
  const getSpan = (index: number) => {
    if (index < pinnedCount - (pinnedCount % pinnedCountPerRow)) {
      return columnCount / pinnedCountPerRow;
    }
    return index < pinnedCount ? 2 : 1;
  };

  const rows: GridRow[] = [];
  let freeSpan = 0;
  let offset = 0;
  summaries.forEach((summary, index) => {
    const span = getSpan(index);
    if (span > freeSpan) {
      const isFullWidth = index < pinnedCount && span === columnCount;
      const height = isFullWidth ? fullWidthRowHeight : rowHeight;
      const titleLineCount = isFullWidth && span > 1 ? 1 : 2;
      rows.push({ cells: [], offset, height, titleLineCount });
      offset += height;
      freeSpan = columnCount;
    }
    rows.at(-1)?.cells.push({ summary, span });
    freeSpan -= span;
  });
  return rows;
}
