import type { ElementReference } from '@abstract/records/tree';
import type { LiveOverlay } from '@entities/scene/lib/shapes/overlayTypes';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import type { PointerContext, PointerSample } from '../pointer/types';

/** A one-pointer drag. It ends with either `commitDrag` or `cancelDrag`. */
export type DragOperation = {
  /** Pans the map while the pointer is near an edge. */
  hasAutoPan: boolean;
  updateDrag: (sample: PointerSample) => void;
  commitDrag: (sample: PointerSample) => void;
  /** Reverts what the drag has dispatched. Its previews are cleared for it. */
  cancelDrag?: () => void;
};

type PointerHandler<Result = void> = (
  context: PointerContext,
  sample: PointerSample,
) => Result;

/** What the pointer does while a tool is active. */
export type ToolHandler = {
  cursor: 'default' | 'crosshair';
  /** In screen pixels. Defaults to a distance that tolerates an unsteady tap. */
  dragThreshold?: number;
  /** While `touchMode` is `pan`, a finger only pans and zooms. */
  hasPalmRejection?: boolean;
  /** `startDrag` returns `null` on empty paper, so a drag may pan before it has run. */
  pansOnPaper?: boolean;
  /** A long press or secondary click. Returns whether the selection's menu opens. */
  handlePress?: PointerHandler<boolean>;
  /** Returns `null` for a drag that pans. */
  startDrag?: PointerHandler<DragOperation | null>;
  handleTap: PointerHandler;
  /** Replaces `handleTap` for the second tap of a double tap. */
  handleDoubleTap?: PointerHandler;
  /** A screen reader's tap on `element`. Defaults to selecting it. */
  activateElement?: (element: ElementReference) => AppThunk;
  /** Returns a preview of what a tap would do. */
  getHoverOverlay?: (state: RootState, sample: PointerSample) => LiveOverlay;
};
