import { useState } from 'react';

import { selectHasSelection } from '@entities/editor/model/selectionSelectors';
import { useValueAfterDraw } from '@entities/scene/model/useValueAfterDraw';
import { useAppSelector } from '@shared/lib/store/hooks';

/**
 * Moving the focus forces a layout, so it waits for the first frame. Fast typing
 * can postpone that render, so the first selection also ends the wait.
 */
export function useCanTakeFocus(hasMap: boolean): boolean {
  const isPainted = useValueAfterDraw(hasMap);
  const [hadSelection, setHadSelection] = useState(false);
  const hasFirstSelection = useAppSelector(
    state => !hadSelection && selectHasSelection(state),
  );
  if (hasFirstSelection) {
    setHadSelection(true);
  }
  return !!isPainted || hadSelection;
}
