import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsScreenFocused } from '@shared/lib/hooks/useIsScreenFocused';

/** While `isEnabled`, Android's Back calls `onBack` and does not leave the app. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const isActive = useIsScreenFocused() && isEnabled;
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
}
