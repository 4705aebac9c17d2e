import { useTranslation } from 'react-i18next';

import { MARKER_COLORS } from '@abstract/records/constants';
import type { MarkerColor } from '@abstract/records/types';
import { selectTopLevelNodes } from '@entities/editor/model/selectionSelectors';
import {
  colorSelection,
  selectCanColorSelection,
} from '@features/edit-node/model/colorSelection';
import { MARKER_COLOR_VALUES } from '@shared/config/mapColors';
import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';

import { useHasSingleRow } from '../../model/useHasSingleRow';
import { ColorPicker } from './ColorPicker';
import { ToolHint } from './ToolHint';
import { ToolPanel } from './ToolPanel';

const HALF_ROW_WIDTH = (TOUCH_TARGET_SIZE * MARKER_COLORS.length) / 2;

export function MarkerPanel() {
  const { t } = useTranslation('canvas');
  const dispatch = useAppDispatch();
  const hasSingleRow = useHasSingleRow();
  const [node] = useAppSelector(selectTopLevelNodes);
  const canColor = useAppSelector(selectCanColorSelection);

  if (!canColor) {
    const hint = t(node ? 'hints.markerOnRoot' : 'hints.markerSelection');
    return <ToolPanel header={<ToolHint>{hint}</ToolHint>} />;
  }
  const applyColor = (color: MarkerColor | null) =>
    dispatch(colorSelection(color));

  return (
    <ToolPanel
      header={
        <>
          <ToolHint>{t(node?.depth ? 'hints.marker' : 'tools.color')}</ToolHint>
          <Button
            variant="ghost"
            icon="slash"
            label={t('tools.noMarker')}
            isDisabled={!node?.record.markerColor}
            onPress={() => applyColor(null)}
          />
        </>
      }
    >
      <ColorPicker
        colors={MARKER_COLORS}
        colorValues={MARKER_COLOR_VALUES}
        value={node?.markerColor ?? null}
        maxWidth={hasSingleRow ? undefined : HALF_ROW_WIDTH}
        onChange={applyColor}
      />
    </ToolPanel>
  );
}
