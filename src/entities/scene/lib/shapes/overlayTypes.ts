import type { ElementReference } from '@abstract/records/tree';
import type {
  DecorationContent,
  NodeRecord,
  StrokeRecord,
} from '@abstract/records/types';

import type { Point } from '../geometry/types';
import type { Question } from '../layout/queries/questions';

/** Editor state that changes at most once per user action. */
export type SceneOverlay = {
  selectedIds?: ReadonlySet<string>;
  /** In the preview of a version: what the map has lost or changed since. */
  removedIds?: ReadonlySet<string>;
  editedIds?: ReadonlySet<string>;
  /** Its label is not drawn. */
  editedElement?: ElementReference | null;
  /** Nodes whose label has a drawable of its own. */
  enlargedNodeIds?: ReadonlySet<string>;
  /** Nodes whose label is left out, as on a worksheet. */
  blankNodeIds?: ReadonlySet<string>;
  searchMatch?: ElementReference | null;
  /** Nodes whose label is replaced by a marker strip. */
  coveredNodeIds?: ReadonlySet<string> | null;
  /** Covers what discloses the answer, and dims what is not its cue. */
  question?: Question | null;
  /** Returns how pale a node's label is, from 0 to 1. */
  getLabelFade?: (record: NodeRecord) => number;
  /** Returns how much of a node is drawn over its dimmed copy, from 0 to 1. */
  getInkProgress?: (nodeId: string) => number;
  /**
   * The element under the pointer of a drag. It and the other selected elements
   * are drawn translucent in place, and opaque at `LiveOverlay.dragOffset`.
   */
  draggedElement?: ElementReference | null;
};

/** Editor state that can change on every frame. */
export type LiveOverlay = {
  hoveredNodeId?: string | null;
  /** The node that a drop, a decoration or a relation would attach to. */
  targetNodeId?: string | null;
  dragOffset?: Point | null;
  /** The node from which a connector is drawn to the dragged node. */
  dragParentId?: string | null;
  insertionMarker?: { start: Point; end: Point } | null;
  decorationPreview?: { content: DecorationContent; position: Point } | null;
  /** A marquee or lasso, with the elements that it would select. */
  selectionArea?: { outline: Point[]; elements: ElementReference[] } | null;
  /** With `isReversed`, the arrow points from `end` to the node. */
  relationPreview?: {
    fromNodeId: string;
    end: Point;
    isReversed?: boolean;
  } | null;
};

/** The stroke being drawn. `points` is `[x0, y0, x1, y1, ...]` in map space. */
export type LiveStroke = Pick<
  StrokeRecord,
  'points' | 'pressures' | 'strokeTool' | 'strokeWidth' | 'color'
>;
