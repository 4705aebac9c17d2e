import { i18n } from '@shared/lib/i18n/i18n';

/** Returns the title on one line, or a placeholder when there is none. */
import type { MapSummary } from '../api/types';

export function getDisplayTitle({ title, isUnreadable }: MapSummary): string {
  return (
    title.replace(/\s+/g, ' ').trim() ||
    i18n.t(isUnreadable ? 'library:card.unreadableTitle' : 'common:untitledMap')
  );
}
