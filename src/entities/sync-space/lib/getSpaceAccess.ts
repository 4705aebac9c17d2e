import type { SpaceDeadlines } from '@abstract/spaces/types';

import type { SpaceAccess } from '../model/types';

/** The access that the rules grant at `time`, in epoch milliseconds. */
export function getSpaceAccess(
  { writableUntil, readableUntil }: SpaceDeadlines,
  time: number,
): SpaceAccess {
  if (time < (writableUntil ?? Infinity)) {
    return 'readWrite';
  }
  return time < (readableUntil ?? Infinity) ? 'readOnly' : 'hidden';
}
