import { useEffect, useState } from 'react';
import {
  KeyboardController,
  KeyboardEvents,
} from 'react-native-keyboard-controller';

/** `keyboardDidShow` is the only event of a keyboard that resizes unanimated. */
const EVENT_NAMES = [
  'keyboardWillShow',
  'keyboardDidShow',
  'keyboardWillHide',
  'keyboardDidHide',
] as const;

/** Returns the height of the window area that the soft keyboard covers. */
export function useKeyboardInset(): number {
  const [height, setHeight] = useState(() => KeyboardController.state().height);

  useEffect(() => {
    const subscriptions = EVENT_NAMES.map(eventName =>
      KeyboardEvents.addListener(eventName, event => setHeight(event.height)),
    );
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return height;
}
