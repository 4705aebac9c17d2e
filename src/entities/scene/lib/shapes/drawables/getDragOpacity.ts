import type { LiveOverlay, SceneOverlay } from '../overlayTypes';

/** A dragged node fades over its drop target, whose label stays legible. */
export function getDragOpacity(
  draggedElement: SceneOverlay['draggedElement'],
  { targetNodeId }: LiveOverlay,
): number {
  'worklet';
  return draggedElement?.kind === 'node' && targetNodeId ? 0.35 : 1;
}
