import type { GestureResponderEvent } from 'react-native';

import type { PressSource, TouchSource } from './types';

/** An accessibility action presses without coordinates. */
export function getPressSource(event?: GestureResponderEvent): PressSource {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!event || x === undefined || y === undefined) {
    return { kind: 'direct' };
  }
  const source: TouchSource = { kind: 'touch', x, y };
  // Fabric calls back synchronously, before the press can move the control.
  event.currentTarget.measure((_x, _y, width, height, left, top) => {
    source.bounds = { left, top, right: left + width, bottom: top + height };
  });
  return source;
}
