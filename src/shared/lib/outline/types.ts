import type { ImageFields } from '@abstract/records/images';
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
  'boundary',
  'numbering',
  'color',
  'attribute',
  'comment',
  'encryptedNode',
] as const;

/**
 * A kind of source content that a map cannot hold. A `tableHeader` is kept in
 * details, and is reported because it may have been a row of data.
 */
export type OmissionKind = (typeof OMISSION_KINDS)[number] | 'tableHeader';

export type SourceImage = {
  /** A URL, a data URI, a file path, or the name of an entry in the source archive. */
  uri: string;
  /** Set once the image is stored. */
  fields?: ImageFields;
};

/**
 * A node as its file describes it. Readers report what the source has, and
 * `convertNode` alone decides what a map keeps of it.
 */
export type SourceNode = Pick<
  OutlineNode,
  'text' | 'key' | 'side' | 'collapsed'
> & {
  children: SourceNode[];
  /** These become the node's details. */
  notes: string[];
  stickyNotes?: string[];
  /** Relations that start at the node. */
  relations?: OutlineRelation[];
  /** Link targets: web addresses and file paths. */
  links: string[];
  images: SourceImage[];
  /** The source's own icon names. */
  icons: string[];
  /** `#rgb`, `#rrggbb`, `#rrggbbaa` or a colour name. */
  color?: string;
  taskState?: 'open' | 'done';
  /** Applies to the whole text, like `isStruckThrough`. */
  isBold?: boolean;
  isStruckThrough?: boolean;
  isBoxed?: boolean;
  isCodeBlock?: boolean;
  hasBoundary?: boolean;
  hasNumberedChildren?: boolean;
  /** Content that has no field above. */
  omissions: OmissionKind[];
};

/** The result of every reader. */
export type SourceOutline = {
  /** Its text is the document title, and its children are the top-level nodes. */
  document: SourceNode;
  relations?: OutlineRelation[];
};

/** An outline whose text is within the limits of a map. */
export type ParsedOutline = Outline & {
  /** One entry per omitted item. */
  omissions: OmissionKind[];
};
