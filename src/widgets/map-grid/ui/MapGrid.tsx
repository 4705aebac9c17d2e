import {
  type ReactElement,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import type { MapSummary } from '@entities/map/api/types';
import type { Notebook } from '@entities/map/lib/notebooks';
import { useCurrentTime } from '@shared/lib/hooks/useCurrentTime';
import { Box } from '@shared/ui/Stacks';

import { arrangeRows, type GridRow } from '../lib/arrangeRows';
import { computeGridLayout, GRID_MAX_WIDTH } from '../lib/computeGridLayout';
import { MapCard, type MapCardProps } from './MapCard';

const TIME_STEP_MS = 20_000;

export type MapGridHandle = { revealMap: (mapId: string) => void };

type Props = Pick<MapCardProps, 'sortOrder' | 'onPress' | 'onOpenMenu'> & {
  ref: Ref<MapGridHandle>;
  summaries: readonly MapSummary[];
  notebooks: readonly Notebook[];
  /** `null` unless maps are being selected. */
  selectedIds: ReadonlySet<string> | null;
  /** Scrolls with the cards, and stays mounted without them. */
  header: ReactElement;
  emptyContent: ReactElement;
  bottomInset: number;
};

export function MapGrid({
  ref,
  summaries,
  notebooks,
  selectedIds,
  header,
  emptyContent,
  bottomInset,
  ...cardProps
}: Props) {
  const { width, height, fontScale } = useWindowDimensions();
  const layout = useMemo(
    () => computeGridLayout(width, fontScale),
    [fontScale, width],
  );
  const rows = useMemo(
    () => arrangeRows(summaries, layout),
    [layout, summaries],
  );
  const [headerHeight, setHeaderHeight] = useState(0);
  // Rounded, so that a render of the grid does not render every card again.
  const currentTime =
    Math.floor(useCurrentTime(TIME_STEP_MS) / TIME_STEP_MS) * TIME_STEP_MS;
  const { columnCount, gap, padding, rowHeight } = layout;

  // A request is state, so that it applies to the rows that contain the change.
  const listRef = useRef<FlatList<GridRow>>(null);
  const [revealRequest, setRevealRequest] = useState<{ mapId: string }>();
  const scrollToMap = useEffectEvent((mapId?: string) => {
    const row = rows.find(({ cells }) =>
      cells.some(({ summary }) => summary.id === mapId),
    );
    if (row) {
      const offset = row.offset && headerHeight + row.offset - 2 * gap;
      listRef.current?.scrollToOffset({ offset, animated: false });
    }
  });
  useImperativeHandle(ref, () => ({
    revealMap: mapId => setRevealRequest({ mapId }),
  }));
  useEffect(() => scrollToMap(revealRequest?.mapId), [revealRequest]);

  return (
    <FlatList
      ref={listRef}
      data={rows}
      getItemLayout={(_rows, index) => ({
        index,
        length: rows[index]?.height ?? 0,
        offset: headerHeight + (rows[index]?.offset ?? 0),
      })}
      initialNumToRender={Math.ceil(height / rowHeight)}
      maxToRenderPerBatch={2}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
      ListHeaderComponent={
        <View
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          {header}
        </View>
      }
      ListEmptyComponent={emptyContent}
      renderItem={({ item: row }) => (
        <Box
          flexDirection="row"
          alignSelf="center"
          width="100%"
          maxWidth={GRID_MAX_WIDTH}
          height={row.height}
          paddingHorizontal={padding - gap / 2}
        >
          {row.cells.map(({ summary, span }) => (
            <Box
              key={summary.id}
              width={`${(100 * span) / columnCount}%`}
              padding={gap / 2}
            >
              <MapCard
                {...cardProps}
                summary={summary}
                notebookColor={
                  notebooks.find(
                    ({ name }) => name === summary.map?.notebookName,
                  )?.color
                }
                titleLineCount={row.titleLineCount}
                isSelected={selectedIds?.has(summary.id)}
                currentTime={currentTime}
              />
            </Box>
          ))}
        </Box>
      )}
    />
  );
}
