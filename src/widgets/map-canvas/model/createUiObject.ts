import {
  createShareable,
  scheduleOnRN,
  UIRuntimeId,
} from 'react-native-worklets';

/** Keeps each `onMessage` alive as long as the JavaScript thread uses its object. */
const callbacksByShareable = new WeakMap<object, unknown>();

/** No garbage collector frees a reference cycle that spans two runtimes. */
function createWeakCallback<Message>(
  callbackRef: WeakRef<(message: Message) => void>,
) {
  return (message: Message) => callbackRef.deref()?.(message);
}

/**
 * Runs the worklet `createValue` once on the UI thread, and returns a worklet
 * that reads its result there. `onMessage` receives what that result sends, on
 * the JavaScript thread and in order with the messages of every other object.
 */
export function createUiObject<Value, Message>(
  createValue: (sendMessage: (message: Message) => void) => Value,
  onMessage: (message: Message) => void,
): () => Value {
  const receiveMessage = createWeakCallback(new WeakRef(onMessage));
  const shareable = createShareable<Value | null>(UIRuntimeId, null, {
    hostDecorator: host => {
      'worklet';
      host.value = createValue(message =>
        scheduleOnRN(receiveMessage, message),
      );
      return host;
    },
  });
  callbacksByShareable.set(shareable, onMessage);

  return () => {
    'worklet';
    return shareable.value as Value;
  };
}
