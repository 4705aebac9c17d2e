import { memo, useRef, useState } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

import type { MapSummary } from '@entities/map/api/types';
import {
  MapActionsMenu,
  type MapMenuTarget,
} from '@features/manage-map/ui/MapActionsMenu';
import { useCurrentTime } from '@shared/lib/hooks/useCurrentTime';
import { Box } from '@shared/ui/Stacks';

import { computeGridLayout, GRID_MAX_WIDTH } from '../lib/computeGridLayout';
import { MapCard } from './MapCard';

const TIME_STEP_MS = 20_000;

type Props = {
  summaries: readonly MapSummary[];
  bottomInset: number;
  onOpenMap: (mapId: string) => void;
};

export const MapGrid = memo(function MapGrid({
  summaries,
  bottomInset,
  onOpenMap,
}: Props) {
  const { width, height, fontScale } = useWindowDimensions();
  const { columnCount, gap, padding, rowHeight } = computeGridLayout(
    width,
    fontScale,
  );
  // Rounded, so that a render of the grid does not render every card again.
  const currentTime =
    Math.floor(useCurrentTime(TIME_STEP_MS) / TIME_STEP_MS) * TIME_STEP_MS;
  const listRef = useRef<FlatList<MapSummary>>(null);
  const [menuTarget, setMenuTarget] = useState<MapMenuTarget | null>(null);

  return (
    <>
      <FlatList
        // FlatList cannot change `numColumns` while it is mounted.
        key={columnCount}
        ref={listRef}
        data={summaries}
        numColumns={columnCount}
        keyExtractor={summary => summary.id}
        getItemLayout={(_data, index) => ({
          index,
          length: rowHeight,
          offset: index * rowHeight,
        })}
        initialNumToRender={Math.ceil(height / rowHeight)}
        maxToRenderPerBatch={2}
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          width: '100%',
          maxWidth: GRID_MAX_WIDTH,
          alignSelf: 'center',
          paddingHorizontal: padding - gap / 2,
          paddingBottom: bottomInset,
        }}
        renderItem={({ item: summary }) => (
          <Box
            width={`${100 / columnCount}%`}
            height={rowHeight}
            padding={gap / 2}
          >
            <MapCard
              summary={summary}
              currentTime={currentTime}
              onOpen={onOpenMap}
              onOpenMenu={setMenuTarget}
            />
          </Box>
        )}
      />
      <MapActionsMenu
        target={menuTarget}
        onClose={() => setMenuTarget(null)}
        // The copy is the newest map, and so the first card.
        onDuplicate={() =>
          listRef.current?.scrollToOffset({ offset: 0, animated: false })
        }
      />
    </>
  );
});
