import type { RecordChange } from '@abstract/records/types';
import { i18n } from '@shared/lib/i18n/i18n';
import type { AppThunk } from '@shared/lib/store/types';
import { showToast } from '@shared/ui/showToast';

import { describeDeletions } from '../lib/describeDeletions';
import { listOptionalValues } from '../lib/listOptionalValues';
import type { MapCommand } from './commands/types';
import { type CommandResult, executeCommand } from './executeCommand';
import { undoChanges } from './history/historyThunks';

/** Shows `message` with an action that reverts `changes`. */
export function showUndoToast(
  message: string,
  changes: RecordChange[],
): AppThunk {
  return dispatch => {
    showToast({
      message,
      scope: 'editing',
      action: {
        label: i18n.t('editing:undo'),
        onPress: () => dispatch(undoChanges(changes)),
      },
    });
  };
}

/** A relation, or a node that held more than the text that the user saw. */
function isHiddenLoss({ collection, after }: RecordChange): boolean {
  return (
    after.deletedAt !== null &&
    (collection === 'relations' ||
      (collection === 'nodes' && listOptionalValues(after).length > 0))
  );
}

/** Executes a change of structure, and names what it deletes as a side effect. */
export function executeRestructuring(
  command: MapCommand,
  historyKey?: string,
): AppThunk<CommandResult> {
  return dispatch => {
    const result = dispatch(executeCommand(command, historyKey));
    const changes = result.isApplied ? result.changes : [];
    const content = describeDeletions(changes.filter(isHiddenLoss));
    if (content) {
      const hasLabelNote = changes.some(
        ({ collection, before }) => collection === 'decorations' && !before,
      );
      const key = hasLabelNote ? 'removedWithNote' : 'removed';
      dispatch(showUndoToast(i18n.t(`editing:${key}`, { content }), changes));
    }
    return result;
  };
}
