import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's Back on this screen calls `onBack` and does not leave the app. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const handleBack = useEffectEvent(() => {
    const isFocused = navigation.isFocused();
    if (isFocused) {
      onBack();
    }
    return isFocused;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
