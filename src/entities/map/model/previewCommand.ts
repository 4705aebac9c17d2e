import type { MapTree } from '@abstract/records/tree';
import type { AppThunk } from '@shared/lib/store/types';

import { getTree } from '../lib/buildTree';
import { getFocusedTree } from '../lib/focusedTree';
import { applyRecordEntries, getChangeEntry } from '../lib/mapDocument';
import { CommandError, type MapCommand } from './commands/types';
import { selectDocument, selectFocusRootId } from './documentSlice';
import { createWriteContext } from './executeCommand';

/** Returns the tree that `command` would produce, or `null` if it is rejected. Writes nothing. */
export function previewCommand(command: MapCommand): AppThunk<MapTree | null> {
  return (_dispatch, getState, dependencies) => {
    const document = selectDocument(getState());
    if (!document) {
      return null;
    }
    const focusRootId = selectFocusRootId(getState());
    try {
      const changes = command({
        ...createWriteContext(dependencies),
        document,
        focusRootId,
      });
      return getFocusedTree(
        getTree(applyRecordEntries(document, changes.map(getChangeEntry))),
        focusRootId,
      );
    } catch (error) {
      if (error instanceof CommandError) {
        return null;
      }
      throw error;
    }
  };
}
