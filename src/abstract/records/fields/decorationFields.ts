import {
  COLLECTION_NAMES,
  NOTE_COLORS,
  STICKER_IDS,
  STROKE_COLORS,
  STROKE_TOOLS,
} from '../constants';
import {
  MAX_NOTE_TEXT_LENGTH,
  MAX_STICKER_SCALE,
  MAX_STROKE_COORDINATE_COUNT,
  MAX_STROKE_POINT_COUNT,
  MAX_STROKE_WIDTH,
  MIN_STICKER_SCALE,
  MIN_STROKE_WIDTH,
} from '../limits';
import { CONTENT_METADATA_FIELDS, createIdSchema } from './commonFields';
import type { FieldTable } from './types';

/** `dx` and `dy` are the offset from the centre of node `nodeId`. */
export const ANCHOR_FIELDS = {
  nodeId: {
    createSchema: createIdSchema,
    mergeGroup: 'geometry',
    isCopied: false,
  },
  dx: { createSchema: z => z.number(), mergeGroup: 'geometry' },
  dy: { createSchema: z => z.number(), mergeGroup: 'geometry' },
} satisfies FieldTable;

const DECORATION_FIELDS = { ...CONTENT_METADATA_FIELDS, ...ANCHOR_FIELDS };

export const NOTE_FIELDS = {
  ...DECORATION_FIELDS,
  kind: { createSchema: z => z.literal('note') },
  text: {
    createSchema: z => z.string().max(MAX_NOTE_TEXT_LENGTH),
    isTypedText: true,
  },
  color: { createSchema: z => z.enum(NOTE_COLORS) },
  /** The note holds text that lost a merge. */
  isConflict: {
    createSchema: z => z.boolean(),
    isOptional: true,
    defaultValue: false,
    isCopied: false,
  },
  /** The field that held that text, and the part of it that is on this note. */
  conflictSource: {
    createSchema: z =>
      z.object({
        collection: z.enum(COLLECTION_NAMES),
        recordId: createIdSchema(z),
        field: createIdSchema(z),
        textHash: createIdSchema(z),
        partIndex: z.int().min(0),
      }),
    isOptional: true,
    isCopied: false,
  },
} satisfies FieldTable;

export const STICKER_FIELDS = {
  ...DECORATION_FIELDS,
  kind: { createSchema: z => z.literal('sticker') },
  stickerId: { createSchema: z => z.enum(STICKER_IDS) },
  /** The sticker precedes the label of its node, and ignores `dx` and `dy`. */
  isInline: {
    createSchema: z => z.boolean(),
    isOptional: true,
    defaultValue: false,
    mergeGroup: 'geometry',
  },
  scale: {
    createSchema: z => z.number().min(MIN_STICKER_SCALE).max(MAX_STICKER_SCALE),
    isOptional: true,
    defaultValue: 1,
  },
  /** In degrees, clockwise. */
  rotation: {
    createSchema: z => z.number().min(-360).max(360),
    isOptional: true,
    defaultValue: 0,
  },
  color: { createSchema: z => z.enum(STROKE_COLORS) },
} satisfies FieldTable;

export const STROKE_FIELDS = {
  ...DECORATION_FIELDS,
  kind: { createSchema: z => z.literal('stroke') },
  /** `[x0, y0, x1, y1, ...]`, relative to the decoration's position. */
  points: {
    createSchema: z =>
      z.array(z.number()).min(2).max(MAX_STROKE_COORDINATE_COUNT),
    mergeGroup: 'geometry',
  },
  /** The stylus pressure at each point. */
  pressures: {
    createSchema: z =>
      z.array(z.number().min(0).max(1)).max(MAX_STROKE_POINT_COUNT),
    isOptional: true,
    mergeGroup: 'geometry',
  },
  /** The strokes of one node that share this id are one drawing. */
  groupId: {
    createSchema: createIdSchema,
    isOptional: true,
    mergeGroup: 'geometry',
  },
  /** In map pixels, at half pressure. Absent for the medium width of `strokeTool`. */
  strokeWidth: {
    createSchema: z => z.number().min(MIN_STROKE_WIDTH).max(MAX_STROKE_WIDTH),
    isOptional: true,
  },
  strokeTool: {
    createSchema: z => z.enum(STROKE_TOOLS),
    defaultValue: 'highlighter',
  },
  color: { createSchema: z => z.enum(STROKE_COLORS) },
} satisfies FieldTable;
