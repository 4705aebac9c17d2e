import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapSummary } from '@entities/map/api/types';
import { getDisplayTitle } from '@entities/map/lib/getDisplayTitle';
import { selectMapSummary } from '@entities/map/model/librarySlice';
import { updateMapRecords } from '@entities/map/model/libraryThunks';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Menu } from '@shared/ui/Menu';
import type { MenuAnchor, MenuItem } from '@shared/ui/menuTypes';

import { duplicateWithTitle } from '../model/duplicateWithTitle';
import { DeleteMapsDialog } from './DeleteMapsDialog';
import { RenameMapDialog } from './RenameMapDialog';

type Props = {
  target: { mapId: string; anchor: MenuAnchor } | null;
  onClose: () => void;
  onMove: (summary: MapSummary) => void;
  onSelect: (mapId: string) => void;
  /** Called for a card that has appeared in another position. */
  onReveal: (mapId: string) => void;
};

export function MapActionsMenu({
  target,
  onClose,
  onMove,
  onSelect,
  onReveal,
}: Props) {
  const { t } = useTranslation(['library', 'common']);
  const dispatch = useAppDispatch();
  const targetSummary = useAppSelector(
    state => target && selectMapSummary(state, target.mapId),
  );
  const [renameTarget, setRenameTarget] = useState<MapSummary | null>(null);
  const [deleteTarget, setDeleteTarget] = useState<MapSummary | null>(null);

  const listItems = (summary: MapSummary): MenuItem[] => {
    const isDisabled = summary.isUnreadable || summary.isLoading;
    const { id, map } = summary;
    const isPinned = map?.isPinned ?? false;
    return [
      {
        label: t('rename.action'),
        icon: 'edit-2',
        isDisabled,
        onSelect: () => setRenameTarget(summary),
      },
      {
        label: t('duplicate.action'),
        icon: 'copy',
        isDisabled,
        onSelect: () =>
          void dispatch(duplicateWithTitle(summary)).then(
            copyId => copyId && onReveal(copyId),
          ),
      },
      {
        label: t(isPinned ? 'unpin' : 'pin'),
        icon: 'bookmark',
        isDisabled,
        onSelect: () =>
          void dispatch(
            updateMapRecords([id], () => ({ isPinned: !isPinned })),
          ).then(() => isPinned || onReveal(id)),
      },
      {
        label: t('notebooks.move'),
        icon: 'book',
        isDisabled,
        onSelect: () => onMove(summary),
      },
      {
        label: t('selection.start'),
        icon: 'check-circle',
        onSelect: () => onSelect(id),
      },
      {
        label: t('common:delete'),
        icon: 'trash-2',
        isDestructive: true,
        hasSeparator: true,
        onSelect: () => setDeleteTarget(summary),
      },
    ];
  };

  return (
    <>
      {target && targetSummary?.deletedAt === null && (
        <Menu
          anchor={target.anchor}
          label={t('card.actions', { title: getDisplayTitle(targetSummary) })}
          items={listItems(targetSummary)}
          onClose={onClose}
        />
      )}
      {renameTarget && (
        <RenameMapDialog
          summary={renameTarget}
          onClose={() => setRenameTarget(null)}
        />
      )}
      {deleteTarget && (
        <DeleteMapsDialog
          summaries={[deleteTarget]}
          onClose={() => setDeleteTarget(null)}
        />
      )}
    </>
  );
}
