import { useAction } from '@entities/editor/model/actions/useAction';
import { selectToolOptions } from '@entities/editor/model/editorSlice';
import type { ToolOptions } from '@entities/editor/model/types';
import {
  NOTE_COLOR_VALUES,
  STROKE_COLOR_VALUES,
} from '@shared/config/mapColors';
import { useThemeColors } from '@shared/config/theme/useThemeColors';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Path, Svg } from '@shared/ui/svgElements';

import {
  ARROW_ART,
  ART_SIZE,
  type ArtLayer,
  drawHighlighter,
  drawNote,
  drawPen,
  MARKER_ART,
  STICKER_ART,
} from '../../lib/stationeryArt';
import { ToolbarSlot } from './ToolbarSlot';

const TOOL_ART = {
  markerTool: () => MARKER_ART,
  stickerTool: () => STICKER_ART,
  noteTool: ({ noteColor }) => drawNote(NOTE_COLOR_VALUES[noteColor]),
  highlighterTool: ({ strokeColors }, gripColor) =>
    drawHighlighter(STROKE_COLOR_VALUES[strokeColors.highlighter], gripColor),
  penTool: ({ strokeColors }, gripColor) =>
    drawPen(STROKE_COLOR_VALUES[strokeColors.pen], gripColor),
  relationTool: () => ARROW_ART,
} satisfies Record<
  string,
  (options: ToolOptions, gripColor: string) => ArtLayer[]
>;

type Props = { id: keyof typeof TOOL_ART };

/** Shows a tool as a piece of stationery, in the colour that it would use. */
export function ToolButton({ id }: Props) {
  const { icon, ...slotProps } = useAction(id);
  const layers = TOOL_ART[id](
    useAppSelector(selectToolOptions),
    useThemeColors().text,
  );

  return (
    <ToolbarSlot {...slotProps}>
      <Svg
        aria-hidden
        width={ART_SIZE}
        height={ART_SIZE}
        viewBox={`0 0 ${ART_SIZE} ${ART_SIZE}`}
      >
        {layers.map((layer, index) => (
          <Path
            key={index}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
            {...layer}
          />
        ))}
      </Svg>
    </ToolbarSlot>
  );
}
