import { type PointerEvent, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import { gestureTargetProps } from './gestureTargetProps';
import { gestureTargetStyle } from './gestureTargetStyle.web';
import type { DragTargetEvent, DragTargetProps } from './types';

type Drag = { startEvent: PointerEvent; lastEvent: DragTargetEvent | null };

/** A view that reports the drags that start on it. */
export function DragTarget({
  minDistance,
  onDrag,
  style,
  ...viewProps
}: DragTargetProps) {
  const dragRef = useRef<Drag>(null);
  const getDrag = ({ pointerId }: PointerEvent) =>
    pointerId === dragRef.current?.startEvent.pointerId
      ? dragRef.current
      : null;
  const stopDrag = (phase: DragTargetEvent['phase']) => {
    const lastEvent = dragRef.current?.lastEvent;
    dragRef.current = null;
    if (lastEvent) {
      onDrag({ ...lastEvent, phase });
    }
  };
  const cancelDrag = useEffectEvent(() => stopDrag('canceled'));
  useEffect(() => () => cancelDrag(), []);

  const pointerProps: object = {
    onPointerDown(event: PointerEvent) {
      if (event.button === 0 && !dragRef.current) {
        event.currentTarget.setPointerCapture(event.pointerId);
        dragRef.current = { startEvent: event, lastEvent: null };
      }
    },
    onPointerMove(event: PointerEvent) {
      const drag = getDrag(event);
      if (!drag) {
        return;
      }
      const translationX = event.clientX - drag.startEvent.clientX;
      const translationY = event.clientY - drag.startEvent.clientY;
      if (
        drag.lastEvent ||
        Math.hypot(translationX, translationY) >= minDistance
      ) {
        drag.lastEvent = { phase: 'active', translationX, translationY };
        onDrag(drag.lastEvent);
      }
    },
    onPointerUp: (event: PointerEvent) => getDrag(event) && stopDrag('ended'),
    // This also follows a `pointercancel`.
    onLostPointerCapture: (event: PointerEvent) =>
      getDrag(event) && stopDrag('canceled'),
  };

  return (
    <View
      {...gestureTargetProps}
      {...viewProps}
      {...pointerProps}
      style={[style, gestureTargetStyle]}
    />
  );
}
