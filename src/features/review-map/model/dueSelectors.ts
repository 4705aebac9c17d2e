import { createSelector } from '@reduxjs/toolkit';

import { countDueNodes, findNextDueDay } from '@abstract/records/dueCalendar';
import { selectMapSummaries } from '@entities/map/model/librarySlice';
import type { RootState } from '@shared/lib/store/types';

const selectDay = (_state: RootState, day: number) => day;

const selectCalendars = createSelector(selectMapSummaries, summaries =>
  summaries.flatMap(({ id, dueCalendar, isLoading, isUnreadable }) =>
    dueCalendar && !isLoading && !isUnreadable ? { id, dueCalendar } : [],
  ),
);

export function selectDueMapIds(state: RootState, day: number): string[] {
  return selectCalendars(state)
    .filter(({ dueCalendar }) => countDueNodes(dueCalendar, day) > 0)
    .map(({ id }) => id);
}

export const selectDueCount = createSelector(
  [selectCalendars, selectDay],
  (calendars, day) =>
    calendars.reduce(
      (count, { dueCalendar }) => count + countDueNodes(dueCalendar, day),
      0,
    ),
);

/** `Infinity` when no node of any map is scheduled. */
export const selectNextDueDay = createSelector(
  [selectCalendars, selectDay],
  (calendars, day) =>
    Math.min(
      ...calendars.map(({ dueCalendar }) => findNextDueDay(dueCalendar, day)),
    ),
);
