import {
  editorActions,
  selectToolOptions,
} from '@entities/editor/model/editorSlice';
import type { StrokeMode, ToolOptions } from '@entities/editor/model/types';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';

import { ApplyToolButton } from './ApplyToolButton';
import { FingerDrawingToggle } from './FingerDrawingToggle';
import { StrokeModePicker } from './StrokeModePicker';
import { STROKE_PANEL_WIDTH, StrokeStylePicker } from './StrokeStylePicker';
import { ToolPanel } from './ToolPanel';

type Props = { strokeMode: StrokeMode };

export function StrokePanel({ strokeMode }: Props) {
  const dispatch = useAppDispatch();
  const { strokeColors, strokeWidths } = useAppSelector(selectToolOptions);
  const setOptions = (options: Partial<ToolOptions>) =>
    dispatch(editorActions.setToolOptions(options));

  return (
    <ToolPanel
      maxWidth={STROKE_PANEL_WIDTH}
      header={
        <>
          <StrokeModePicker
            value={strokeMode}
            onChange={kind => dispatch(editorActions.setTool({ kind }))}
          />
          <FingerDrawingToggle />
          <ApplyToolButton />
        </>
      }
    >
      {strokeMode !== 'eraser' && (
        <StrokeStylePicker
          strokeTool={strokeMode}
          color={strokeColors[strokeMode]}
          strokeWidth={strokeWidths[strokeMode]}
          onColorChange={color =>
            setOptions({
              strokeColors: { ...strokeColors, [strokeMode]: color },
            })
          }
          onWidthChange={width =>
            setOptions({
              strokeWidths: { ...strokeWidths, [strokeMode]: width },
            })
          }
        />
      )}
    </ToolPanel>
  );
}
