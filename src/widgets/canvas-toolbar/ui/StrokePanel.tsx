import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { MARKER_COLORS, STROKE_COLORS } from '@abstract/records/constants';
import {
  editorActions,
  selectToolOptions,
} from '@entities/editor/model/editorSlice';
import type { StrokeMode, ToolOptions } from '@entities/editor/model/types';
import { STROKE_COLOR_VALUES } from '@shared/config/mapColors';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { OptionGroup } from '@shared/ui/OptionGroup';
import { Box } from '@shared/ui/Stacks';

import { ApplyToolButton } from './ApplyToolButton';
import { ColorPicker } from './ColorPicker';
import { ToolPanel } from './ToolPanel';

const STROKE_MODES: StrokeMode[] = ['highlighter', 'pen', 'eraser'];

export function StrokePanel() {
  const { t } = useTranslation('canvas');
  const dispatch = useAppDispatch();
  const { strokeMode, strokeColors } = useAppSelector(selectToolOptions);
  const setOptions = (options: Partial<ToolOptions>) =>
    dispatch(editorActions.setToolOptions(options));

  return (
    <ToolPanel
      header={
        <>
          <Box flex={1} padding={3}>
            <OptionGroup
              isLabelHidden
              label={t('tools.strokeMode')}
              options={STROKE_MODES.map(value => ({
                value,
                label: t(`strokeModes.${value}`),
              }))}
              value={strokeMode}
              onChange={value => setOptions({ strokeMode: value })}
            />
          </Box>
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
