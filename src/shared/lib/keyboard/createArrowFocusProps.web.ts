import type { KeyboardEvent } from 'react';

/** Returns props that move focus among descendants whose role starts with `itemRole`. */
export function createArrowFocusProps(itemRole: 'menuitem' | 'radio'): object {
  return {
    onKeyDown: (event: KeyboardEvent<HTMLElement>) => {
      const items = [
        ...event.currentTarget.querySelectorAll<HTMLElement>(
          `[role^="${itemRole}"]:not(:disabled)`,
        ),
      ];
      const index = items.findIndex(item => item === document.activeElement);
      const nextIndex = {
        ArrowDown: index + 1,
        ArrowRight: index + 1,
        ArrowUp: index - 1,
        ArrowLeft: index - 1,
        Home: 0,
        End: -1,
      }[event.key];
      if (nextIndex !== undefined) {
        event.preventDefault();
        items.at(nextIndex % items.length)?.focus();
      }
    },
  };
}
