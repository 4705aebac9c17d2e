import {
  editorActions,
  selectEditedElement,
  selectIsStudying,
  selectTool,
} from '@entities/editor/model/editorSlice';
import { selectionActions } from '@entities/map/model/selectionSlice';
import { findNearestNode } from '@entities/scene/lib/queries/findNodes';
import {
  findCollapseBadgeAt,
  findNodeAt,
  hitTest,
} from '@entities/scene/lib/queries/hitTest';
import {
  attachDecoration,
  selectPlacedContent,
} from '@features/decorate-node/model/placementThunks';
import {
  addStroke,
  eraseStrokes,
  selectStrokeStyle,
} from '@features/decorate-node/model/strokeThunks';
import { toggleNodeCollapse } from '@features/edit-node/model/collapseThunks';
import { pickRelationEnd } from '@features/link-nodes/model/relationThunks';
import { toggleNodeCover } from '@features/study-map/model/studyThunks';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import type { PointerSample } from './types';

/** True when a pointer selects and moves elements instead of applying a tool. */
export function selectIsPointerSelecting(state: RootState): boolean {
  const { kind } = selectTool(state);
  return (
    kind !== 'stroke' &&
    kind !== 'relation' &&
    !selectPlacedContent(state) &&
    !selectIsStudying(state)
  );
}

export function applyToolAt({
  scene,
  point,
  tolerance,
}: PointerSample): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const content = selectPlacedContent(state);
    const node = findNodeAt(scene, point, tolerance);
    if (content) {
      dispatch(attachDecoration(content, findNearestNode(scene, point), point));
    } else if (selectTool(state).kind === 'stroke') {
      const style = selectStrokeStyle(state);
      dispatch(
        style
          ? addStroke(scene, [point, point], style)
          : eraseStrokes(scene, {
              start: point,
              end: point,
              radius: tolerance,
            }),
      );
    } else if (node) {
      dispatch(
        selectIsStudying(state)
          ? toggleNodeCover(node.id)
          : pickRelationEnd(node.id),
      );
    }
  };
}

/** Selects the element at the pointer, and returns whether there is one. */
export function selectElementAt({
  scene,
  point,
  tolerance,
}: PointerSample): AppThunk<boolean> {
  return (dispatch, getState) => {
    const element = hitTest(scene, point, tolerance);
    if (!element || element.id !== selectEditedElement(getState())?.id) {
      dispatch(editorActions.closeTextEdit());
    }
    dispatch(selectionActions.setSelection(element));
    return element !== null;
  };
}

/** Expands a collapsed node, selects an element, or closes an open picker. */
export function applySelectionTap(sample: PointerSample): AppThunk {
  return dispatch => {
    const { scene, point, tolerance } = sample;
    const collapsedNode = findCollapseBadgeAt(scene, point, tolerance);
    if (collapsedNode) {
      dispatch(editorActions.closeTextEdit());
      dispatch(toggleNodeCollapse(collapsedNode.id));
    } else if (!dispatch(selectElementAt(sample))) {
      dispatch(editorActions.resetTool());
    }
  };
}
