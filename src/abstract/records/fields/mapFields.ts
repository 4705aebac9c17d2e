import {
  BRANCH_STYLES,
  DEFAULT_PAPER_COLOR,
  DEFAULT_PAPER_TYPE,
  DEFAULT_WOBBLE,
  MAP_FONTS,
  MAP_LAYOUTS,
  MARKER_COLORS,
  PAPER_COLORS,
  PAPER_TYPES,
} from '../constants';
import {
  MAX_NOTEBOOK_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_WOBBLE,
} from '../limits';
import { createTimestampSchema, METADATA_FIELDS } from './commonFields';
import type { FieldTable } from './types';

export const MAP_STYLE_FIELDS = {
  layout: { createSchema: z => z.enum(MAP_LAYOUTS), defaultValue: 'balanced' },
  branchStyle: {
    createSchema: z => z.enum(BRANCH_STYLES),
    isOptional: true,
    defaultValue: 'pen',
  },
  wobble: {
    createSchema: z => z.int().min(0).max(MAX_WOBBLE),
    defaultValue: DEFAULT_WOBBLE,
  },
  font: { createSchema: z => z.enum(MAP_FONTS), defaultValue: 'patrickHand' },
  paperType: {
    createSchema: z => z.enum(PAPER_TYPES),
    defaultValue: DEFAULT_PAPER_TYPE,
  },
  paperColor: {
    createSchema: z => z.enum(PAPER_COLORS),
    defaultValue: DEFAULT_PAPER_COLOR,
  },
} satisfies FieldTable;

export const MAP_FIELDS = {
  ...METADATA_FIELDS,
  ...MAP_STYLE_FIELDS,
  title: {
    createSchema: z => z.string().max(MAX_TITLE_LENGTH),
    isTypedText: true,
  },
  /** A notebook is the set of maps that name it. */
  notebookName: {
    createSchema: z => z.string().max(MAX_NOTEBOOK_NAME_LENGTH),
    isOptional: true,
    defaultValue: '',
    priority: 'low',
  },
  notebookColor: {
    createSchema: z => z.enum(MARKER_COLORS),
    isOptional: true,
    priority: 'low',
  },
  isPinned: {
    createSchema: z => z.boolean(),
    isOptional: true,
    defaultValue: false,
    priority: 'low',
  },
  createdAt: { createSchema: createTimestampSchema },
  rev: { createSchema: z => z.int().min(0) },
  purgeRequestedAt: {
    createSchema: z => createTimestampSchema(z).nullable(),
    defaultValue: null,
    mergeGroup: 'deletion',
  },
} satisfies FieldTable;
