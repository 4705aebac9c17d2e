import { useScheduledValue } from '@shared/lib/hooks/useScheduledValue';

import { requestDrawnFrame } from '../lib/renderers/pendingScenes';

/** Follows `value` once the map is drawn, which can be some frames after its render. */
export function useValueAfterDraw<Value>(value: Value): Value | undefined {
  return useScheduledValue(value, requestDrawnFrame);
}
