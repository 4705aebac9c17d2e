import { useEffect } from 'react';

import { selectDocument } from '@entities/map/model/documentSlice';
import { i18n } from '@shared/lib/i18n/i18n';
import { useAppStore } from '@shared/lib/store/hooks';
import { showToast } from '@shared/ui/showToast';

/** Shows a toast when the focus ends because node `focusRootId` was deleted. */
export function useDeletionNotice(focusRootId: string | undefined): void {
  const store = useAppStore();

  useEffect(
    () => () => {
      const nodes = selectDocument(store.getState())?.nodes;
      if (focusRootId && nodes?.get(focusRootId)?.deletedAt) {
        showToast({ message: i18n.t('presentation:focus.deleted') });
      }
    },
    [focusRootId, store],
  );
}
