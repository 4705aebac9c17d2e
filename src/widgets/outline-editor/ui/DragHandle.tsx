import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { gestureTargetProps } from '@shared/lib/gestures/gestureTargetProps';
import { Icon } from '@shared/ui/Icon';

import { MIN_ROW_HEIGHT } from '../lib/rowMetrics';
import type { RowDragEvent } from '../model/useRowDrag';

type Props = { nodeId: string; onDrag: (event: RowDragEvent) => void };

/** Hidden from screen readers, which use the toolbar's move buttons. */
export const DragHandle = memo(function DragHandle({ nodeId, onDrag }: Props) {
  // The gesture's own translation omits the movement before it activated.
  const startPosition = useRef({ absoluteX: 0, absoluteY: 0 });
  const reportDrag = (
    phase: RowDragEvent['phase'],
    { absoluteX, absoluteY }: typeof startPosition.current,
  ) =>
    onDrag({
      nodeId,
      phase,
      translationX: absoluteX - startPosition.current.absoluteX,
      translationY: absoluteY - startPosition.current.absoluteY,
    });
  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 2,
    onBegin: event => {
      startPosition.current = event;
    },
    onUpdate: event => reportDrag('active', event),
    onDeactivate: event =>
      reportDrag(event.canceled ? 'canceled' : 'ended', event),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        {...gestureTargetProps}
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
