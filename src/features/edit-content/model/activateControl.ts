import { Linking } from 'react-native';

import { getLinkUrl } from '@abstract/records/links';
import type { NodeRecord } from '@abstract/records/types';
import { editorActions } from '@entities/editor/model/editorSlice';
import { selectSelectedNode } from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { updateNode } from '@entities/map/model/commands/nodeCommands';
import { selectDocument } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import {
  selectLibraryStatus,
  selectMapSummary,
} from '@entities/map/model/librarySlice';
import type { ControlKind } from '@entities/scene/lib/layout/queries/findPartAt';
import { i18n } from '@shared/lib/i18n/i18n';
import type { AppThunk, RootState } from '@shared/lib/store/types';
import { showToast } from '@shared/ui/showToast';

const CONTROL_THUNKS: Record<ControlKind, (record: NodeRecord) => AppThunk> = {
  checkbox: record => dispatch => {
    const taskState = record.taskState === 'done' ? 'open' : 'done';
    dispatch(executeCommand(updateNode(record.id, { taskState })));
  },
  details: record => dispatch => {
    dispatch(editorActions.openDialog({ kind: 'details', nodeId: record.id }));
  },
  image:
    ({ id: nodeId }) =>
    dispatch => {
      dispatch(selectionActions.setNode(nodeId));
      dispatch(
        editorActions.openDialog({ kind: 'image', view: 'viewer', nodeId }),
      );
    },
  link: record => dispatch => {
    const url = getLinkUrl(record);
    // A chip can be all that there is of a node to select.
    dispatch(selectionActions.setNode(record.id));
    if (url) {
      Linking.openURL(url).catch(() =>
        showToast({
          message: i18n.t('content:link.openFailed'),
          tone: 'error',
        }),
      );
    }
  },
  mapLink:
    ({ linkedMapId = '' }) =>
    (dispatch, getState) => {
      const summary = selectMapSummary(getState(), linkedMapId);
      if (summary?.deletedAt) {
        showToast({ message: i18n.t('content:link.mapDeleted') });
      } else if (!summary && selectLibraryStatus(getState()) === 'ready') {
        showToast({ message: i18n.t('content:link.mapMissing') });
      } else {
        dispatch(editorActions.requestMap(linkedMapId));
      }
    },
};

export function activateControl(nodeId: string, kind: ControlKind): AppThunk {
  return (dispatch, getState) => {
    const record = selectDocument(getState())?.nodes.get(nodeId);
    if (record) {
      dispatch(CONTROL_THUNKS[kind](record));
    }
  };
}

export function selectHasSelectedLink(state: RootState): boolean {
  const record = selectSelectedNode(state)?.record;
  return Boolean(record && (record.linkedMapId ?? getLinkUrl(record)));
}

export function openSelectedLink(): AppThunk {
  return (dispatch, getState) => {
    const record = selectSelectedNode(getState())?.record;
    if (record) {
      dispatch(CONTROL_THUNKS[record.linkedMapId ? 'mapLink' : 'link'](record));
    }
  };
}
