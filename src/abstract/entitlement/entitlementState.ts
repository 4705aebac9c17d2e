import {
  DAY_MS,
  DELETION_NOTICE_DAYS,
  READ_ONLY_DAYS,
  RETENTION_DAYS,
  TRIAL_REMINDER_DAYS,
} from './constants';
import type { Entitlement, EntitlementState, LapseTimeline } from './types';

const PLUS_STATES: readonly EntitlementState[] = [
  'trial',
  'trialEnding',
  'active',
  'lifetime',
];

/**
 * Returns the deadlines that apply unless `entitlement` is renewed, or `null`
 * when it cannot lapse (free or lifetime).
 */
export function getLapseTimeline(
  entitlement: Entitlement,
): LapseTimeline | null {
  const endsAt = entitlement.lapsedAt ?? entitlement.expiresAt;
  if (endsAt === null) {
    return null;
  }
  const lapseTime = Date.parse(endsAt);
  return {
    writableUntil: lapseTime,
    readableUntil: lapseTime + READ_ONLY_DAYS * DAY_MS,
    deletionNoticeAt: lapseTime + DELETION_NOTICE_DAYS * DAY_MS,
    deletionAt: lapseTime + RETENTION_DAYS * DAY_MS,
  };
}

function getLapseState(timeline: LapseTimeline, now: number): EntitlementState {
  if (now < timeline.readableUntil) {
    return 'readOnly';
  }
  if (now < timeline.deletionNoticeAt) {
    return 'hidden';
  }
  return now < timeline.deletionAt ? 'deletionNotice' : 'deleted';
}

/** `now` is in epoch milliseconds. */
export function getEntitlementState(
  entitlement: Entitlement,
  now: number,
): EntitlementState {
  if (entitlement.product === null) {
    return 'free';
  }
  const timeline = getLapseTimeline(entitlement);
  if (timeline && now >= timeline.writableUntil) {
    return getLapseState(timeline, now);
  }
  if (!entitlement.plus) {
    // The lapse was recorded by a clock that is ahead of `now`.
    return 'readOnly';
  }
  if (entitlement.product === 'lifetime') {
    return 'lifetime';
  }
  const remainingTrialMs = entitlement.trialEndsAt
    ? Date.parse(entitlement.trialEndsAt) - now
    : 0;
  if (remainingTrialMs <= 0) {
    return 'active';
  }
  return remainingTrialMs <= TRIAL_REMINDER_DAYS * DAY_MS
    ? 'trialEnding'
    : 'trial';
}

export function isPlusState(state: EntitlementState): boolean {
  return PLUS_STATES.includes(state);
}
