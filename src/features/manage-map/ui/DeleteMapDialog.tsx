import { useTranslation } from 'react-i18next';

import { TOMBSTONE_RETENTION_DAYS } from '@abstract/records/limits';
import type { MapSummary } from '@entities/map/api/types';
import { deleteMap, restoreMap } from '@entities/map/model/libraryThunks';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { ConfirmDialog } from '@shared/ui/ConfirmDialog';
import { showToast } from '@shared/ui/showToast';

import { getDisplayTitle } from '../lib/getDisplayTitle';

type Props = { summary: MapSummary; onClose: () => void };

export function DeleteMapDialog({ summary, onClose }: Props) {
  const { t } = useTranslation(['library', 'common']);
  const dispatch = useAppDispatch();

  const confirmDeletion = () => {
    onClose();
    const deletion = dispatch(deleteMap(summary.id));
    if (!summary.isUnreadable) {
      showToast({
        message: t('delete.done'),
        action: {
          label: t('common:undo'),
          onPress: () =>
            void deletion.then(() => dispatch(restoreMap(summary.id))),
        },
      });
    }
  };

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('delete.title')}
      message={
        summary.isUnreadable
          ? t('delete.unreadableMessage')
          : t('delete.message', {
              title: getDisplayTitle(summary),
              dayCount: TOMBSTONE_RETENTION_DAYS,
            })
      }
      confirmLabel={t('common:delete')}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
