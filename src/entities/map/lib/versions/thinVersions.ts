import { DAY_MS } from '@abstract/entitlement/constants';

import { isSignificantVersion, mergeVersions } from './mergeVersions';
import type { MapVersion } from './types';
import { removesSeveralNodes } from './versionChanges';
import { VERSION_RETENTION_DAYS } from './versionLimits';

export const HOUR_MS = DAY_MS / 24;
const RETENTION_MS = VERSION_RETENTION_DAYS * DAY_MS;

/** Up to `maxAgeMs`, the last version of each period is kept. */
const TIERS = [
  { maxAgeMs: 2 * DAY_MS, periodMs: 0 },
  { maxAgeMs: 7 * DAY_MS, periodMs: HOUR_MS },
  { maxAgeMs: RETENTION_MS, periodMs: DAY_MS },
  { maxAgeMs: 365 * DAY_MS, periodMs: 7 * DAY_MS },
];

/**
 * An age is the sum of the gaps to the newest version, each counted as at most
 * a day. No reading of a wrong clock can therefore add more than that.
 */
function computeAges(versions: MapVersion[]): number[] {
  let ageMs = 0;
  return versions
    .map(({ time }, index) => (versions[index + 1]?.time ?? time) - time)
    .reverse()
    .map(gapMs => (ageMs += Math.min(Math.max(gapMs, 0), DAY_MS)))
    .reverse();
}

function findPeriodMs({ trigger, changes }: MapVersion, ageMs: number) {
  const isExempt =
    ageMs <= RETENTION_MS &&
    (trigger === 'restore' || removesSeveralNodes(changes));
  return isExempt ? 0 : TIERS.find(tier => ageMs <= tier.maxAgeMs)?.periodMs;
}

/** `versions` are oldest first. The newest one is still being written, and stays as it is. */
export function thinVersions(
  versions: MapVersion[],
  minPeriodMs = 0,
): MapVersion[] {
  const newest = versions.slice(-1);
  const candidates = mergeVersions(versions.slice(0, -1), isSignificantVersion);
  const sequence = [...candidates, ...newest];
  const agesMs = computeAges(sequence);
  return mergeVersions(candidates, (version, index) => {
    const tierPeriodMs = findPeriodMs(version, agesMs[index] ?? 0);
    if (tierPeriodMs === undefined || version.changes.length === 0) {
      return false;
    }
    const periodMs = Math.max(tierPeriodMs, minPeriodMs);
    const nextTime = sequence[index + 1]?.time ?? 0;
    return (
      periodMs === 0 ||
      Math.floor(version.time / periodMs) !== Math.floor(nextTime / periodMs)
    );
  }).concat(newest);
}
