import { useCallback, useMemo, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import type { MapTree } from '@abstract/records/tree';

import { createRowLayout } from '../lib/createRowLayout';
import { MIN_ROW_HEIGHT } from '../lib/rowMetrics';

/** The rendered range changes once per this many scrolled pixels. */
const SCROLL_STEP = 4 * MIN_ROW_HEIGHT;
const OVERSCAN_HEIGHT = 2 * SCROLL_STEP;

export type VirtualRows = ReturnType<typeof useVirtualRows>;

/**
 * Positions rows of variable height and gives the range to render. Unlike
 * FlatList, it knows the offset of every row and lets the caller keep the
 * focused and the dragged row mounted outside that range.
 */
export function useVirtualRows(tree: MapTree | null) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [steppedOffset, setSteppedOffset] = useState(0);
  const [heightsByNodeId, setHeightsByNodeId] = useState<
    ReadonlyMap<string, number>
  >(new Map());

  const rowLayout = useMemo(
    () => createRowLayout(tree, heightsByNodeId),
    [tree, heightsByNodeId],
  );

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
      Math.min(requestedOffset, rowLayout.contentHeight - size.height),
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
    ...rowLayout,
    heightsByNodeId,
    size,
    firstIndex: rowLayout.findRowIndex(steppedOffset - OVERSCAN_HEIGHT),
    lastIndex: rowLayout.findRowIndex(
      steppedOffset + size.height + OVERSCAN_HEIGHT,
    ),
    scrollViewRef,
    scrollViewProps,
    scrollOffsetRef,
    scrollToOffset,
    setRowHeight,
  };
}
