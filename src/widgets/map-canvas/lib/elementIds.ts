export const CANVAS_FRAME_ID = 'canvas-frame';
export const CANVAS_SURFACE_ID = 'canvas-surface';
export const CANVAS_INPUT_ID = 'canvas-input';
export const ACCESSIBILITY_LAYER_ID = 'canvas-elements';

export function getAccessibleElementId(recordId: string): string {
  return `canvas-element-${recordId}`;
}
