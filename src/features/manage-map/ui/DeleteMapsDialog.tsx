import { useTranslation } from 'react-i18next';

import { TOMBSTONE_RETENTION_DAYS } from '@abstract/records/limits';
import type { MapSummary } from '@entities/map/api/types';
import { getDisplayTitle } from '@entities/map/lib/getDisplayTitle';
import { deleteMap, restoreMap } from '@entities/map/model/libraryThunks';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { ConfirmDialog } from '@shared/ui/ConfirmDialog';
import { showToast } from '@shared/ui/showToast';

type Props = {
  summaries: readonly MapSummary[];
  onDelete?: () => void;
  onClose: () => void;
};

export function DeleteMapsDialog({ summaries, onDelete, onClose }: Props) {
  const { t } = useTranslation(['library', 'common']);
  const dispatch = useAppDispatch();
  const count = summaries.length;
  const readableSummaries = summaries.filter(
    ({ isUnreadable }) => !isUnreadable,
  );
  const [firstSummary] = readableSummaries;
  const unreadableCount = count - readableSummaries.length;
  const sentences = [
    firstSummary &&
      t(count > 1 ? 'delete.countMessage' : 'delete.message', {
        title: getDisplayTitle(firstSummary),
        dayCount: TOMBSTONE_RETENTION_DAYS,
      }),
    unreadableCount > 0 &&
      (count > 1
        ? t('delete.unreadableCount', { count: unreadableCount })
        : t('delete.unreadableMessage')),
  ];

  const confirmDeletion = () => {
    onClose();
    onDelete?.();
    const mapIds = summaries.map(({ id }) => id);
    const deletion = dispatch(deleteMap(...mapIds));
    if (firstSummary) {
      showToast({
        message:
          count > 1
            ? t('delete.countDone', { mapCount: count })
            : t('delete.done'),
        action: {
          label: t('common:undo'),
          onPress: () =>
            void deletion.then(() => dispatch(restoreMap(...mapIds))),
        },
      });
    }
  };

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={
        count > 1
          ? t('delete.countTitle', { mapCount: count })
          : t('delete.title')
      }
      message={sentences.filter(Boolean).join('\n')}
      confirmLabel={t('common:delete')}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
