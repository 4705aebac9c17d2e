import { findNodeAt } from '@entities/scene/lib/layout/queries/hitTest';
import { toggleNodeCover } from '@features/study-map/model/studyThunks';

import { getNodeHoverOverlay } from '../getNodeHoverOverlay';
import type { ToolHandler } from '../types';

export const studyTool: ToolHandler = {
  cursor: 'default',
  handleTap({ store }, { scene, point, tolerance }) {
    const node = findNodeAt(scene, point, tolerance);
    if (node) {
      store.dispatch(toggleNodeCover(node.id));
    }
  },
  activateElement: ({ id }) => toggleNodeCover(id),
  getHoverOverlay: getNodeHoverOverlay,
};
