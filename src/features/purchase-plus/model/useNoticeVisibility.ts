import { useState } from 'react';

/**
 * A notice is visible only if it was due when its component mounted, so one
 * that becomes due later never interrupts drawing or typing.
 */
export function useNoticeVisibility(isDue: boolean) {
  const [isOpen, setIsOpen] = useState(isDue);

  return { isOpen: isOpen && isDue, closeNotice: () => setIsOpen(false) };
}
