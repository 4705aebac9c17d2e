import { useLayoutEffect } from 'react';

import { useKeyboardInset } from '@shared/lib/hooks/useKeyboardInset';

import { registerOverlay } from '../double-tap/overlayCount';
import { useGuardedPress } from '../double-tap/useGuardedPress';
import { Box, type BoxProps } from '../Stacks';
import { OverlayPortal } from './OverlayPortal';
import { useQueuedVisibility } from './useQueuedVisibility';

export type QueuedOverlayProps = BoxProps & {
  label: string;
  isDimmed: boolean;
  /** The user did not ask for it, so it waits until no other overlay is open. */
  isNotice?: boolean;
  closesOnBackdrop?: boolean;
  onClose: () => void;
};

/** A backdrop, and `children` in the area that the keyboard leaves free. */
export function QueuedOverlay({
  label,
  isDimmed,
  isNotice = false,
  closesOnBackdrop = true,
  onClose,
  ...layoutProps
}: QueuedOverlayProps) {
  const isVisible = useQueuedVisibility(isNotice);
  const keyboardInset = useKeyboardInset();
  const handleBackdropPress = useGuardedPress({
    onPress: () => closesOnBackdrop && onClose(),
  });
  useLayoutEffect(
    () => (isVisible ? registerOverlay() : undefined),
    [isVisible],
  );

  return (
    isVisible && (
      <OverlayPortal label={label} onClose={onClose}>
        <Box
          position="absolute"
          inset={0}
          backgroundColor={isDimmed ? '$scrim' : 'transparent'}
          onPress={handleBackdropPress}
        />
        <Box
          position="absolute"
          top={0}
          right={0}
          bottom={keyboardInset}
          left={0}
          overflow="hidden"
          pointerEvents="box-none"
          {...layoutProps}
        />
      </OverlayPortal>
    )
  );
}
