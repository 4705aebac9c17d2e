import {
  editorActions,
  selectEditedElement,
} from '@entities/editor/model/editorSlice';
import {
  selectSelectedNode,
  selectSelection,
} from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import {
  extendSelection,
  toggleElementSelection,
} from '@entities/editor/model/selectionThunks';
import { findCollapseBadgeAt } from '@entities/scene/lib/layout/queries/hitTest';
import { toggleNodeCollapse } from '@features/edit-node/model/collapseThunks';
import type { AppThunk } from '@shared/lib/store/types';

import { listElementRange } from '../../../lib/listElementRange';
import type { PointerSample } from '../../pointer/types';
import { listElementsAt } from './pointerTargets';

/**
 * Expands a collapsed node, changes the selection, or closes an open picker. A
 * single tap on the selected element selects the next drawing at that point.
 */
export function applySelectionTap(
  sample: PointerSample,
  isDoubleTap = false,
): AppThunk {
  return (dispatch, getState) => {
    const { input, scene, point, tolerance } = sample;
    const collapsedNode = findCollapseBadgeAt(scene, point, tolerance);
    const hitElements = collapsedNode ? [] : listElementsAt(sample);
    const [element] = hitElements;
    const { elements } = selectSelection(getState());
    const selectedId =
      elements.length === 1 && !isDoubleTap ? elements[0]?.id : undefined;
    if (element && element.id === selectEditedElement(getState())?.id) {
      return;
    }
    dispatch(editorActions.closeTextEdit());
    if (collapsedNode) {
      dispatch(toggleNodeCollapse(collapsedNode.id));
    } else if (element && input.hasShift) {
      const startNode = selectSelectedNode(getState());
      dispatch(
        extendSelection(listElementRange(scene.tree, startNode, element)),
      );
    } else if (element && input.hasMod) {
      dispatch(toggleElementSelection(element));
    } else if (element) {
      const index = hitElements.findIndex(({ id }) => id === selectedId);
      dispatch(selectionActions.setElement(hitElements[index + 1] ?? element));
    } else if (!input.hasShift && !input.hasMod) {
      dispatch(selectionActions.setElement(null));
      dispatch(editorActions.resetTool());
    }
  };
}
