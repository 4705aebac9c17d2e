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
  imageUri?: string;
  markerIds: string[];
  /** Property names have no namespace prefix. */
  style: Partial<Record<string, string>>;
  /** `master` for the topic itself, or child indices such as `(0,2)`. */
  boundaryRanges: string[];
  numberFormat?: string;
  /** `type` is `attached`, `detached`, `summary` or `callout`. */
  childGroups: { type: string; topics: XmindTopic[] }[];
};

export type XmindSheet = {
  title: string;
  rootTopic: XmindTopic;
  relations: OutlineRelation[];
};
