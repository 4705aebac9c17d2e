import type {
  ElementReference,
  MapTree,
  TreeNode,
} from '@abstract/records/tree';
import type {
  DecorationContent,
  DecorationRecord,
  RelationRecord,
  StrokeColor,
  StrokeTool,
} from '@abstract/records/types';

import type { TextAlign, TextEngine } from '../lib/text/types';

// Coordinates are in map space: pixels at zoom 1, with y pointing down.
export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Rect = Point & Size;
export type CubicCurve = [Point, Point, Point, Point];

/** `screen = map * zoom + (x, y)`. */
export type Viewport = { x: number; y: number; zoom: number };

/** The direction from a node towards its children. */
export type GrowthDirection = 'right' | 'left' | 'down';

/** A node that is not hidden by a collapsed ancestor, with its box. */
export type SceneNode = Rect & {
  id: string;
  treeNode: TreeNode;
  parent: SceneNode | null;
  /** Empty when the node is collapsed. Positioned on the first read. */
  readonly children: SceneNode[];
  direction: GrowthDirection;
  labelSize: Size;
  /** Contains the node, its descendants and the connectors to all of them. */
  subtreeBounds: Rect;
  /**
   * Set when the siblings share one trunk line: the cross-axis offset from the
   * parent to the preceding sibling on the trunk, or 0 for the first one.
   */
  trunkOffset: number | null;
};

export type SceneDecoration = {
  id: string;
  record: DecorationRecord;
  node: SceneNode;
  /** The centre of a note or sticker; the origin of a stroke's `points`. */
  position: Point;
  bounds: Rect;
};

export type RelationRoute = {
  curve: CubicCurve;
  /** For an empty label, the position at which its editor opens. */
  labelBounds: Rect;
  bounds: Rect;
};

export type SceneRelation = {
  id: string;
  record: RelationRecord;
  /** Contains every possible route. */
  maxBounds: Rect;
  /** Searches for the route on the first call. */
  getRoute: () => RelationRoute;
};

export type Scene = {
  tree: MapTree;
  root: SceneNode;
  /** In depth-first pre-order. The first read positions every node. */
  nodes: SceneNode[];
  nodesById: Pick<ReadonlyMap<string, SceneNode>, 'get' | 'has'>;
  /** In drawing order. */
  decorations: SceneDecoration[];
  relations: SceneRelation[];
  /** Contains everything that is drawn. */
  bounds: Rect;
  textEngine: TextEngine;
  /** True while label sizes are estimates because the typeface is loading. */
  isProvisional: boolean;
};

/** The area and text style of a label. `rotation` is in radians about its centre. */
export type LabelFrame = Rect & {
  fontSize: number;
  lineHeight: number;
  maxWidth: number;
  textAlign: TextAlign;
  color: string;
  rotation: number;
};

/** Editor state that changes at most once per user action. */
export type SceneOverlay = {
  selection?: ElementReference | null;
  /** Its label is not drawn. */
  editedElement?: ElementReference | null;
  searchMatch?: ElementReference | null;
  /** Nodes whose label is replaced by a marker strip. */
  coveredNodeIds?: ReadonlySet<string> | null;
  /** Drawn translucent in place, and opaque at `LiveOverlay.dragOffset`. */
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
  relationPreview?: { fromNodeId: string; end: Point } | null;
};

/** The stroke being drawn. `points` is `[x0, y0, x1, y1, ...]` in map space. */
export type LiveStroke = {
  points: number[];
  strokeTool: StrokeTool;
  color: StrokeColor;
};
