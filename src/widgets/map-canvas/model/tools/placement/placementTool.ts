import { findNearestNode } from '@entities/scene/lib/layout/queries/findNodes';
import {
  attachDecoration,
  selectPlacedContent,
} from '@features/decorate-node/model/placementThunks';

import { createPreviewDrag } from '../createPreviewDrag';
import type { ToolHandler } from '../types';

/** Adds a sticker or a note. */
export const placementTool: ToolHandler = {
  cursor: 'crosshair',
  startDrag: context => createPreviewDrag(context, placementTool),
  handleTap({ store }, { scene, point }) {
    const content = selectPlacedContent(store.getState());
    if (content) {
      store.dispatch(
        attachDecoration(scene, content, findNearestNode(scene, point), point),
      );
    }
  },
  getHoverOverlay(state, { scene, point }) {
    const content = selectPlacedContent(state);
    return {
      decorationPreview: content && { content, position: point },
      targetNodeId: findNearestNode(scene, point).id,
    };
  },
};
