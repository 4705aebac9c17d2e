import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapSummary } from '@entities/map/api/types';
import { type Notebook, pickNotebookColor } from '@entities/map/lib/notebooks';
import { selectNotebooks } from '@entities/map/model/notebookSelectors';
import { NotebookIcon } from '@entities/map/ui/NotebookIcon';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { Dialog } from '@shared/ui/Dialog';
import { Icon } from '@shared/ui/Icon';
import { showToast } from '@shared/ui/showToast';
import { YStack } from '@shared/ui/Stacks';

import { moveMaps } from '../model/notebookThunks';
import { DestinationRow } from './DestinationRow';
import { NotebookDialog } from './NotebookDialog';

type Props = {
  summaries: readonly MapSummary[];
  onMove: () => void;
  onClose: () => void;
};

export function MoveDialog({ summaries, onMove, onClose }: Props) {
  const { t } = useTranslation(['library', 'common']);
  const dispatch = useAppDispatch();
  const notebooks = useAppSelector(selectNotebooks);
  const [isCreating, setIsCreating] = useState(false);
  const containsAllMaps = (name?: string) =>
    summaries.every(({ map }) => map?.notebookName === name);

  const moveTo = (notebook: Notebook | null) => {
    onClose();
    onMove();
    void dispatch(
      moveMaps(
        summaries.map(({ id }) => id),
        notebook,
      ),
    );
    const count = summaries.length;
    showToast({
      message: notebook
        ? t('notebooks.moved', { count, name: notebook.name })
        : t('notebooks.movedOut', { count }),
    });
  };

  if (isCreating) {
    return (
      <NotebookDialog
        title={t('notebooks.new')}
        submitLabel={t('notebooks.create')}
        initialValue={{ name: '', color: pickNotebookColor(notebooks) }}
        onSubmit={moveTo}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      isOpen
      title={t('notebooks.move')}
      onClose={onClose}
      actions={
        <Button variant="ghost" label={t('common:cancel')} onPress={onClose} />
      }
    >
      <YStack marginHorizontal={-10}>
        <DestinationRow
          label={t('notebooks.new')}
          icon={<Icon name="plus" size={22} />}
          onPress={() => setIsCreating(true)}
        />
        {notebooks.map(notebook => (
          <DestinationRow
            key={notebook.name}
            label={notebook.name}
            detail={t('mapCount', { count: notebook.mapCount })}
            icon={<NotebookIcon color={notebook.color} size={28} />}
            isCurrent={containsAllMaps(notebook.name)}
            onPress={() => moveTo(notebook)}
          />
        ))}
        {!containsAllMaps(undefined) && (
          <DestinationRow
            label={t('notebooks.none')}
            icon={<Icon name="minus-circle" size={22} />}
            onPress={() => moveTo(null)}
          />
        )}
      </YStack>
    </Dialog>
  );
}
