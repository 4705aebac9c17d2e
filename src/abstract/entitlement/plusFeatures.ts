import { isPlusState } from './entitlementState';
import type { EntitlementState } from './types';

/**
 * Every plan, lifetime included, grants every feature listed here. A feature
 * with a per-use outside cost is a separate product and must not be listed.
 */
export const PLUS_FEATURES = [
  'cloudRestore',
  'unlimitedDevices',
  'paper',
  'stickerPack',
  'largeExport',
  'transparentExport',
] as const;

export type PlusFeature = (typeof PLUS_FEATURES)[number];

export function listGrantedFeatures(
  state: EntitlementState,
): readonly PlusFeature[] {
  return isPlusState(state) ? PLUS_FEATURES : [];
}
