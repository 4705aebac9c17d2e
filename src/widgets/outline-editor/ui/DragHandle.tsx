import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Icon } from '@shared/ui/Icon';

import { MIN_ROW_HEIGHT } from '../lib/rowMetrics';
import type { RowDragEvent } from '../model/useRowDrag';

type Props = { nodeId: string; onDrag: (event: RowDragEvent) => void };

/** Hidden from screen readers, which use the toolbar's move buttons. */
export const DragHandle = memo(function DragHandle({ nodeId, onDrag }: Props) {
  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 2,
    onUpdate: ({ translationX, translationY }) =>
      onDrag({ nodeId, phase: 'active', translationX, translationY }),
    onDeactivate: ({ translationX, translationY, canceled }) =>
      onDrag({
        nodeId,
        phase: canceled ? 'canceled' : 'ended',
        translationX,
        translationY,
      }),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        collapsable={false}
        testID="drag-handle"
        style={styles.handle}
      >
        <Icon name="menu" size={16} color="$borderStrong" />
      </View>
    </GestureDetector>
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
