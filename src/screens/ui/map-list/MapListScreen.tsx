import { useCallback, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ElementReference } from '@abstract/records/tree';
import { selectMapSummaries } from '@entities/map/model/librarySlice';
import { NewMapButton } from '@features/manage-map/ui/NewMapButton';
import { useSearchIndex } from '@features/search-maps/model/useSearchIndex';
import { SearchField } from '@features/search-maps/ui/SearchField';
import { SearchResults } from '@features/search-maps/ui/SearchResults';
import { useFocusedSelector } from '@shared/lib/hooks/useFocusedSelector';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { ScreenFrame } from '@shared/ui/ScreenFrame';
import { Box } from '@shared/ui/Stacks';
import { LibraryGate } from '@widgets/map-grid/ui/LibraryGate';
import { MapGrid } from '@widgets/map-grid/ui/MapGrid';

import { EmptyLibrary } from './EmptyLibrary';
import { MapListHeader } from './MapListHeader';
import { useEditorNavigation } from './useEditorNavigation';
import { useEditorPreload } from './useEditorPreload';

/** Lets the last row scroll clear of the floating button. */
const LIST_BOTTOM_PADDING = 88;

export function MapListScreen() {
  const safeArea = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const summaries = useFocusedSelector(selectMapSummaries);
  const [query, setQuery] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const hasMaps = summaries.length > 0;
  const isSearching = hasMaps && query.trim() !== '';
  const searchIndex = useSearchIndex(summaries, isSearchFocused || isSearching);
  const bottomInset = safeArea.bottom + LIST_BOTTOM_PADDING;
  const openEditor = useEditorNavigation();
  const openMap = useCallback(
    (mapId: string) => openEditor({ mapId }),
    [openEditor],
  );
  const openSearchResult = useCallback(
    (mapId: string, focus?: ElementReference) =>
      openEditor({ mapId, focus, query: focus && query }),
    [openEditor, query],
  );
  useEditorPreload();

  return (
    <ScreenFrame>
      <MapListHeader
        onOpenMap={openMap}
        searchField={
          hasMaps && (
            <SearchField
              query={query}
              onChange={setQuery}
              onFocus={() => setIsSearchFocused(true)}
              onBlur={() => setIsSearchFocused(false)}
            />
          )
        }
      />
      {!isWide && !isSearching && (
        <Box
          position="absolute"
          right={safeArea.right + 16}
          bottom={safeArea.bottom + 20}
          zIndex={1}
        >
          <NewMapButton isFloating />
        </Box>
      )}
      <LibraryGate bottomInset={bottomInset}>
        {!hasMaps && <EmptyLibrary bottomInset={bottomInset} />}
        {hasMaps && (
          <Box flex={1} display={isSearching ? 'none' : 'flex'}>
            <MapGrid
              summaries={summaries}
              bottomInset={bottomInset}
              onOpenMap={openMap}
            />
          </Box>
        )}
        {isSearching && (
          <SearchResults
            query={query}
            summaries={summaries}
            index={searchIndex}
            bottomInset={bottomInset}
            onOpen={openSearchResult}
          />
        )}
      </LibraryGate>
    </ScreenFrame>
  );
}
