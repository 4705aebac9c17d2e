import type { MapTree } from '@abstract/records/tree';
import type { Point } from '@entities/scene/lib/geometry/types';
import type { Scene } from '@entities/scene/lib/layout/types';
import type {
  LiveOverlay,
  LiveStroke,
} from '@entities/scene/lib/shapes/overlayTypes';
import type { AppStore } from '@shared/lib/store/types';

import type { ViewportController } from '../createViewportController';
import type { ViewportStore } from '../viewport/types';

export type PointerContext = {
  store: AppStore;
  controller: ViewportController;
  setLiveOverlay: (overlay: LiveOverlay) => void;
  setLiveStroke: (stroke: LiveStroke | null) => void;
  /** Draws `tree` in place of the stored map. */
  setPreviewTree: (tree: MapTree | null) => void;
  setDraggingSelection: (isDragging: boolean) => void;
};

/** The keys held when the pointer went down. Mod is Ctrl or Command. */
export type ModifierKeys = { hasShift?: boolean; hasMod?: boolean };

/** A position in screen space. Only a stylus has `pressure`, from 0 to 1. */
export type PointerPosition = Point & { pressure?: number };

/** `isTouch` is true for a finger and for a stylus. */
export type PointerInput = PointerPosition &
  ModifierKeys & { isTouch: boolean };

/** A pointer position in map space, with the scene at that moment. */
export type PointerSample = {
  input: PointerInput;
  scene: Scene;
  point: Point;
  /** The hit radius of the pointer, in map pixels. */
  tolerance: number;
  zoom: number;
};

/** What the recognizer must know of the tool before a pointer goes down. */
export type GesturePolicy = {
  /** In screen pixels. Defaults to a distance that tolerates an unsteady tap. */
  dragThreshold?: number;
  /** A finger only pans and zooms. */
  rejectsPalm: boolean;
  /**
   * How long a drag waits for `ResolveDrag` before it pans provisionally. With
   * 0 every drag is a pan and is not reported. With `null` it waits indefinitely.
   */
  panTimeoutMs: number | null;
};

/** Plain data, since on phones it is copied from the UI thread. */
export type GestureEvent =
  | { kind: 'cancel' | 'stylusDown' | 'dragEnd' }
  | { kind: 'longPress' | 'contextMenu' | 'dragMove'; input: PointerInput }
  | { kind: 'tap'; input: PointerInput; time: number; isLong: boolean }
  | { kind: 'dragStart'; input: PointerInput; dragId: number }
  | { kind: 'hover'; input: PointerInput | null };

/** The answer to `dragStart`. A drag that is no edit pans. */
type ResolveDrag = (dragId: number, isEdit: boolean) => void;

export type GestureListener = (
  event: GestureEvent,
  resolveDrag: ResolveDrag,
) => void;

export type RecognizerOptions = {
  viewportStore: ViewportStore;
  getPolicy: () => GesturePolicy;
  emitEvent: (event: GestureEvent) => void;
};
