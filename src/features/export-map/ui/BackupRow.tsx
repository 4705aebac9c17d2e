import { useTranslation } from 'react-i18next';

import { ListRow } from '@shared/ui/ListRow';

import { useBackup } from '../model/useBackup';

export function BackupRow() {
  const { t } = useTranslation('transfer');
  const { backUpMaps, isBackingUp, progress } = useBackup();

  return (
    <ListRow
      icon="archive"
      title={t('backup.title')}
      description={t('backup.description')}
      value={
        isBackingUp
          ? t('backup.progress', { percentage: Math.round(progress * 100) })
          : undefined
      }
      onPress={backUpMaps}
    />
  );
}
