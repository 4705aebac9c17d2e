import { ScrollView } from 'react-native';

import { MARKER_COLORS, STROKE_COLORS } from '@abstract/records/constants';
import {
  editorActions,
  selectToolOptions,
} from '@entities/editor/model/editorSlice';
import type { ToolOptions } from '@entities/editor/model/types';
import { STROKE_COLOR_VALUES } from '@shared/config/mapColors';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';

import { ApplyToolButton } from './ApplyToolButton';
import { ColorPicker } from './ColorPicker';
import { StrokeModePicker } from './StrokeModePicker';
import { ToolPanel } from './ToolPanel';

export function StrokePanel() {
  const dispatch = useAppDispatch();
  const { strokeMode, strokeColors } = useAppSelector(selectToolOptions);
  const setOptions = (options: Partial<ToolOptions>) =>
    dispatch(editorActions.setToolOptions(options));

  return (
    <ToolPanel
      header={
        <>
          <StrokeModePicker
            value={strokeMode}
            onChange={mode => setOptions({ strokeMode: mode })}
          />
          <ApplyToolButton />
        </>
      }
    >
      {strokeMode !== 'eraser' && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
        >
          <ColorPicker
            colors={strokeMode === 'pen' ? STROKE_COLORS : MARKER_COLORS}
            colorValues={STROKE_COLOR_VALUES}
            value={strokeColors[strokeMode]}
            onChange={color =>
              setOptions({
                strokeColors: { ...strokeColors, [strokeMode]: color },
              })
            }
          />
        </ScrollView>
      )}
    </ToolPanel>
  );
}
