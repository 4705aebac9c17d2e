import { isConflictNote } from '@abstract/records/conflictNotes';
import { NOTE_COLORS } from '@abstract/records/constants';
import {
  selectSelectedNote,
  setNoteColor,
} from '@features/decorate-node/model/placementThunks';
import { ConflictPanel } from '@features/resolve-conflict/ui/ConflictPanel';
import { NOTE_COLOR_VALUES } from '@shared/config/mapColors';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Panel } from '@shared/ui/Panel';

import { DoubleTapGuard } from '../DoubleTapGuard';
import { ColorPicker } from './ColorPicker';

export function SelectedNotePanel() {
  const dispatch = useAppDispatch();
  const note = useAppSelector(selectSelectedNote);

  return (
    note && (
      <DoubleTapGuard>
        {isConflictNote(note) ? (
          <ConflictPanel />
        ) : (
          <Panel padding={2}>
            <ColorPicker
              colors={NOTE_COLORS}
              colorValues={NOTE_COLOR_VALUES}
              value={note.color}
              onChange={color => dispatch(setNoteColor(note.id, color))}
            />
          </Panel>
        )}
      </DoubleTapGuard>
    )
  );
}
