import { ignoreCall } from '../modules/ignoreCall';

/** Replaces the C++ half of Reanimated. `runOnUi` calls a serialized worklet. */
export function createReanimatedProxy(runOnUi) {
  const handlers = new Map();
  let nextHandlerId = 1;

  return {
    /** Sends an event to the worklets that handle `eventName`, on `viewTag` if it is given. */
    emitWorkletEvent(eventName, payload, viewTag) {
      for (const handler of handlers.values()) {
        if (
          handler.eventName === eventName &&
          (viewTag ?? handler.viewTag) === handler.viewTag
        ) {
          runOnUi(handler.worklet, performance.now(), {
            ...payload,
            eventName,
          });
        }
      }
    },
    proxy: {
      registerEventHandler(worklet, eventName, viewTag) {
        handlers.set(nextHandlerId, { worklet, eventName, viewTag });
        return nextHandlerId++;
      },
      unregisterEventHandler: handlerId => handlers.delete(handlerId),
      getStaticFeatureFlag: () => false,
      markNodeAsRemovable: ignoreCall,
      setCSSEventHandler: ignoreCall,
      setDynamicFeatureFlag: ignoreCall,
      setViewStyle: ignoreCall,
      unmarkNodeAsRemovable: ignoreCall,
    },
  };
}
