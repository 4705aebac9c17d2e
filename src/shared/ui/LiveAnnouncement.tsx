import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Text } from './Text';

type Props = { message: string };

/** Reads each new `message` to a screen reader, and shows nothing. */
export function LiveAnnouncement({ message }: Props) {
  // A browser ignores the call, and reads the live region instead.
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );

  return (
    Platform.OS === 'web' && (
      <Text
        role="status"
        position="absolute"
        width={1}
        height={1}
        overflow="hidden"
        opacity={0}
      >
        {message}
      </Text>
    )
  );
}
