import type { Subtree } from '@abstract/records/subtree';
import type { MapTree, TreeNode } from '@abstract/records/tree';
import type {
  DecorationRecord,
  MapLayout,
  RelationRecord,
} from '@abstract/records/types';

import type { CubicCurve, Point, Rect, Size } from '../geometry/types';
import type { TextAlign, TextEngine } from '../text/types';
import type { LabelPart } from './labelParts';
import type { Block, BlockPosition, Spine } from './packing/types';
import type { LayoutStyle, NodeStyle } from './styles/types';

/** The direction from a node towards its children. */
export type GrowthDirection = 'right' | 'left' | 'down';

export type MeasureContext = {
  textEngine: TextEngine;
  layoutStyle: LayoutStyle;
};

/** The rectangles are relative to the corner of the box. */
export type NodeBox = Size & {
  labelRect: Rect;
  /** Contains the label and its parts. */
  contentRect: Rect;
  parts: readonly (LabelPart & { rect: Rect })[];
};

export type DecorationLayout<Type = DecorationRecord> = {
  record: Type;
  /** The centre of a note or sticker; the origin of a stroke's `points`. */
  position: Point;
  bounds: Rect;
};

/** The geometry of a subtree, relative to the corner of its root's box. */
export type SubtreeMetrics = Omit<Block, 'childPositions'> & {
  subtree: Subtree;
  /** The other fields hold only for this `style` and the next four fields. */
  style: NodeStyle;
  /** Equals `direction`, except for the root of a balanced map. */
  layout: MapLayout;
  /** Shifts the children across the growth direction, as a part of their spread. */
  spreadBias: number;
  /** From 1 when the parent numbers its children, else 0. */
  ordinal: number;
  /** Widens the box on the right, which aligns the checkboxes of siblings. */
  extraWidth: number;
  /** Whether a visible descendant has a boundary. */
  hasInnerBoundary: boolean;
  direction: GrowthDirection;
  box: NodeBox;
  decorations: readonly DecorationLayout[];
  /** Empty when the node is collapsed. */
  childPositions: readonly BlockPosition<SubtreeMetrics>[];
};

/** A node that is not hidden by a collapsed ancestor, with its box. */
export type SceneNode = Rect & {
  kind: 'node';
  id: string;
  treeNode: TreeNode;
  parent: SceneNode | null;
  /** Empty when the node is collapsed. Positioned on the first read. */
  readonly children: SceneNode[];
  /** `right` for a leaf in a column. */
  direction: GrowthDirection;
  style: NodeStyle;
  metrics: SubtreeMetrics;
  /** Contains the node and its descendants, with their connectors and decorations. */
  subtreeBounds: Rect;
  /** The cross-axis distance from the parent's port to the node or its column. */
  crossOffset: number;
  /** The vector by which a collision moved the node from its own position. */
  displacement: Point;
  /**
   * Set when the siblings share one trunk line: the cross-axis offset from the
   * parent to the preceding sibling on the trunk, or 0 for the first one.
   */
  trunkOffset: number | null;
  /** Set for a leaf in a column. */
  spine: Spine | null;
};

export type DecorationKind = DecorationRecord['kind'];

export type SceneDecoration<Kind extends DecorationKind = DecorationKind> =
  DecorationLayout<DecorationRecord & { kind: Kind }> & {
    kind: 'decoration';
    id: string;
    node: SceneNode;
  };

export type RelationRoute = {
  curve: CubicCurve;
  /** For an empty label, the position at which its editor opens. */
  labelBounds: Rect;
  bounds: Rect;
};

export type SceneRelation = {
  kind: 'relation';
  id: string;
  record: RelationRecord;
  /** Contains every possible route. */
  maxBounds: Rect;
  /** Searches for the route on the first call. */
  getRoute: () => RelationRoute;
};

export type SceneElement = SceneNode | SceneDecoration | SceneRelation;

export type Scene = MeasureContext & {
  tree: MapTree;
  root: SceneNode;
  /** In depth-first pre-order. The first read positions every node. */
  nodes: SceneNode[];
  nodesById: Pick<ReadonlyMap<string, SceneNode>, 'get' | 'has'>;
  /** In drawing order. The first read positions every decoration. */
  decorations: SceneDecoration[];
  relations: SceneRelation[];
  /** Contains everything that is drawn. */
  bounds: Rect;
  /** True while label sizes are estimates because the typeface is loading. */
  isProvisional: boolean;
};

/** The area and text style of a label. `rotation` is in radians about its centre. */
export type LabelFrame = Rect & {
  fontSize: number;
  lineHeight: number;
  maxWidth: number;
  boldWidth: number;
  letterSpacing: number;
  textAlign: TextAlign;
  color: string;
  /** Whether the label is light text on solid ink. */
  isOnInk: boolean;
  rotation: number;
};
