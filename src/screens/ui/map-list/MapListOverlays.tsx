import { useTranslation } from 'react-i18next';

import { settingsActions } from '@entities/settings/model/settingsSlice';
import { DeleteMapsDialog } from '@features/manage-map/ui/DeleteMapsDialog';
import { MapActionsMenu } from '@features/manage-map/ui/MapActionsMenu';
import { TemplateSheet } from '@features/manage-map/ui/TemplateSheet';
import { MoveDialog } from '@features/manage-notebook/ui/MoveDialog';
import { NotebookMenu } from '@features/manage-notebook/ui/NotebookMenu';
import {
  MAP_SORT_ORDERS,
  type MapSortOrder,
} from '@shared/config/mapSortOrders';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { Menu } from '@shared/ui/Menu';

import type { ListOverlay } from './types';
import type { MapSelection } from './useMapSelection';

type Props = {
  overlay: ListOverlay | null;
  selection: MapSelection;
  sortOrder: MapSortOrder;
  onChange: (overlay: ListOverlay | null) => void;
  onRevealMap: (mapId: string) => void;
};

export function MapListOverlays({
  overlay,
  selection,
  sortOrder,
  onChange,
  onRevealMap,
}: Props) {
  const { t } = useTranslation('library');
  const dispatch = useAppDispatch();
  const closeOverlay = () => onChange(null);

  return (
    <>
      <MapActionsMenu
        target={overlay?.kind === 'mapMenu' ? overlay : null}
        onMove={summary => onChange({ kind: 'move', summaries: [summary] })}
        onSelect={selection.toggleMap}
        onReveal={onRevealMap}
        onClose={closeOverlay}
      />
      <NotebookMenu
        target={overlay?.kind === 'notebookMenu' ? overlay : null}
        onClose={closeOverlay}
      />
      {overlay?.kind === 'sortMenu' && (
        <Menu
          anchor={overlay.anchor}
          label={t('sort.action')}
          items={MAP_SORT_ORDERS.map(mapSortOrder => ({
            label: t(`sort.${mapSortOrder}`),
            isChecked: mapSortOrder === sortOrder,
            onSelect: () =>
              dispatch(settingsActions.updateSettings({ mapSortOrder })),
          }))}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'move' && (
        <MoveDialog
          summaries={overlay.summaries}
          onMove={selection.endSelection}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'delete' && (
        <DeleteMapsDialog
          summaries={overlay.summaries}
          onDelete={selection.endSelection}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'templates' && (
        <TemplateSheet onClose={closeOverlay} />
      )}
    </>
  );
}
