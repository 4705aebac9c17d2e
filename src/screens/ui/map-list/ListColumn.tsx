import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { Box, type BoxProps } from '@shared/ui/Stacks';
import {
  getGridMetrics,
  GRID_MAX_WIDTH,
} from '@widgets/map-grid/lib/computeGridLayout';

/** Aligns its content with the edges of the cards. */
export function ListColumn(props: BoxProps) {
  const { padding } = getGridMetrics(useIsWideLayout());

  return (
    <Box
      alignSelf="center"
      width="100%"
      maxWidth={GRID_MAX_WIDTH}
      paddingHorizontal={padding}
      {...props}
    />
  );
}
