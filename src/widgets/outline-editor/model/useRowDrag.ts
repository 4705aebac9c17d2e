import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { MapTree } from '@abstract/records/tree';
import { findDropPosition } from '@features/edit-outline/lib/findDropPosition';
import { findRow } from '@features/edit-outline/lib/findRow';
import { dropNode } from '@features/move-node/model/moveThunks';
import type { DragTargetEvent } from '@shared/lib/gestures/types';
import { useAppDispatch } from '@shared/lib/store/hooks';

import { INDENT_WIDTH, MIN_ROW_HEIGHT } from '../lib/rowMetrics';
import type { VirtualRows } from './useVirtualRows';

const AUTO_SCROLL_MARGIN = 56;
const AUTO_SCROLL_INTERVAL_MS = 16;
/** Pixels scrolled per interval for each pixel that the pointer is in the margin. */
const AUTO_SCROLL_RATE = 0.3;

export type RowDragEvent = DragTargetEvent & { nodeId: string };

export function useRowDrag(
  tree: MapTree | null,
  {
    getRowOffset,
    findRowIndex,
    size,
    scrollOffsetRef,
    scrollToOffset,
  }: VirtualRows,
) {
  const dispatch = useAppDispatch();
  const [drag, setDrag] = useState<
    (RowDragEvent & { startScrollOffset: number; scrollOffset: number }) | null
  >(null);

  const handleDrag = useCallback(
    (event: RowDragEvent) => {
      const scrollOffset = scrollOffsetRef.current;
      setDrag(previous => ({
        ...event,
        scrollOffset,
        startScrollOffset: previous?.startScrollOffset ?? scrollOffset,
      }));
    },
    [scrollOffsetRef],
  );

  const draggedIndex =
    (drag && tree?.nodesById.get(drag.nodeId))?.visibleIndex ?? -1;
  const draggedNode = tree ? findRow(tree.root, draggedIndex) : undefined;
  const pointerOffset = drag
    ? getRowOffset(draggedIndex) +
      MIN_ROW_HEIGHT / 2 +
      drag.translationY +
      drag.scrollOffset -
      drag.startScrollOffset
    : 0;
  const dropPosition =
    tree && drag && draggedNode
      ? findDropPosition(
          tree.root,
          draggedNode,
          findRowIndex(pointerOffset + MIN_ROW_HEIGHT / 2),
          draggedNode.depth + Math.trunc(drag.translationX / INDENT_WIDTH),
        )
      : undefined;

  const scrollNearEdge = useEffectEvent(() => {
    const viewportOffset = pointerOffset - scrollOffsetRef.current;
    const distance =
      Math.min(0, viewportOffset - AUTO_SCROLL_MARGIN) +
      Math.max(0, viewportOffset - size.height + AUTO_SCROLL_MARGIN);
    if (distance !== 0) {
      scrollToOffset(
        Math.round(scrollOffsetRef.current + distance * AUTO_SCROLL_RATE),
      );
      setDrag(
        previous =>
          previous && { ...previous, scrollOffset: scrollOffsetRef.current },
      );
    }
  });

  const finishDrag = useEffectEvent(() => {
    if (drag?.phase === 'ended' && dropPosition) {
      const { parentId, index } = dropPosition;
      const isMoved =
        draggedNode?.parent?.id !== parentId ||
        draggedNode.parent.children[index] !== draggedNode;
      if (isMoved) {
        dispatch(dropNode(drag.nodeId, { parentId, index }));
      }
    }
    setDrag(null);
  });

  const phase = drag?.phase;
  useEffect(() => {
    if (phase === 'active') {
      const timer = setInterval(
        () => scrollNearEdge(),
        AUTO_SCROLL_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
    finishDrag();
  }, [phase]);

  return { draggedNode, draggedIndex, pointerOffset, dropPosition, handleDrag };
}
