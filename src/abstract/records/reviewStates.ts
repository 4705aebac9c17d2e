import { DAY_MS } from '../entitlement/constants';
import type { REVIEW_FIELDS } from './fields/reviewFields';
import { isUrlLabel } from './links';
import type { NodeRecord } from './types';

export type ReviewProgress = Pick<NodeRecord, keyof typeof REVIEW_FIELDS>;
export type ReviewState = NonNullable<NodeRecord['reviewState']>;

/** Returns the device's calendar date at `time`, in days since the Unix epoch. */
export function getLocalDay(time: number): number {
  const date = new Date(time);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** Returns the time of `hour` o'clock on `day` in the device's time zone. */
export function getLocalTime(day: number, hour: number): number {
  return new Date(1970, 0, 1 + day, hour).getTime();
}

export function isReviewable(record: NodeRecord): boolean {
  return (
    record.deletedAt === null &&
    record.parentId !== null &&
    !record.isReviewExcluded &&
    record.text.trim() !== '' &&
    !isUrlLabel(record)
  );
}

/** Returns the state of a node that is on the schedule. */
export function getScheduledState(
  record: NodeRecord | undefined,
): ReviewState | undefined {
  return record?.reviewState && isReviewable(record)
    ? record.reviewState
    : undefined;
}

/** Returns the earliest date that any time zone had at the last review. */
export function getEarliestReviewDay({ reviewTime }: ReviewState): number {
  return Math.floor(reviewTime / DAY_MS) - 1;
}

/** A review in the future shows a wrong clock, so its `dueDay` is not trusted. */
export function isDue(state: ReviewState, day: number): boolean {
  return day >= state.dueDay || day < getEarliestReviewDay(state);
}

export function getReviewProgress({
  reviewState,
  isReviewExcluded,
}: NodeRecord): ReviewProgress {
  return { reviewState, isReviewExcluded };
}

export function omitReviewProgress(record: NodeRecord): NodeRecord {
  const { reviewState, isReviewExcluded, ...content } = record;
  return reviewState || isReviewExcluded ? content : record;
}
