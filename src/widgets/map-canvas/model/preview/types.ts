import type { MapDocument } from '@abstract/records/types';

/** A document, with its differences from the open map. */
export type PreviewContent = {
  document: MapDocument;
  removedIds: ReadonlySet<string>;
  editedIds: ReadonlySet<string>;
  /** The nodes to step through. The preview opens on the first. */
  changedNodeIds: string[];
};
