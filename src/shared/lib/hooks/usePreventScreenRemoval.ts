import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

/** Keeps the screen through the browser's Back. Has no effect outside a navigator. */
export function usePreventScreenRemoval(isEnabled: boolean): void {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (isEnabled) {
      return navigation?.addListener('beforeRemove', event =>
        event.preventDefault(),
      );
    }
  }, [navigation, isEnabled]);
}
