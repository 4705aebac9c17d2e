import { useRef, useState } from 'react';
import { Modal } from 'react-native';

import { isComposingKey } from '@shared/lib/keyboard/isComposingKey';

import { DoubleTapInterceptor } from '../double-tap/DoubleTapInterceptor';
import { ToastHost } from '../ToastHost';
import type { OverlayPortalProps } from './types';

/** Renders `children` in a DOM portal that traps the focus and restores it. */
export function OverlayPortal({
  label,
  onClose,
  children,
}: OverlayPortalProps) {
  // Content mounts after `onShow`, so that the modal has recorded the element
  // to restore the focus to before `autoFocus` moves it.
  const [isShown, setIsShown] = useState(false);
  // The Esc that cancels a text composition must not also close the overlay.
  const isComposing = useRef(false);

  return (
    <Modal
      aria-label={label}
      transparent
      onShow={() => setIsShown(true)}
      onRequestClose={() => !isComposing.current && onClose()}
    >
      <div
        onKeyDownCapture={event => {
          isComposing.current = isComposingKey(event.nativeEvent);
        }}
        // React bubbles events out of a portal, to the shortcuts of the screen.
        onKeyDown={event => event.stopPropagation()}
      >
        {isShown && children}
      </div>
      <ToastHost />
      <DoubleTapInterceptor />
    </Modal>
  );
}
