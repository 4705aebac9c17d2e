import {
  editorActions,
  selectEditedElement,
} from '@entities/editor/model/editorSlice';
import { selectPrimaryElement } from '@entities/editor/model/selectionSelectors';
import { findPartAt } from '@entities/scene/lib/layout/queries/findPartAt';
import {
  findCollapseBadgeAt,
  hitTest,
} from '@entities/scene/lib/layout/queries/hitTest';
import { activateControl } from '@features/edit-content/model/activateControl';
import type { AppThunk } from '@shared/lib/store/types';

import type { PointerSample } from '../../pointer/types';

/** In map pixels. Zoomed out, a tap near a small control means its node. */
const MAX_CONTROL_TOLERANCE = 18;

/**
 * Activates the checkbox, link or details icon at the pointer, and returns
 * whether it did. The second tap of a double tap activates only a checkbox.
 * An image is most of its node, so it opens only once that is selected.
 */
export function applyControlTap(
  { input, scene, point, tolerance }: PointerSample,
  isDoubleTap = false,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const node = scene.nodesById.get(
      hitTest(scene, point, tolerance)?.id ?? '',
    );
    const kind =
      node &&
      findPartAt(node, point, Math.min(tolerance, MAX_CONTROL_TOLERANCE))?.kind;
    if (
      !kind ||
      input.hasMod ||
      input.hasShift ||
      (kind === 'image'
        ? selectPrimaryElement(getState())?.id !== node.id
        : isDoubleTap && kind !== 'checkbox') ||
      (kind === 'link' && selectEditedElement(getState())?.id === node.id) ||
      findCollapseBadgeAt(scene, point, tolerance)
    ) {
      return false;
    }
    dispatch(editorActions.closeTextEdit());
    dispatch(activateControl(node.id, kind));
    return true;
  };
}
