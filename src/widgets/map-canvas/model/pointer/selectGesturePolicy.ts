import { selectToolOptions } from '@entities/editor/model/editorSlice';
import type { RootState } from '@shared/lib/store/types';

import { selectToolHandler } from '../tools/selectToolHandler';
import type { GesturePolicy } from './types';

/** Three frames. An idle JavaScript thread answers within one. */
const PAN_TIMEOUT_MS = 50;

export function selectGesturePolicy(state: RootState): GesturePolicy {
  const { dragThreshold, hasPalmRejection, pansOnPaper, startDrag } =
    selectToolHandler(state);
  const panTimeoutMs = pansOnPaper ? PAN_TIMEOUT_MS : null;
  return {
    dragThreshold,
    rejectsPalm:
      !!hasPalmRejection && selectToolOptions(state).touchMode === 'pan',
    panTimeoutMs: startDrag ? panTimeoutMs : 0,
  };
}
