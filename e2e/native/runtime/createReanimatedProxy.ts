import { ignoreCall } from '../modules/ignoreCall';

/** Replaces the C++ half of Reanimated. `runOnUi` calls a serialized worklet. */
export function createReanimatedProxy(runOnUi) {
  const handlers = new Map();
  let nextHandlerId = 1;

  return {
    /** Sends a view's event to the worklets that handle `eventName`. */
    emitWorkletEvent(eventName, payload) {
      for (const handler of handlers.values()) {
        if (handler.eventName === eventName) {
          runOnUi(handler.worklet, performance.now(), {
            ...payload,
            eventName,
          });
        }
      }
    },
    proxy: {
      registerEventHandler(worklet, eventName) {
        handlers.set(nextHandlerId, { worklet, eventName });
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
