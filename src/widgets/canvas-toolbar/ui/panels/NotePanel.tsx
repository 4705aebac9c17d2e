import { useTranslation } from 'react-i18next';

import { NOTE_COLORS } from '@abstract/records/constants';
import {
  editorActions,
  selectToolOptions,
} from '@entities/editor/model/editorSlice';
import { NOTE_COLOR_VALUES } from '@shared/config/mapColors';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';

import { ApplyToolButton } from './ApplyToolButton';
import { ColorPicker } from './ColorPicker';
import { ToolHint } from './ToolHint';
import { ToolPanel } from './ToolPanel';

export function NotePanel() {
  const { t } = useTranslation('canvas');
  const dispatch = useAppDispatch();
  const options = useAppSelector(selectToolOptions);

  return (
    <ToolPanel
      header={
        <>
          <ToolHint>{t('hints.notePlacement')}</ToolHint>
          <ApplyToolButton />
        </>
      }
    >
      <ColorPicker
        colors={NOTE_COLORS}
        colorValues={NOTE_COLOR_VALUES}
        value={options.noteColor}
        onChange={noteColor =>
          dispatch(editorActions.setToolOptions({ noteColor }))
        }
      />
    </ToolPanel>
  );
}
