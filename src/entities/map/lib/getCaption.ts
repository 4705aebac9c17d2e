import type { MapSortOrder } from '@shared/config/mapSortOrders';
import { formatRelativeTime } from '@shared/lib/i18n/formatDate';
import { getLanguage, i18n } from '@shared/lib/i18n/i18n';

import type { MapSummary } from '../api/types';
import { getSortTimestamp } from './sortSummaries';

/** For example, `prefix` "Pinned · Travel · " and `status` "Yesterday". */
export type Caption = { prefix: string; status: string };

const SEPARATOR = ' ·\u00A0';

export function getCaption(
  summary: MapSummary,
  currentTime: number,
  sortOrder: MapSortOrder = 'updated',
): Caption {
  const t = i18n.getFixedT(null, 'library');
  const { map, isUnreadable, isLoading, isArriving } = summary;
  return {
    prefix: [map?.isPinned && t('card.pinned'), map?.notebookName]
      .map(part => (part ? part + SEPARATOR : ''))
      .join(''),
    status:
      (isUnreadable && t('card.unreadable')) ||
      (isLoading && t('card.downloading')) ||
      (isArriving && t('card.arriving')) ||
      formatRelativeTime(
        getSortTimestamp(summary, sortOrder),
        getLanguage(),
        currentTime,
      ),
  };
}
