import { useRef, useState } from 'react';
import { Modal, Platform } from 'react-native';

import { useKeyboardInset } from '@shared/lib/hooks/useKeyboardInset';
import { createKeyDownProps } from '@shared/lib/keyboard/createKeyDownProps';
import { isComposingKey } from '@shared/lib/keyboard/isComposingKey';

import { Box, type BoxProps } from './Stacks';
import { ToastHost } from './ToastHost';

// React bubbles events out of a portal, to the shortcuts of the screen below.
const stopKeyPropagationProps = createKeyDownProps(event => {
  event.stopPropagation();
  return false;
});

export type OverlayModalProps = BoxProps & {
  label: string;
  isDimmed: boolean;
  closesOnBackdrop?: boolean;
  onClose: () => void;
};

export function OverlayModal({
  label,
  isDimmed,
  closesOnBackdrop = true,
  onClose,
  children,
  ...layoutProps
}: OverlayModalProps) {
  const keyboardInset = useKeyboardInset();
  // Content mounts after `onShow`, so that `autoFocus` opens the soft keyboard
  // and the modal has already recorded the element to restore focus to.
  const [isShown, setIsShown] = useState(false);
  // The Esc that cancels a text composition must not also close the overlay.
  const isComposing = useRef(false);
  const trackCompositionProps = Platform.OS === 'web' && {
    onKeyDownCapture: (event: { nativeEvent: object }) => {
      isComposing.current = isComposingKey(event.nativeEvent);
    },
  };

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onShow={() => setIsShown(true)}
      onRequestClose={() => !isComposing.current && onClose()}
    >
      <Box
        position="absolute"
        inset={0}
        backgroundColor={isDimmed ? '$scrim' : 'transparent'}
        onPress={() => closesOnBackdrop && onClose()}
      />
      <Box
        position="absolute"
        top={0}
        right={0}
        bottom={keyboardInset}
        left={0}
        overflow="hidden"
        pointerEvents="box-none"
        onAccessibilityEscape={onClose}
        {...stopKeyPropagationProps}
        {...trackCompositionProps}
        {...layoutProps}
      >
        {isShown && children}
      </Box>
      <ToastHost />
    </Modal>
  );
}
