import { useLayoutEffect } from 'react';

import { isTypedCharacter } from './formatKeyPress';

/**
 * Enter confirms, even before the dialog has taken the focus. Typing cancels,
 * so that a Space or Enter in text meant for the screen below does not confirm.
 */
export function useConfirmationKeys(
  isEnabled: boolean,
  onConfirm: () => void,
  onCancel: () => void,
): void {
  useLayoutEffect(() => {
    if (!isEnabled) {
      return;
    }
    const handleKeyDown = (event: KeyboardEvent) => {
      const { key, repeat, target } = event;
      const isOnButton =
        target instanceof Element &&
        target.closest('[aria-modal="true"] button');
      if (key === 'Enter' && (repeat || !isOnButton)) {
        event.preventDefault();
        event.stopImmediatePropagation();
        if (!repeat) {
          onConfirm();
        }
      } else if (key !== ' ' && isTypedCharacter(event)) {
        onCancel();
      }
    };
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  }, [isEnabled, onConfirm, onCancel]);
}
