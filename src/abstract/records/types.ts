import type {
  COLLECTION_NAMES,
  MAP_FONTS,
  MAP_LAYOUTS,
  MARKER_COLORS,
  NODE_SIDES,
  NOTE_COLORS,
  PAPER_COLORS,
  PAPER_TYPES,
  STICKER_IDS,
  STROKE_COLORS,
  STROKE_TOOLS,
} from './constants';

export type MapLayout = (typeof MAP_LAYOUTS)[number];
export type MapFont = (typeof MAP_FONTS)[number];
export type PaperType = (typeof PAPER_TYPES)[number];
export type PaperColor = (typeof PAPER_COLORS)[number];
export type MarkerColor = (typeof MARKER_COLORS)[number];
export type NoteColor = (typeof NOTE_COLORS)[number];
export type StrokeColor = (typeof STROKE_COLORS)[number];
export type StrokeTool = (typeof STROKE_TOOLS)[number];
export type NodeSide = (typeof NODE_SIDES)[number];
export type StickerId = (typeof STICKER_IDS)[number];
export type CollectionName = (typeof COLLECTION_NAMES)[number];

/** Timestamps are `Date.toISOString()` values, so they sort as strings. */
export type RecordMetadata = {
  id: string;
  updatedAt: string;
  /** Device id. Breaks `updatedAt` ties. */
  updatedBy: string;
  deletedAt: string | null;
};

export type MapStyle = {
  layout: MapLayout;
  wobble: number;
  font: MapFont;
  paperType: PaperType;
  paperColor: PaperColor;
};

export type MapRecord = RecordMetadata &
  MapStyle & {
    title: string;
    createdAt: string;
    rev: number;
    purgeRequestedAt: string | null;
  };

export type NodeRecord = RecordMetadata & {
  mapId: string;
  parentId: string | null;
  order: number;
  text: string;
  markerColor: MarkerColor | null;
  side: NodeSide | null;
  collapsed: boolean;
  offsetX: number;
  offsetY: number;
};

export type DecorationContent =
  | { kind: 'note'; text: string; color: NoteColor }
  | { kind: 'sticker'; stickerId: StickerId; color: StrokeColor }
  | {
      kind: 'stroke';
      /** `[x0, y0, x1, y1, ...]`, relative to the decoration's position. */
      points: number[];
      strokeTool: StrokeTool;
      color: StrokeColor;
    };

/** `dx` and `dy` are the offset from the centre of node `nodeId`. */
export type DecorationAnchor = { nodeId: string; dx: number; dy: number };

export type DecorationRecord = RecordMetadata & {
  mapId: string;
} & DecorationAnchor &
  DecorationContent;

export type RelationRecord = RecordMetadata & {
  mapId: string;
  fromNodeId: string;
  toNodeId: string;
  label?: string;
};

export type RecordByCollection = {
  maps: MapRecord;
  nodes: NodeRecord;
  decorations: DecorationRecord;
  relations: RelationRecord;
};

export type RecordEntry<Name extends CollectionName = CollectionName> = {
  [Key in Name]: { collection: Key; record: RecordByCollection[Key] };
}[Name];

/** `before` is `null` for an insert. A deletion has a tombstone as `after`. */
export type RecordChange<Name extends CollectionName = CollectionName> = {
  [Key in Name]: {
    collection: Key;
    before: RecordByCollection[Key] | null;
    after: RecordByCollection[Key];
  };
}[Name];

/** Every record of one map, tombstones included. Immutable. */
export type MapDocument = {
  readonly map: MapRecord;
  readonly nodes: ReadonlyMap<string, NodeRecord>;
  readonly decorations: ReadonlyMap<string, DecorationRecord>;
  readonly relations: ReadonlyMap<string, RelationRecord>;
};
