import type { ElementReference } from '@abstract/records/tree';
import { selectEditorMode } from '@entities/editor/model/editorModes';
import { selectTool } from '@entities/editor/model/editorSlice';
import { selectSelection } from '@entities/editor/model/selectionSelectors';
import { getDistanceToRect } from '@entities/scene/lib/geometry/rects';
import { selectHasSelectedImage } from '@features/edit-image/model/imageThunks';
import type { RootState } from '@shared/lib/store/types';

import { type Handle, listHandles } from '../../../lib/listHandles';
import type { PointerContext, PointerSample } from '../../pointer/types';

/** Returns the element whose handles are shown, if its kind has any. */
export function selectHandleOwner(state: RootState): ElementReference | null {
  const { elements, primaryElement } = selectSelection(state);
  return elements.length === 1 &&
    (primaryElement?.kind !== 'node' || selectHasSelectedImage(state)) &&
    selectEditorMode(state) === 'canvas' &&
    ['select', 'sticker'].includes(selectTool(state).kind)
    ? primaryElement
    : null;
}

export function findHandleAt(
  { store, controller }: PointerContext,
  { scene, input }: PointerSample,
): Handle | undefined {
  return listHandles(
    scene,
    selectHandleOwner(store.getState()),
    controller.getViewport(),
  ).find(({ rect }) => getDistanceToRect(input, rect) === 0);
}
