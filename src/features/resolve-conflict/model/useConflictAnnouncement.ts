import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';

import { selectConflicts } from './conflictSelectors';
import { announceConflicts } from './conflictThunks';

/** While two devices type in one label, each note is soon replaced by the next. */
const SETTLING_DELAY_MS = 1000;

const selectConflictKey = (state: RootState) =>
  state.openMap.draftElement
    ? ''
    : selectConflicts(state)
        .map(({ id }) => id)
        .join();

export function useConflictAnnouncement(): void {
  const dispatch = useAppDispatch();
  const conflictKey = useAppSelector(selectConflictKey);

  useEffect(() => {
    if (!conflictKey) {
      return;
    }
    let frame = 0;
    const timeout = setTimeout(() => {
      // A hidden tab gets no frames, so it leaves this to a visible one.
      frame = requestAnimationFrame(() => void dispatch(announceConflicts()));
    }, SETTLING_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      cancelAnimationFrame(frame);
    };
  }, [conflictKey, dispatch]);
}
