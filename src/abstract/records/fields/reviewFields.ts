import { DAY_MS } from '../../entitlement/constants';
import type { FieldTable } from './types';

/** The last day of the year 9999, in days since the Unix epoch. */
const MAX_DAY = 2_932_896;

/** The review progress of a node. It belongs to the user, so no copy carries it. */
export const REVIEW_FIELDS = {
  /** An FSRS card. `dueDay` is a calendar date without a time zone; see `getLocalDay`. */
  reviewState: {
    createSchema: z =>
      z.object({
        phase: z.enum(['learning', 'review', 'relearning']),
        stability: z.number().min(0.001).max(36_500),
        difficulty: z.number().min(1).max(10),
        reviewTime: z
          .int()
          .min(0)
          .max(MAX_DAY * DAY_MS),
        dueDay: z.int().min(-1).max(MAX_DAY),
      }),
    isOptional: true,
    priority: 'low',
    timeProperty: 'reviewTime',
    isCopied: false,
  },
  isReviewExcluded: {
    createSchema: z => z.boolean(),
    isOptional: true,
    defaultValue: false,
    priority: 'low',
    isCopied: false,
  },
} satisfies FieldTable;
