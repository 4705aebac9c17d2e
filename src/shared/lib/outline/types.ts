import type {
  Outline,
  OutlineNode,
  OutlineRelation,
} from '@abstract/records/outline';

export const OMISSION_KINDS = [
  'image',
  'icon',
  'fileLink',
  'relation',
  'encryptedNode',
] as const;

/** A kind of source content that a map cannot hold. */
export type OmissionKind = (typeof OMISSION_KINDS)[number];

/** A node as its file describes it, before the limits of a map apply. */
export type SourceNode = Pick<
  OutlineNode,
  'text' | 'key' | 'side' | 'collapsed'
> & {
  children: SourceNode[];
  notes: string[];
  /** Link targets: web addresses and file paths. */
  links: string[];
  omissions: OmissionKind[];
};

export type SourceOutline = {
  title?: string;
  nodes: SourceNode[];
  relations?: OutlineRelation[];
};

/** The result of every parser. Its text is within the limits of a map. */
export type ParsedOutline = Outline & {
  /** The name of the document, when the file has one. */
  title?: string;
  /** One entry per omitted item. */
  omissions: OmissionKind[];
};
