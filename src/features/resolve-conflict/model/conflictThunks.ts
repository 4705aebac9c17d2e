import { editorActions } from '@entities/editor/model/editorSlice';
import { exitFocus } from '@entities/editor/model/focusThunks';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { expandAncestors } from '@entities/map/model/commands/collapseCommands';
import { CommandError } from '@entities/map/model/commands/types';
import { selectTree } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import { i18n } from '@shared/lib/i18n/i18n';
import type { AppThunk } from '@shared/lib/store/types';
import { showToast } from '@shared/ui/showToast';

import { selectConflicts, selectSelectedConflict } from './conflictSelectors';
import { acceptConflict, deleteConflict } from './resolutionCommands';

/** Selects and centres the conflict that follows the selected one. */
export function revealNextConflict(): AppThunk {
  return (dispatch, getState) => {
    const conflicts = selectConflicts(getState());
    const selectedId = selectSelectedConflict(getState())?.id;
    const index = conflicts.findIndex(({ id }) => id === selectedId) + 1;
    const noteId = conflicts[index % conflicts.length]?.notes[0].id;
    const note = selectTree(getState())?.decorations.find(
      ({ record }) => record.id === noteId,
    );
    if (note) {
      const element = { kind: 'decoration', id: note.record.id } as const;
      if (!selectTree(getState())?.nodesById.has(note.nodeId)) {
        dispatch(exitFocus());
      }
      dispatch(editorActions.setOutlineOpen(false));
      dispatch(executeCommand(expandAncestors(note.nodeId)));
      dispatch(selectionActions.setElement(element));
      dispatch(editorActions.requestViewport({ kind: 'center', element }));
    }
  };
}

function showConflictToast(
  key: 'announcement' | 'remaining',
  count: number,
): AppThunk {
  return dispatch => {
    if (count > 0) {
      showToast({
        message: i18n.t(`conflicts:${key}`, { count }),
        scope: 'editing',
        action: {
          label: i18n.t('conflicts:show'),
          onPress: () => dispatch(revealNextConflict()),
        },
      });
    }
  };
}

/** Announces the conflicts of the open map that no tab of this device has announced. */
export function announceConflicts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { mapRepository }) => {
    const ids = selectConflicts(getState()).map(({ id }) => id);
    const newCount = await mapRepository.mapStore
      .updateMap(getState().openMap.mapId ?? '', storedMap => {
        const announcedIds = new Set(storedMap.announcedConflictIds);
        const newIds = ids.filter(id => !announcedIds.has(id));
        if (newIds.length > 0) {
          storedMap.announcedConflictIds = ids;
        }
        return newIds.length;
      })
      // They are announced when the map is next opened.
      .catch(() => 0);
    dispatch(showConflictToast('announcement', newCount));
  };
}

function resolveSelectedConflict(
  createCommand: typeof deleteConflict,
): AppThunk {
  return (dispatch, getState) => {
    const conflict = selectSelectedConflict(getState());
    if (
      conflict &&
      dispatch(executeCommand(createCommand(conflict))).isApplied
    ) {
      dispatch(
        showConflictToast('remaining', selectConflicts(getState()).length),
      );
    }
  };
}

export const dismissSelectedConflict = () =>
  resolveSelectedConflict(deleteConflict);

export function acceptSelectedConflict(): AppThunk<Promise<void>> {
  return async dispatch => {
    const { schemaByCollection } = await import('@abstract/records/schemas');
    dispatch(
      resolveSelectedConflict(conflict => context => {
        const changes = acceptConflict(conflict)(context);
        // The user can have lengthened the note beyond the limit of its field.
        const isValid = changes.every(
          ({ collection, after }) =>
            schemaByCollection[collection].safeParse(after).success,
        );
        if (!isValid) {
          throw new CommandError(
            'textLengthLimit',
            `text length ${conflict.text.length} exceeds the limit of field ${conflict.source?.field}`,
          );
        }
        return changes;
      }),
    );
  };
}
