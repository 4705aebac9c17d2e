import * as z from 'zod';

import {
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
import {
  MAX_NODE_TEXT_LENGTH,
  MAX_NOTE_TEXT_LENGTH,
  MAX_RELATION_LABEL_LENGTH,
  MAX_STROKE_COORDINATE_COUNT,
  MAX_TITLE_LENGTH,
  MAX_WOBBLE,
} from './limits';
import type { CollectionName, RecordByCollection } from './types';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const timestampSchema = z.iso.datetime({ precision: 3 });

const metadataShape = {
  id: idSchema,
  updatedAt: timestampSchema,
  updatedBy: idSchema,
  deletedAt: timestampSchema.nullable(),
};

export const mapSchema = z.object({
  ...metadataShape,
  title: z.string().max(MAX_TITLE_LENGTH),
  layout: z.enum(MAP_LAYOUTS),
  wobble: z.int().min(0).max(MAX_WOBBLE),
  font: z.enum(MAP_FONTS),
  paperType: z.enum(PAPER_TYPES),
  paperColor: z.enum(PAPER_COLORS),
  createdAt: timestampSchema,
  rev: z.int().min(0),
  purgeRequestedAt: timestampSchema.nullable(),
});

export const nodeSchema = z.object({
  ...metadataShape,
  mapId: idSchema,
  parentId: idSchema.nullable(),
  order: z.number(),
  text: z.string().max(MAX_NODE_TEXT_LENGTH),
  markerColor: z.enum(MARKER_COLORS).nullable(),
  side: z.enum(NODE_SIDES).nullable(),
  collapsed: z.boolean(),
  offsetX: z.number(),
  offsetY: z.number(),
});

const decorationShape = {
  ...metadataShape,
  mapId: idSchema,
  nodeId: idSchema,
  dx: z.number(),
  dy: z.number(),
};

export const decorationSchema = z.discriminatedUnion('kind', [
  z.object({
    ...decorationShape,
    kind: z.literal('note'),
    text: z.string().max(MAX_NOTE_TEXT_LENGTH),
    color: z.enum(NOTE_COLORS),
  }),
  z.object({
    ...decorationShape,
    kind: z.literal('sticker'),
    stickerId: z.enum(STICKER_IDS),
    color: z.enum(STROKE_COLORS),
  }),
  z.object({
    ...decorationShape,
    kind: z.literal('stroke'),
    points: z.array(z.number()).min(2).max(MAX_STROKE_COORDINATE_COUNT),
    strokeTool: z.enum(STROKE_TOOLS),
    color: z.enum(STROKE_COLORS),
  }),
]);

export const relationSchema = z.object({
  ...metadataShape,
  mapId: idSchema,
  fromNodeId: idSchema,
  toNodeId: idSchema,
  label: z.string().max(MAX_RELATION_LABEL_LENGTH).optional(),
});

export const schemaByCollection: {
  [Name in CollectionName]: z.ZodType<RecordByCollection[Name]>;
} = {
  maps: mapSchema,
  nodes: nodeSchema,
  decorations: decorationSchema,
  relations: relationSchema,
};
