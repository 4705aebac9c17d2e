import type { OutlineRelation } from '@abstract/records/outline';

/** A topic of either Xmind form. */
export type XmindTopic = {
  id?: string;
  title: string;
  href?: string;
  isFolded: boolean;
  /** Notes, comments and boundary titles. */
  notes: string[];
  labels: string[];
  hasImage: boolean;
  markerCount: number;
  /** `type` is `attached`, `detached`, `summary` or `callout`. */
  childGroups: { type: string; topics: XmindTopic[] }[];
};

export type XmindSheet = {
  title: string;
  rootTopic: XmindTopic;
  relations: OutlineRelation[];
};
