import type { Rect } from '@entities/scene/lib/geometry/types';

export type Slide = {
  /** Unique in a plan, and the same when the plan is made for another size. */
  key: string;
  /** An overview dims nothing. */
  isOverview?: boolean;
  title: string;
  /** What a screen reader reads after `title`. */
  texts: string[];
  /** Each parent precedes its children. */
  nodeIds: string[];
  bounds: Rect;
};
