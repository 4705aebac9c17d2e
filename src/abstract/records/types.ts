import type {
  BRANCH_STYLES,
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
import type {
  CONTENT_METADATA_FIELDS,
  METADATA_FIELDS,
} from './fields/commonFields';
import type {
  ANCHOR_FIELDS,
  NOTE_FIELDS,
  STICKER_FIELDS,
  STROKE_FIELDS,
} from './fields/decorationFields';
import type { MAP_FIELDS, MAP_STYLE_FIELDS } from './fields/mapFields';
import type { NODE_FIELDS } from './fields/nodeFields';
import type { RELATION_FIELDS } from './fields/relationFields';
import type { FieldValues } from './fields/types';

export type OmitFromUnion<Type, Key extends PropertyKey> = Type extends unknown
  ? Omit<Type, Key>
  : never;

export type MapLayout = (typeof MAP_LAYOUTS)[number];
export type BranchStyle = (typeof BRANCH_STYLES)[number];
export type MapFont = (typeof MAP_FONTS)[number];
export type PaperType = (typeof PAPER_TYPES)[number];
export type PaperColor = (typeof PAPER_COLORS)[number];
export type MarkerColor = (typeof MARKER_COLORS)[number];
export type NoteColor = (typeof NOTE_COLORS)[number];
export type StrokeColor = (typeof STROKE_COLORS)[number];
export type StrokeTool = (typeof STROKE_TOOLS)[number];
export type NodeSide = (typeof NODE_SIDES)[number];
export type RelationEnd = 'from' | 'to';
export type StickerId = (typeof STICKER_IDS)[number];
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export type RecordMetadata = FieldValues<typeof METADATA_FIELDS>;
export type MapStyle = FieldValues<typeof MAP_STYLE_FIELDS>;
export type MapRecord = FieldValues<typeof MAP_FIELDS>;
export type NodeRecord = FieldValues<typeof NODE_FIELDS>;
export type RelationRecord = FieldValues<typeof RELATION_FIELDS>;
export type NoteRecord = FieldValues<typeof NOTE_FIELDS>;
export type StickerRecord = FieldValues<typeof STICKER_FIELDS>;
export type StrokeRecord = FieldValues<typeof STROKE_FIELDS>;
export type DecorationRecord = NoteRecord | StickerRecord | StrokeRecord;
export type DecorationAnchor = FieldValues<typeof ANCHOR_FIELDS>;
export type DecorationContent = OmitFromUnion<
  DecorationRecord,
  keyof typeof CONTENT_METADATA_FIELDS | keyof DecorationAnchor
>;

export type RecordByCollection = {
  maps: MapRecord;
  nodes: NodeRecord;
  decorations: DecorationRecord;
  relations: RelationRecord;
};

export type AnyRecord = RecordByCollection[CollectionName];

export type RecordEntry<Name extends CollectionName = CollectionName> = {
  [Key in Name]: { collection: Key; record: RecordByCollection[Key] };
}[Name];

/**
 * A low-priority write, such as a fold, never outranks an edit, restores a
 * deleted record or counts as an edit of the map. `undefined` is normal priority.
 */
export type WritePriority = 'low' | undefined;

/** `before` is `null` for an insert. A deletion has a tombstone as `after`. */
export type RecordChange<Name extends CollectionName = CollectionName> = {
  [Key in Name]: {
    collection: Key;
    before: RecordByCollection[Key] | null;
    after: RecordByCollection[Key];
    priority?: WritePriority;
  };
}[Name];

/** Every record of one map, tombstones included. Immutable. */
export type MapDocument = {
  readonly map: MapRecord;
  readonly nodes: ReadonlyMap<string, NodeRecord>;
  readonly decorations: ReadonlyMap<string, DecorationRecord>;
  readonly relations: ReadonlyMap<string, RelationRecord>;
};
