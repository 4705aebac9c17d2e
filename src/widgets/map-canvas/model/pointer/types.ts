import type { ElementReference } from '@abstract/records/tree';
import type {
  LiveOverlay,
  LiveStroke,
  Point,
  Scene,
} from '@entities/scene/model/types';
import type { AppStore } from '@shared/lib/store/types';

import type { ViewportController } from '../createViewportController';

export type PointerContext = {
  store: AppStore;
  controller: ViewportController;
  setLiveOverlay: (overlay: LiveOverlay) => void;
  setLiveStroke: (stroke: LiveStroke | null) => void;
  setDraggedElement: (element: ElementReference | null) => void;
};

/** A pointer position in map space, with the scene at that moment. */
export type PointerSample = {
  scene: Scene;
  point: Point;
  /** The hit radius of the pointer, in map pixels. */
  tolerance: number;
};

/** A one-pointer drag. A cancelled one never reaches `commitDrag`. */
export type DragOperation = {
  /** Pans the map while the pointer is near an edge. */
  hasAutoPan: boolean;
  updateDrag: (sample: PointerSample) => void;
  commitDrag: (sample: PointerSample) => void;
};
