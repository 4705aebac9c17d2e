import {
  editorActions,
  selectRevealedNodeIds,
} from '@entities/editor/model/editorSlice';
import type { AppThunk } from '@shared/lib/store/types';

import { selectCoveredNodeIds, selectStudyNodeIds } from './studySelectors';

export function toggleNodeCover(nodeId: string): AppThunk {
  return (dispatch, getState) => {
    const revealedNodeIds = selectRevealedNodeIds(getState());
    if (revealedNodeIds && selectStudyNodeIds(getState()).includes(nodeId)) {
      dispatch(
        editorActions.setRevealedNodeIds(
          revealedNodeIds.includes(nodeId)
            ? revealedNodeIds.filter(id => id !== nodeId)
            : [...revealedNodeIds, nodeId],
        ),
      );
    }
  };
}

function toggleAndFollowNode(nodeId: string | undefined): AppThunk {
  return dispatch => {
    if (nodeId) {
      dispatch(toggleNodeCover(nodeId));
      dispatch(
        editorActions.requestViewport({
          kind: 'follow',
          element: { kind: 'node', id: nodeId },
        }),
      );
    }
  };
}

export function revealNextNode(): AppThunk {
  return (dispatch, getState) => {
    const [nodeId] = selectCoveredNodeIds(getState()) ?? [];
    dispatch(toggleAndFollowNode(nodeId));
  };
}

export function coverLastNode(): AppThunk {
  return (dispatch, getState) =>
    dispatch(toggleAndFollowNode(selectRevealedNodeIds(getState())?.at(-1)));
}
