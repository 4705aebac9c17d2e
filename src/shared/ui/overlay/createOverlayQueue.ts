import { createEmitter } from '@shared/lib/createEmitter';

type QueueEntry = { id: string; isNotice: boolean };

export type OverlayQueue = ReturnType<typeof createOverlayQueue>;

/**
 * Orders the open overlays. One that the user opened is shown at once, above
 * the others. Notices wait until none of those is open, and are shown one at a
 * time, oldest first.
 */
export function createOverlayQueue() {
  const { emit, subscribe } = createEmitter();
  let entries: QueueEntry[] = [];

  return {
    subscribe,
    /** Returns the function that removes `entry`. */
    addEntry: (entry: QueueEntry) => {
      entries = [...entries, entry];
      emit();
      return () => {
        entries = entries.filter(otherEntry => otherEntry !== entry);
        emit();
      };
    },
    getVisibleNoticeId: (): string | undefined =>
      entries.every(entry => entry.isNotice) ? entries[0]?.id : undefined,
  };
}
