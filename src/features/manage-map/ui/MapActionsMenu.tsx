import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapSummary } from '@entities/map/api/types';
import { selectMapSummary } from '@entities/map/model/librarySlice';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Menu } from '@shared/ui/Menu';
import type { MenuAnchor, MenuItem } from '@shared/ui/menuTypes';

import { getDisplayTitle } from '../lib/getDisplayTitle';
import { duplicateWithTitle } from '../model/duplicateWithTitle';
import { DeleteMapDialog } from './DeleteMapDialog';
import { RenameMapDialog } from './RenameMapDialog';

export type MapMenuTarget = { mapId: string; anchor: MenuAnchor };

type Props = {
  target: MapMenuTarget | null;
  onClose: () => void;
  onDuplicate: () => void;
};

export function MapActionsMenu({ target, onClose, onDuplicate }: Props) {
  const { t } = useTranslation(['library', 'common']);
  const dispatch = useAppDispatch();
  const targetSummary = useAppSelector(
    state => target && selectMapSummary(state, target.mapId),
  );
  const [renameTarget, setRenameTarget] = useState<MapSummary | null>(null);
  const [deleteTarget, setDeleteTarget] = useState<MapSummary | null>(null);

  const listItems = (summary: MapSummary): MenuItem[] => {
    const isDisabled = summary.isUnreadable || summary.isLoading;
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
          void dispatch(duplicateWithTitle(summary)).then(onDuplicate),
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
        <DeleteMapDialog
          summary={deleteTarget}
          onClose={() => setDeleteTarget(null)}
        />
      )}
    </>
  );
}
