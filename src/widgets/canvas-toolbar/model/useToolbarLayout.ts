import { hasHardwareKeyboard } from '@shared/lib/keyboard/hasHardwareKeyboard';

import { useHasSingleRow } from './useHasSingleRow';

/**
 * A phone's bar is docked to the bottom edge, and the others float. The actions
 * of the selection are beside it, except on a desktop, where a menu that follows
 * every arrow key and click would hide the next target.
 */
export function useToolbarLayout(): 'phone' | 'tablet' | 'desktop' {
  if (!useHasSingleRow()) {
    return 'phone';
  }
  return hasHardwareKeyboard() ? 'desktop' : 'tablet';
}
