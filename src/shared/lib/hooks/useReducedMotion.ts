import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The setting is read asynchronously, so a new component starts from this. */
let latestValue = false;

export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(latestValue);

  useEffect(() => {
    const updateValue = (value: boolean) => {
      latestValue = value;
      setIsReduced(value);
    };
    void AccessibilityInfo.isReduceMotionEnabled().then(updateValue);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      updateValue,
    );
    return () => subscription.remove();
  }, []);

  return isReduced;
}
