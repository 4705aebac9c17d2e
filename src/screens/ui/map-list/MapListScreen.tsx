import { useCallback, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapSummary } from '@entities/map/api/types';
import { libraryActions } from '@entities/map/model/librarySlice';
import { NewMapButton } from '@features/manage-map/ui/NewMapButton';
import { ReviewChip } from '@features/review-map/ui/ReviewChip';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { createKeyDownProps } from '@shared/lib/keyboard/createKeyDownProps';
import { useAppDispatch } from '@shared/lib/store/hooks';
import type { MenuAnchor } from '@shared/ui/menuTypes';
import { ScreenFrame } from '@shared/ui/ScreenFrame';
import { Box } from '@shared/ui/Stacks';
import {
  getGridMetrics,
  GRID_MAX_WIDTH,
} from '@widgets/map-grid/lib/computeGridLayout';
import { LibraryGate } from '@widgets/map-grid/ui/LibraryGate';
import { MapGrid, type MapGridHandle } from '@widgets/map-grid/ui/MapGrid';
import { MapThumbnail } from '@widgets/map-grid/ui/MapThumbnail';
import { NotebookShelf } from '@widgets/notebook-shelf/ui/NotebookShelf';

import { EmptyLibrary } from './EmptyLibrary';
import { MapListBanners } from './MapListBanners';
import { MapListHeader } from './MapListHeader';
import { MapListToolbar } from './MapListToolbar';
import type { ListOverlay } from './types';
import { useAndroidBack } from './useAndroidBack';
import { useEditorNavigation } from './useEditorNavigation';
import { useEditorPreload } from './useEditorPreload';
import { useLaunchMapIds } from './useLaunchMapIds';
import { useListContent } from './useListContent';
import { useListTools } from './useListTools';
import { useMapSelection } from './useMapSelection';

/** Lets the last row scroll clear of the floating buttons, or of the selection bar. */
const BOTTOM_PADDING = { buttons: 88, selectionBar: 136 };

const renderThumbnail = (summary: MapSummary) => (
  <MapThumbnail key={summary.id} summary={summary} flex={1} />
);

export function MapListScreen() {
  const dispatch = useAppDispatch();
  const safeArea = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const content = useListContent();
  const { summaries, visibleSummaries, notebooks, openNotebook, sortOrder } =
    content;
  const selection = useMapSelection(visibleSummaries);
  const gridRef = useRef<MapGridHandle>(null);
  const [overlay, setOverlay] = useState<ListOverlay | null>(null);
  const [query, setQuery] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const search =
    summaries.length > 0 ? { query, isFocused, setQuery, setIsFocused } : null;
  const isSearching = !!search && query.trim() !== '';
  const isSelecting = selection.ids !== null;
  const tools = useListTools(
    isFocused || isSearching || isSelecting || !!overlay,
  );

  const openEditor = useEditorNavigation();
  const openMap = useCallback(
    (mapId: string) => openEditor({ mapId }),
    [openEditor],
  );
  const openMapMenu = useCallback(
    (mapId: string, anchor: MenuAnchor) =>
      setOverlay({ kind: 'mapMenu', mapId, anchor }),
    [],
  );
  useEditorPreload();
  useLaunchMapIds(content);
  useAndroidBack(!!openNotebook, () =>
    dispatch(libraryActions.openNotebook(null)),
  );
  useAndroidBack(isSelecting, selection.endSelection);
  useAndroidBack(isSearching, () => setQuery(''));

  const newMapButton = (
    <NewMapButton
      isFloating={!isWide}
      onOpenTemplates={() => setOverlay({ kind: 'templates' })}
    />
  );
  const escapeProps = createKeyDownProps(({ key }) => {
    if (key === 'Escape' && !overlay) {
      selection.endSelection();
    }
    return false;
  });

  return (
    <ScreenFrame paddingTop={0} {...escapeProps}>
      <MapListHeader
        chip={<ReviewChip />}
        search={search}
        actions={isWide && newMapButton}
      />
      <MapListBanners />
      <Box flex={1} display={isSearching ? 'none' : 'flex'}>
        <Box
          position="absolute"
          right={16}
          bottom={safeArea.bottom + 16}
          left={16}
          zIndex={1}
          alignItems="flex-end"
          pointerEvents="box-none"
        >
          {isSelecting
            ? tools && (
                <tools.MapSelectionBar
                  selection={selection}
                  onOpenOverlay={setOverlay}
                />
              )
            : !isWide && newMapButton}
        </Box>
        <MapGrid
          ref={gridRef}
          summaries={visibleSummaries}
          notebooks={notebooks}
          sortOrder={sortOrder}
          selectedIds={selection.ids}
          bottomInset={
            safeArea.bottom +
            BOTTOM_PADDING[isSelecting ? 'selectionBar' : 'buttons']
          }
          header={
            <>
              {notebooks.length > 0 && (
                <NotebookShelf
                  notebooks={notebooks}
                  openNotebook={openNotebook}
                  maxWidth={GRID_MAX_WIDTH}
                  padding={getGridMetrics(isWide).padding}
                  onOpenMenu={(notebook, anchor) =>
                    setOverlay({ kind: 'notebookMenu', notebook, anchor })
                  }
                />
              )}
              <MapListToolbar
                notebook={openNotebook}
                mapCount={visibleSummaries.length}
                isSelecting={isSelecting}
                onToggleSelecting={selection.toggleSelecting}
                onOpenOverlay={setOverlay}
                onOpenMap={openMap}
              />
            </>
          }
          emptyContent={
            <LibraryGate>
              <EmptyLibrary />
            </LibraryGate>
          }
          onPress={isSelecting ? selection.toggleMap : openMap}
          onOpenMenu={openMapMenu}
        />
      </Box>
      {tools && search && (
        <tools.SearchResults
          search={search}
          summaries={summaries}
          bottomInset={safeArea.bottom}
          renderThumbnail={renderThumbnail}
          onOpen={openEditor}
        />
      )}
      {tools && (
        <tools.MapListOverlays
          overlay={overlay}
          selection={selection}
          sortOrder={sortOrder}
          onChange={setOverlay}
          onRevealMap={mapId => gridRef.current?.revealMap(mapId)}
        />
      )}
    </ScreenFrame>
  );
}
