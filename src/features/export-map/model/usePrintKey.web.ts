import { useEffect, useEffectEvent } from 'react';

import { formatKeyPress } from '@shared/lib/keyboard/formatKeyPress';

/** The editor's keys do not reach a dialog, where Mod+P would print the window. */
export function usePrintKey(onPrint?: () => void): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (formatKeyPress(event) === 'Mod+p') {
      event.preventDefault();
      event.stopImmediatePropagation();
      if (!event.repeat) {
        onPrint?.();
      }
    }
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
}
