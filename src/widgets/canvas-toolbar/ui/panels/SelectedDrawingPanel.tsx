import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { STROKE_TOOLS } from '@abstract/records/constants';
import type { StrokeTool } from '@abstract/records/types';
import {
  restyleSelectedStrokes,
  selectSelectedStrokes,
} from '@features/decorate-node/model/drawingStyleThunks';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Panel } from '@shared/ui/Panel';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { DoubleTapGuard } from '../DoubleTapGuard';
import { StrokeStylePicker } from './StrokeStylePicker';

/** Returns `null` unless all `values` are equal. */
function getCommonValue<Value>(values: Value[]): Value | null {
  return new Set(values).size === 1 ? (values[0] as Value) : null;
}

function SelectedStrokeStyle({ strokeTool }: { strokeTool: StrokeTool }) {
  const dispatch = useAppDispatch();
  const strokes = useAppSelector(
    state => selectSelectedStrokes(state, strokeTool),
    shallowEqual,
  );

  return (
    <StrokeStylePicker
      strokeTool={strokeTool}
      color={getCommonValue(strokes.map(({ color }) => color))}
      strokeWidth={getCommonValue(
        strokes.map(({ strokeWidth }) => strokeWidth),
      )}
      onColorChange={color =>
        dispatch(restyleSelectedStrokes(strokeTool, { color }))
      }
      onWidthChange={strokeWidth =>
        dispatch(restyleSelectedStrokes(strokeTool, { strokeWidth }))
      }
    />
  );
}

/** One row for each tool that the selected drawings were made with. */
export function SelectedDrawingPanel() {
  const { t } = useTranslation(['decorations', 'canvas']);
  const strokeTools = useAppSelector(
    state =>
      STROKE_TOOLS.filter(
        tool => selectSelectedStrokes(state, tool).length > 0,
      ),
    shallowEqual,
  );

  return (
    <DoubleTapGuard>
      <Panel role="group" aria-label={t('drawing')} padding={3}>
        {strokeTools.map(strokeTool => (
          <YStack key={strokeTool}>
            {strokeTools.length > 1 && (
              <Text variant="caption" paddingLeft={10} paddingTop={4}>
                {t(`canvas:strokeModes.${strokeTool}`)}
              </Text>
            )}
            <SelectedStrokeStyle strokeTool={strokeTool} />
          </YStack>
        ))}
      </Panel>
    </DoubleTapGuard>
  );
}
