import type { AnyRecord, CollectionName } from '@abstract/records/types';

/** What the version was saved before. */
export type VersionTrigger = 'edit' | 'removal' | 'restore';

export type VersionHeader = {
  id: string;
  /** The time in ms of the last edit that the version contains. */
  time: number;
  trigger: VersionTrigger;
};

/** `null` is a record that is deleted or does not exist. */
export type VersionChange = {
  collection: CollectionName;
  id: string;
  before: AnyRecord | null;
  after: AnyRecord | null;
};

/** An earlier state of a map. `changes` lead from it to the next version, or to the present. */
export type MapVersion = VersionHeader & { changes: VersionChange[] };
