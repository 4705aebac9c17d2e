import { useLayoutEffect } from 'react';

import type { ScreenProps } from '@shared/config/routes';
import { i18n } from '@shared/lib/i18n/i18n';
import { useAppSelector } from '@shared/lib/store/hooks';
import { showToast } from '@shared/ui/showToast';

/** Switches to the copy of an open map that another device has purged. */
export function useReplacementMap(
  navigation: ScreenProps<'Editor'>['navigation'],
): void {
  const mapId = useAppSelector(state => state.openMap.replacementMapId);

  useLayoutEffect(() => {
    if (mapId) {
      navigation.replaceParams({ mapId });
      showToast({ message: i18n.t('storage:mapKept') });
    }
  }, [mapId, navigation]);
}
