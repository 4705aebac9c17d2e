import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { DragTarget } from '@shared/lib/gestures/DragTarget';
import { Icon } from '@shared/ui/Icon';

import { MIN_ROW_HEIGHT } from '../lib/rowMetrics';
import type { RowDragEvent } from '../model/useRowDrag';

type Props = { nodeId: string; onDrag: (event: RowDragEvent) => void };

/** Hidden from screen readers, which use the toolbar's move buttons. */
export const DragHandle = memo(function DragHandle({ nodeId, onDrag }: Props) {
  return (
    <DragTarget
      aria-hidden
      testID="drag-handle"
      minDistance={2}
      onDrag={event => onDrag({ ...event, nodeId })}
      style={styles.handle}
    >
      <Icon name="menu" size={16} color="$borderStrong" />
    </DragTarget>
  );
});

const styles = StyleSheet.create({
  handle: {
    width: MIN_ROW_HEIGHT,
    height: MIN_ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
