import { PAIR_CODE_LENGTH } from '@abstract/spaces/pairCode';

const GROUP_LENGTH = PAIR_CODE_LENGTH / 2;

export function formatPairCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)} ${code.slice(GROUP_LENGTH)}`;
}

/** Formats `remainingMs` as `m:ss`, rounded up to whole seconds. */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.ceil(remainingMs / 1000);
  const seconds = String(secondCount % 60).padStart(2, '0');
  return `${Math.floor(secondCount / 60)}:${seconds}`;
}
