import type {
  NOTE_FIELDS,
  STICKER_FIELDS,
  STROKE_FIELDS,
} from './fields/decorationFields';
import type { NODE_FIELDS } from './fields/nodeFields';
import type { RELATION_FIELDS } from './fields/relationFields';
import type { CopiedValues } from './fields/types';
import type { ReviewProgress } from './reviewStates';
import type { NodeSide } from './types';

export type OutlineDecoration =
  | CopiedValues<typeof NOTE_FIELDS>
  | CopiedValues<typeof STICKER_FIELDS>
  | CopiedValues<typeof STROKE_FIELDS>;

/** A subtree without record ids: the result of every parser and of a copy. */
export type OutlineNode = Partial<CopiedValues<typeof NODE_FIELDS>> & {
  text: string;
  children: OutlineNode[];
  /** Identifies the node to `OutlineRelation`. */
  key?: string;
  side?: NodeSide | null;
  decorations?: OutlineDecoration[];
  /** Set only for a node that is moved by cut and paste. */
  reviewProgress?: ReviewProgress;
};

export type OutlineRelation = CopiedValues<typeof RELATION_FIELDS> & {
  fromKey: string;
  toKey: string;
};

export type Outline = { nodes: OutlineNode[]; relations: OutlineRelation[] };
