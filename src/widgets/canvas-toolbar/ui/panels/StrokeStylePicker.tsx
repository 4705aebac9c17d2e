import { ScrollView } from 'react-native';

import { MARKER_COLORS, STROKE_COLORS } from '@abstract/records/constants';
import type { StrokeColor, StrokeTool } from '@abstract/records/types';
import { STROKE_COLOR_VALUES } from '@shared/config/mapColors';
import { Divider } from '@shared/ui/Divider';
import { XStack } from '@shared/ui/Stacks';

import { ColorPicker } from './ColorPicker';
import { StrokeWidthPicker } from './StrokeWidthPicker';

/** Fits the widths and every colour in one row. */
export const STROKE_PANEL_WIDTH = 724;

type Props = {
  strokeTool: StrokeTool;
  /** `null` is a mix of values. */
  color: StrokeColor | null;
  strokeWidth: number | undefined | null;
  onColorChange: (color: StrokeColor) => void;
  onWidthChange: (strokeWidth: number | undefined) => void;
};

export function StrokeStylePicker({
  strokeTool,
  color,
  strokeWidth,
  onColorChange,
  onWidthChange,
}: Props) {
  return (
    <XStack>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
      >
        <ColorPicker
          colors={strokeTool === 'pen' ? STROKE_COLORS : MARKER_COLORS}
          colorValues={STROKE_COLOR_VALUES}
          value={color}
          onChange={onColorChange}
        />
      </ScrollView>
      <Divider width={1} height={36} marginRight={1} />
      <StrokeWidthPicker
        strokeTool={strokeTool}
        value={strokeWidth}
        onChange={onWidthChange}
      />
    </XStack>
  );
}
