import type { MapDocument, RecordChange } from '@abstract/records/types';

/** The inputs that make a command's result deterministic. */
export type WriteContext = {
  /** Milliseconds since the Unix epoch. */
  time: number;
  deviceId: string;
  createId: () => string;
};

export type CommandContext = WriteContext & {
  document: MapDocument;
  focusRootId?: string;
};

/** Pure. Returns at most one change per record, or throws `CommandError`. */
export type MapCommand = (context: CommandContext) => RecordChange[];

export type ElementIds = Record<
  'nodeIds' | 'decorationIds' | 'relationIds',
  readonly string[]
>;

export type RejectionReason =
  | 'nodeCountLimit'
  | 'nodeDepthLimit'
  | 'imageCountLimit'
  | 'textLengthLimit'
  | 'pasteLengthLimit'
  | 'inputLengthLimit'
  | 'detailsLengthLimit'
  | 'contentConflict'
  | 'invalidLink'
  | 'strokeLengthLimit'
  | 'plusRequired'
  | 'mapArriving'
  | 'recordNotFound'
  | 'rootNode'
  | 'outsideFocus'
  | 'parentInSubtree'
  | 'noPreviousSibling'
  | 'noGrandparent'
  | 'nothingToSort'
  | 'relationToSelf'
  | 'relationToParent'
  | 'duplicateRelation';

export class CommandError extends Error {
  readonly reason: RejectionReason;

  constructor(reason: RejectionReason, message: string) {
    super(message);
    this.name = 'CommandError';
    this.reason = reason;
  }
}
