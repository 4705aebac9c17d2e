import { useTranslation } from 'react-i18next';

import {
  selectCanRedo,
  selectCanUndo,
} from '@entities/map/model/history/historyThunks';
import { revertEdit } from '@features/edit-node/model/revertEdit';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';

import { ToolbarButton } from './ToolbarButton';

export function HistoryButtons() {
  const { t } = useTranslation('canvas');
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector(selectCanUndo);
  const canRedo = useAppSelector(selectCanRedo);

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
