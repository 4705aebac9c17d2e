import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@shared/lib/store/hooks';
import { showToast } from '@shared/ui/showToast';

export function useBackup() {
  const { t } = useTranslation('transfer');
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<number | null>(null);
  const isBackingUp = progress !== null;

  const runBackup = async () => {
    setProgress(0);
    try {
      const { shareBackup } = await import('./shareBackup');
      const { mapCount, skippedMapCount } = await dispatch(
        shareBackup(setProgress),
      );
      if (skippedMapCount > 0) {
        showToast({
          message: t('backup.skipped', { count: skippedMapCount }),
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
