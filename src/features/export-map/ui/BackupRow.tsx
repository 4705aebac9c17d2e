import { useTranslation } from 'react-i18next';

import { selectSettings } from '@entities/settings/model/settingsSlice';
import { useDateFormat } from '@shared/lib/i18n/useDateFormat';
import { useAppSelector } from '@shared/lib/store/hooks';
import { ListRow } from '@shared/ui/ListRow';

import { useBackup } from '../model/useBackup';

export function BackupRow() {
  const { t } = useTranslation(['transfer', 'browser']);
  const { formatRelativeTime } = useDateFormat();
  const { lastBackupTime } = useAppSelector(selectSettings);
  const { backUpMaps, isBackingUp, progress } = useBackup();

  return (
    <ListRow
      icon="archive"
      title={t('backup.title')}
      description={
        lastBackupTime
          ? t('browser:lastBackup', {
              time: formatRelativeTime(lastBackupTime),
            })
          : t('backup.description')
      }
      value={
        isBackingUp
          ? t('backup.progress', { percentage: Math.round(progress * 100) })
          : undefined
      }
      onPress={backUpMaps}
    />
  );
}
