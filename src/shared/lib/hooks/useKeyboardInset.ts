import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const isIos = Platform.OS === 'ios';

/** Returns the height of the window area that the soft keyboard covers. */
export function useKeyboardInset(): number {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(() => Keyboard.metrics()?.height ?? 0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(
        isIos ? 'keyboardWillShow' : 'keyboardDidShow',
        event => setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () =>
        setHeight(0),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Android reports the height without the navigation bar.
  return height > 0 && !isIos ? height + bottom : height;
}
