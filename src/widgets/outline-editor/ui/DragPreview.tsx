import type { MapFont } from '@abstract/records/types';
import { getMapFontStyle } from '@shared/lib/fonts/getMapFontStyle';
import { Panel } from '@shared/ui/Panel';
import { Box } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { LINE_HEIGHT, MIN_ROW_HEIGHT } from '../lib/rowMetrics';

type Props = {
  text: string;
  font: MapFont;
  pointerOffset: number;
  dropOffset: number;
  dropIndent: number;
};

export function DragPreview({
  text,
  font,
  pointerOffset,
  dropOffset,
  dropIndent,
}: Props) {
  return (
    <Box
      aria-hidden
      position="absolute"
      inset={0}
      overflow="hidden"
      pointerEvents="none"
    >
      <Box
        position="absolute"
        top={dropOffset - 3}
        left={dropIndent + MIN_ROW_HEIGHT / 2}
        right={8}
        height={3}
        borderRadius="$round"
        backgroundColor="$accent"
      />
      <Panel
        position="absolute"
        top={pointerOffset - LINE_HEIGHT / 2}
        right={MIN_ROW_HEIGHT}
        maxWidth="55%"
        paddingHorizontal={12}
      >
        <Text
          numberOfLines={1}
          lineHeight={LINE_HEIGHT}
          style={getMapFontStyle(font, 19)}
        >
          {text}
        </Text>
      </Panel>
    </Box>
  );
}
