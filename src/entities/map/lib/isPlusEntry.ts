import { hasPlusPaper, isPlusDecoration } from '@abstract/records/plusContent';
import type { RecordEntry } from '@abstract/records/types';

/** True when only a space that allows Plus content accepts the record. */
export function isPlusEntry({ collection, record }: RecordEntry): boolean {
  return (
    (collection === 'maps' && hasPlusPaper(record)) ||
    (collection === 'decorations' && isPlusDecoration(record))
  );
}
