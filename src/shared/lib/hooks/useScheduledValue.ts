import { startTransition, useEffect, useState } from 'react';

/** Calls `callback` later, and returns the function that cancels the call. */
export type Scheduler = (callback: () => void) => () => void;

/** Follows `value` in a transition, at the time that `scheduleUpdate` chooses. */
export function useScheduledValue<Value>(
  value: Value,
  scheduleUpdate: Scheduler,
): Value | undefined {
  const [scheduledValue, setScheduledValue] = useState<Value>();

  useEffect(
    () => scheduleUpdate(() => startTransition(() => setScheduledValue(value))),
    [scheduleUpdate, value],
  );

  return scheduledValue;
}
