import type { ReviewProgress } from '@abstract/records/reviewStates';
import type { NodeRecord } from '@abstract/records/types';

export type NodeAddress = { mapId: string; nodeId: string };

export type ReviewItem = NodeAddress & {
  /** The node was missed earlier in the round. */
  isRepeat?: boolean;
};

export type ReviewResult = 'known' | 'missed' | 'excluded';

export type ReviewAnswer = {
  result: ReviewResult;
  /** As the answer wrote it. */
  record: NodeRecord;
  previousProgress: ReviewProgress;
};

export type ReviewRound = {
  /** The root of the reviewed subtree; `null` for a round across maps. */
  scope: NodeAddress | null;
  items: ReviewItem[];
  /** One for each of the first `items`, so its length is the current index. */
  answers: ReviewAnswer[];
  isRevealed: boolean;
};
