import { setLastPress } from './lastPress';
import type { PressSource } from './types';

// Safari gives the click of a finger the pointerType of a mouse.
let pointerType = 'mouse';
window.addEventListener(
  'pointerdown',
  event => (pointerType = event.pointerType),
  true,
);
// A click that begins a new sequence cannot continue the last press.
window.addEventListener(
  'mousedown',
  ({ detail }) => pointerType === 'mouse' && detail === 1 && setLastPress(null),
  true,
);
// Two taps with typing between them are not a double tap.
window.addEventListener(
  'beforeinput',
  () => pointerType !== 'mouse' && setLastPress(null),
  true,
);

export function getPressSource(event?: {
  nativeEvent: MouseEvent;
  currentTarget: Element;
}): PressSource {
  if (!event?.nativeEvent.detail) {
    return { kind: 'direct' };
  }
  const { detail, clientX, clientY } = event.nativeEvent;
  return pointerType === 'mouse'
    ? { kind: 'mouse', clickCount: detail }
    : {
        kind: 'touch',
        x: clientX,
        y: clientY,
        bounds: event.currentTarget.getBoundingClientRect(),
      };
}
