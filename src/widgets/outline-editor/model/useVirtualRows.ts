import { useCallback, useMemo, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import type { TreeNode } from '@abstract/records/tree';

import { findRowIndex, MIN_ROW_HEIGHT } from '../lib/rowMetrics';

/** The rendered range changes once per this many scrolled pixels. */
const SCROLL_STEP = 4 * MIN_ROW_HEIGHT;
const OVERSCAN_HEIGHT = 2 * SCROLL_STEP;

export type VirtualRows = ReturnType<typeof useVirtualRows>;

/**
 * Positions rows of variable height and gives the range to render. Unlike
 * FlatList, it knows the offset of every row and lets the caller keep the
 * focused and the dragged row mounted outside that range.
 */
export function useVirtualRows(rows: TreeNode[]) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [steppedOffset, setSteppedOffset] = useState(0);
  const [heightsByNodeId, setHeightsByNodeId] = useState<
    ReadonlyMap<string, number>
  >(new Map());

  /** One entry per row, then the total height. */
  const rowOffsets = useMemo(() => {
    let offset = 0;
    return [
      0,
      ...rows.map(
        row => (offset += heightsByNodeId.get(row.id) ?? MIN_ROW_HEIGHT),
      ),
    ];
  }, [rows, heightsByNodeId]);
  const contentHeight = rowOffsets.at(-1) ?? 0;

  const setRowHeight = useCallback((nodeId: string, height: number) => {
    setHeightsByNodeId(heights =>
      (heights.get(nodeId) ?? MIN_ROW_HEIGHT) === height
        ? heights
        : new Map(heights).set(nodeId, height),
    );
  }, []);

  const trackScrollOffset = (offset: number) => {
    scrollOffsetRef.current = offset;
    setSteppedOffset(Math.round(offset / SCROLL_STEP) * SCROLL_STEP);
  };

  const scrollToOffset = (requestedOffset: number) => {
    const offset = Math.max(
      0,
      Math.min(requestedOffset, contentHeight - size.height),
    );
    if (offset !== scrollOffsetRef.current) {
      scrollViewRef.current?.scrollTo({ y: offset, animated: false });
      trackScrollOffset(offset);
    }
  };

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: event => trackScrollOffset(event.nativeEvent.contentOffset.y),
    onLayout: event => setSize(event.nativeEvent.layout),
  };

  return {
    size,
    rowOffsets,
    contentHeight,
    firstIndex: findRowIndex(rowOffsets, steppedOffset - OVERSCAN_HEIGHT),
    lastIndex: findRowIndex(
      rowOffsets,
      steppedOffset + size.height + OVERSCAN_HEIGHT,
    ),
    scrollViewRef,
    scrollViewProps,
    scrollOffsetRef,
    scrollToOffset,
    setRowHeight,
  };
}
