import { getEarliestReviewDay, type ReviewState } from './reviewStates';

/**
 * Gives the count of due nodes on any day. Its size depends on the number of
 * distinct dates, and not on the number of nodes.
 */
export type DueCalendar = {
  scheduledCount: number;
  /** By how much the count changes on each day. It starts at `scheduledCount`. */
  deltas: [day: number, delta: number][];
};

export type StateChange = { before?: ReviewState; after?: ReviewState };

/** Returns `undefined` when no node remains on the schedule. */
export function updateDueCalendar(
  calendar: DueCalendar | undefined,
  changes: readonly StateChange[],
): DueCalendar | undefined {
  const deltas = new Map(calendar?.deltas);
  let scheduledCount = calendar?.scheduledCount ?? 0;
  const addDelta = (day: number, delta: number) =>
    deltas.set(day, (deltas.get(day) ?? 0) + delta);
  const addState = (state: ReviewState | undefined, sign: 1 | -1) => {
    if (state) {
      scheduledCount += sign;
      addDelta(Math.min(getEarliestReviewDay(state), state.dueDay), -sign);
      addDelta(state.dueDay, sign);
    }
  };
  for (const { before, after } of changes) {
    addState(before, -1);
    addState(after, 1);
  }
  return scheduledCount > 0
    ? {
        scheduledCount,
        deltas: [...deltas]
          .filter(([, delta]) => delta !== 0)
          .sort(([firstDay], [secondDay]) => firstDay - secondDay),
      }
    : undefined;
}

export function countDueNodes(
  { scheduledCount, deltas }: DueCalendar,
  day: number,
): number {
  return deltas.reduce(
    (count, [deltaDay, delta]) => (deltaDay <= day ? count + delta : count),
    scheduledCount,
  );
}

/** Returns the first day from `startDay` on which a node is due. */
export function findNextDueDay(
  calendar: DueCalendar,
  startDay: number,
): number {
  return (
    [startDay, ...calendar.deltas.map(([day]) => day)].find(
      day => day >= startDay && countDueNodes(calendar, day) > 0,
    ) ?? startDay
  );
}
