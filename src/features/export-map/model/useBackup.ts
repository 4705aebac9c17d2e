import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapSummary } from '@entities/map/api/types';
import { getDisplayTitle } from '@entities/map/lib/getDisplayTitle';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { showToast } from '@shared/ui/showToast';

/** Without `selection`, backs up every map. */
export function useBackup(selection?: readonly MapSummary[]) {
  const { t } = useTranslation(['transfer', 'storage', 'photos']);
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<number | null>(null);
  const isBackingUp = progress !== null;

  const runBackup = async () => {
    setProgress(0);
    try {
      const { shareBackup } = await import('./shareBackup');
      const result = await dispatch(shareBackup(setProgress, selection));
      if (!result) {
        return;
      }
      const { mapCount, skippedMaps, missingImageCount } = result;
      if (skippedMaps.length > 0) {
        const titles = skippedMaps
          .map(summary =>
            t('storage:quotedTitle', { title: getDisplayTitle(summary) }),
          )
          .join(t('storage:titleSeparator'));
        showToast({
          message: t('storage:backupSkipped', {
            count: skippedMaps.length,
            titles,
          }),
          tone: 'error',
        });
      } else if (missingImageCount > 0) {
        showToast({
          message: t('photos:leftOut', { count: missingImageCount }),
          tone: 'error',
        });
      } else {
        showToast({
          message:
            mapCount > 0
              ? t('backup.completed', { count: mapCount })
              : t('backup.empty'),
        });
      }
    } catch {
      showToast({ message: t('backup.failed'), tone: 'error' });
    } finally {
      setProgress(null);
    }
  };

  const backUpMaps = () => {
    if (!isBackingUp) {
      void runBackup();
    }
  };

  return { backUpMaps, isBackingUp, progress: progress ?? 0 };
}
