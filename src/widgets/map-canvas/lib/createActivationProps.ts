import { Platform } from 'react-native';

/** Returns the props of a view that responds to a screen reader's tap, and to no pointer. */
export function createActivationProps(handleActivation: () => unknown): object {
  return Platform.select<object>({
    web: {
      // Only a click without a pointer has `detail` 0.
      onClick: ({ detail }: { detail: number }) =>
        detail === 0 && handleActivation(),
    },
    default: {
      accessible: true,
      accessibilityActions: [{ name: 'activate' }],
      onAccessibilityAction: handleActivation,
    },
  });
}
