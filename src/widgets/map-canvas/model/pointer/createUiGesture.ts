import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { createEmitter } from '@shared/lib/createEmitter';

import { createUiObject } from '../createUiObject';
import type { ViewportController } from '../createViewportController';
import { getUiViewport } from '../viewport/getUiViewport';
import { createGestureCallbacks } from './createGestureCallbacks';
import { createGestureTracker } from './createGestureTracker';
import type { GestureEvent, GesturePolicy } from './types';

type Callbacks = ReturnType<typeof createGestureCallbacks>;

/** Creates a tracker on the UI thread, and the configuration of the pan gesture that feeds it. */
export function createUiGesture(
  controller: ViewportController,
  policy: SharedValue<GesturePolicy>,
) {
  const { getStore } = getUiViewport(controller);
  const { emit, subscribe } = createEmitter<GestureEvent>();
  const getUiObject = createUiObject(
    (emitEvent: (event: GestureEvent) => void) => {
      'worklet';
      const tracker = createGestureTracker({
        viewportStore: getStore(),
        getPolicy: () => policy.get(),
        emitEvent,
      });
      return { tracker, callbacks: createGestureCallbacks(tracker) };
    },
    emit,
  );
  const createCallback = <Name extends keyof Callbacks>(name: Name) =>
    ((event: never) => {
      'worklet';
      getUiObject().callbacks[name](event);
    }) as Callbacks[Name];

  return {
    config: {
      // Pressure is reported only once the gesture is active.
      minDistance: 1,
      onBegin: createCallback('onBegin'),
      onUpdate: createCallback('onUpdate'),
      onDeactivate: createCallback('onDeactivate'),
      onTouchesDown: createCallback('onTouchesDown'),
      onTouchesMove: createCallback('onTouchesMove'),
      onTouchesUp: createCallback('onTouchesUp'),
      onTouchesCancel: createCallback('onTouchesCancel'),
    },
    subscribe,
    resolveDrag: (dragId: number, isEdit: boolean) =>
      scheduleOnUI(() => getUiObject().tracker.resolveDrag(dragId, isEdit)),
    cancelGesture: () =>
      scheduleOnUI(() => getUiObject().tracker.cancelGesture()),
  };
}
