import { createAction } from '@reduxjs/toolkit';

import { addsPlusContent } from '@abstract/records/plusContent';
import type { RecordChange } from '@abstract/records/types';
import { createId } from '@shared/lib/createId';
import type { AppDependencies, AppThunk } from '@shared/lib/store/types';

import { getTree } from '../lib/buildTree';
import { getChangeEntry } from '../lib/mapDocument';
import { isStructuralChange, selectIsOpenMapArriving } from './arrivingMaps';
import { combineCommands } from './commands/combineCommands';
import { listOuterChanges, restrictToScope } from './commands/focusScope';
import { assertImageCount } from './commands/limitChecks';
import { createIncidentalUpdate } from './commands/recordChanges';
import {
  CommandError,
  type MapCommand,
  type RejectionReason,
  type WriteContext,
} from './commands/types';
import {
  documentActions,
  selectDocument,
  selectFocusRootId,
  selectTree,
} from './documentSlice';
import { historyActions } from './history/historySlice';

declare module '@shared/lib/store/types' {
  interface AppDependencies {
    canAddPlusContent: (state: RootState) => boolean;
  }
}

export type CommandResult =
  | { isApplied: true; changes: RecordChange[] }
  | { isApplied: false; reason: RejectionReason };

type CommandOptions = {
  /** Plus content that the user saved earlier may be copied after a lapse. */
  copiesSavedContent?: boolean;
};

/** The app responds with a toast that gives the reason, or with the paywall. */
export const reportRejection = createAction<RejectionReason>(
  'openMap/reportRejection',
);

export function createWriteContext({
  services,
  deviceId,
}: Pick<AppDependencies, 'services' | 'deviceId'>): WriteContext {
  return { time: services.clock.getTime(), deviceId, createId };
}

/** The single write path for local edits: store, then repository and sync queue. */
export function applyRecordChanges(
  mapId: string,
  changes: RecordChange[],
): AppThunk {
  return (dispatch, getState, { mapRepository }) => {
    // An undo can reach outside the focus, and its effect must be visible.
    const tree = selectFocusRootId(getState()) ? selectTree(getState()) : null;
    if (tree?.map.id === mapId && listOuterChanges(tree, changes).length > 0) {
      dispatch(documentActions.setFocusRoot(undefined));
    }
    dispatch(
      documentActions.writeEntries({
        mapId,
        entries: changes.map(getChangeEntry),
      }),
    );
    mapRepository.saveChanges(mapId, changes);
  };
}

/**
 * Stores the displayed parent of each cut cycle. Otherwise an edit to another
 * node of the cycle would move the cut and rearrange the map.
 */
const storeCycleCuts: MapCommand = context => {
  const { cycleCutRecords, root } = getTree(context.document);
  return cycleCutRecords.flatMap(record =>
    createIncidentalUpdate(context, 'nodes', record, { parentId: root.id }),
  );
};

/**
 * Runs `command` on the open map as one undo step. Consecutive calls with the
 * same `historyKey`, such as the keystrokes of one text edit, share a step.
 */
export function executeCommand(
  command: MapCommand,
  historyKey?: string,
  { copiesSavedContent = false }: CommandOptions = {},
): AppThunk<CommandResult> {
  return (dispatch, getState, dependencies) => {
    const document = selectDocument(getState());
    if (!document) {
      return { isApplied: false, reason: 'recordNotFound' };
    }
    const mapId = document.map.id;
    try {
      const changes = combineCommands(
        storeCycleCuts,
        restrictToScope(command),
      )({
        ...createWriteContext(dependencies),
        document,
        focusRootId: selectFocusRootId(getState()),
      });
      if (
        !copiesSavedContent &&
        changes.some(addsPlusContent) &&
        !dependencies.canAddPlusContent(getState())
      ) {
        throw new CommandError(
          'plusRequired',
          `command adds Plus content to mapId ${mapId} without an entitlement`,
        );
      }
      if (
        selectIsOpenMapArriving(getState()) &&
        changes.some(isStructuralChange)
      ) {
        throw new CommandError(
          'mapArriving',
          `command changes the structure of incomplete mapId ${mapId}`,
        );
      }
      assertImageCount(getTree(document).root.subtree.imageCount, changes);
      if (changes.length > 0) {
        dispatch(historyActions.recordStep({ mapId, changes, historyKey }));
        dispatch(applyRecordChanges(mapId, changes));
      }
      return { isApplied: true, changes };
    } catch (error) {
      if (!(error instanceof CommandError)) {
        throw error;
      }
      dispatch(reportRejection(error.reason));
      return { isApplied: false, reason: error.reason };
    }
  };
}
