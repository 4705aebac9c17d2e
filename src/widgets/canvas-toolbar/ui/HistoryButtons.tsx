import { useTranslation } from 'react-i18next';

import {
  selectCanRedo,
  selectCanUndo,
} from '@entities/map/model/history/historyThunks';
import { revertEdit } from '@features/edit-node/model/revertEdit';
import { useSelectorAfterPaint } from '@shared/lib/hooks/useSelectorAfterPaint';
import { useAppDispatch } from '@shared/lib/store/hooks';

import { ToolbarButton } from './ToolbarButton';

export function HistoryButtons() {
  const { t } = useTranslation('canvas');
  const dispatch = useAppDispatch();
  const canUndo = useSelectorAfterPaint(selectCanUndo);
  const canRedo = useSelectorAfterPaint(selectCanRedo);

  return (
    <>
      <ToolbarButton
        icon="rotate-ccw"
        label={t('toolbar.undo')}
        isDisabled={!canUndo}
        onPress={() => dispatch(revertEdit('undo'))}
      />
      <ToolbarButton
        icon="rotate-cw"
        label={t('toolbar.redo')}
        isDisabled={!canRedo}
        onPress={() => dispatch(revertEdit('redo'))}
      />
    </>
  );
}
