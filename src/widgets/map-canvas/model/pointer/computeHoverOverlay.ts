import { selectTool } from '@entities/editor/model/editorSlice';
import { findNearestNode } from '@entities/scene/lib/queries/findNodes';
import { findNodeAt } from '@entities/scene/lib/queries/hitTest';
import type { LiveOverlay } from '@entities/scene/model/types';
import { selectPlacedContent } from '@features/decorate-node/model/placementThunks';
import type { RootState } from '@shared/lib/store/types';

import type { PointerSample } from './types';

/** Returns a preview of what a tap at the pointer would do. */
export function computeHoverOverlay(
  state: RootState,
  { scene, point, tolerance }: PointerSample,
): LiveOverlay {
  const tool = selectTool(state);
  const content = selectPlacedContent(state);
  if (content) {
    return {
      decorationPreview: { content, position: point },
      targetNodeId: findNearestNode(scene, point).id,
    };
  }
  const nodeId = findNodeAt(scene, point, tolerance)?.id;
  if (tool.kind === 'relation') {
    const { fromNodeId } = tool;
    return {
      targetNodeId: nodeId,
      relationPreview: fromNodeId ? { fromNodeId, end: point } : null,
    };
  }
  return nodeId && tool.kind !== 'stroke' ? { hoveredNodeId: nodeId } : {};
}
