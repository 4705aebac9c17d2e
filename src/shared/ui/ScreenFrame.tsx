import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type BoxProps, YStack } from './Stacks';

/** The root view of a screen. The caller applies the bottom safe area inset. */
export function ScreenFrame(props: BoxProps) {
  const safeArea = useSafeAreaInsets();

  return (
    <YStack
      role="main"
      flex={1}
      backgroundColor="$background"
      paddingTop={safeArea.top}
      paddingRight={safeArea.right}
      paddingLeft={safeArea.left}
      {...props}
    />
  );
}
