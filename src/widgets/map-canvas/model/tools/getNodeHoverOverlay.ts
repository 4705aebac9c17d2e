import { findNodeAt } from '@entities/scene/lib/layout/queries/hitTest';
import type { LiveOverlay } from '@entities/scene/lib/shapes/overlayTypes';
import type { RootState } from '@shared/lib/store/types';

import type { PointerSample } from '../pointer/types';

export function getNodeHoverOverlay(
  _state: RootState,
  { scene, point, tolerance }: PointerSample,
): LiveOverlay {
  const node = findNodeAt(scene, point, tolerance);
  return node ? { hoveredNodeId: node.id } : {};
}
