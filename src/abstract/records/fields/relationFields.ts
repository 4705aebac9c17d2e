import { MAX_CONTROL_OFFSET, MAX_RELATION_LABEL_LENGTH } from '../limits';
import { CONTENT_METADATA_FIELDS, createIdSchema } from './commonFields';
import type { FieldDefinition, FieldTable } from './types';

/**
 * The offset of the curve's middle from the midpoint between the centres of its
 * nodes. Without either coordinate, the layout chooses the route.
 */
const CONTROL_OFFSET_FIELD = {
  createSchema: z =>
    z.number().min(-MAX_CONTROL_OFFSET).max(MAX_CONTROL_OFFSET),
  isOptional: true,
  mergeGroup: 'controlOffset',
} satisfies FieldDefinition;

export const RELATION_FIELDS = {
  ...CONTENT_METADATA_FIELDS,
  fromNodeId: {
    createSchema: createIdSchema,
    mergeGroup: 'endpoints',
    isCopied: false,
  },
  toNodeId: {
    createSchema: createIdSchema,
    mergeGroup: 'endpoints',
    isCopied: false,
  },
  label: {
    createSchema: z => z.string().max(MAX_RELATION_LABEL_LENGTH),
    isOptional: true,
    defaultValue: '',
    isTypedText: true,
  },
  controlOffsetX: CONTROL_OFFSET_FIELD,
  controlOffsetY: CONTROL_OFFSET_FIELD,
} satisfies FieldTable;
