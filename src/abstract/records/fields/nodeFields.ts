import {
  MARKER_COLORS,
  NODE_SIDES,
  TASK_STATES,
  TEXT_STYLES,
} from '../constants';
import {
  MAX_DETAILS_LENGTH,
  MAX_IMAGE_LENGTH,
  MAX_LINK_URL_LENGTH,
  MAX_NODE_TEXT_LENGTH,
  MIN_IMAGE_LENGTH,
} from '../limits';
import { LINK_URL_PATTERN } from '../links';
import { CONTENT_METADATA_FIELDS, createIdSchema } from './commonFields';
import { REVIEW_FIELDS } from './reviewFields';
import type { FieldTable, SchemaBuilder } from './types';

/** A side of the displayed image, in map space. */
const IMAGE_LENGTH_FIELD = {
  createSchema: (z: SchemaBuilder) =>
    z.number().min(MIN_IMAGE_LENGTH).max(MAX_IMAGE_LENGTH),
  isOptional: true,
  mergeGroup: 'imageSize',
} as const;

export const NODE_FIELDS = {
  ...CONTENT_METADATA_FIELDS,
  parentId: {
    createSchema: z => createIdSchema(z).nullable(),
    mergeGroup: 'position',
    isCopied: false,
  },
  order: {
    createSchema: z => z.number(),
    mergeGroup: 'position',
    isCopied: false,
  },
  side: {
    createSchema: z => z.enum(NODE_SIDES).nullable(),
    defaultValue: null,
    mergeGroup: 'position',
    isCopied: false,
  },
  text: {
    createSchema: z => z.string().max(MAX_NODE_TEXT_LENGTH),
    isTypedText: true,
  },
  details: {
    createSchema: z => z.string().max(MAX_DETAILS_LENGTH),
    isOptional: true,
    defaultValue: '',
    isTypedText: true,
    maxJoinedLength: MAX_DETAILS_LENGTH,
  },
  taskState: { createSchema: z => z.enum(TASK_STATES), isOptional: true },
  linkUrl: {
    createSchema: z =>
      z.string().max(MAX_LINK_URL_LENGTH).regex(LINK_URL_PATTERN),
    isOptional: true,
    isPreserved: true,
  },
  linkedMapId: { createSchema: createIdSchema, isOptional: true },
  textStyles: {
    createSchema: z => z.array(z.enum(TEXT_STYLES)).max(TEXT_STYLES.length),
    isOptional: true,
    defaultValue: [],
  },
  hasBoundary: {
    createSchema: z => z.boolean(),
    isOptional: true,
    defaultValue: false,
  },
  hasNumberedChildren: {
    createSchema: z => z.boolean(),
    isOptional: true,
    defaultValue: false,
  },
  /** Merges apart from the size, so that a resize cannot discard a new image. */
  imageId: {
    createSchema: createIdSchema,
    isOptional: true,
    isPreserved: true,
  },
  imageWidth: IMAGE_LENGTH_FIELD,
  imageHeight: IMAGE_LENGTH_FIELD,
  markerColor: {
    createSchema: z => z.enum(MARKER_COLORS).nullable(),
    defaultValue: null,
    mergeGroup: 'color',
  },
  /** The `markerColor` that the node had as a root child, while it is deeper. */
  rootChildColor: {
    createSchema: z => z.enum(MARKER_COLORS),
    isOptional: true,
    mergeGroup: 'color',
  },
  collapsed: {
    createSchema: z => z.boolean(),
    defaultValue: false,
    priority: 'low',
  },
  offsetX: {
    createSchema: z => z.number(),
    defaultValue: 0,
    mergeGroup: 'offset',
    isCopied: false,
  },
  offsetY: {
    createSchema: z => z.number(),
    defaultValue: 0,
    mergeGroup: 'offset',
    isCopied: false,
  },
  ...REVIEW_FIELDS,
} satisfies FieldTable;
