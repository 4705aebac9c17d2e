import type { GesturePolicy, PointerInput } from './types';

/** Returns whether `input` is a finger that `policy` keeps from the tool. */
export function isPalm(input: PointerInput, policy: GesturePolicy): boolean {
  'worklet';
  return policy.rejectsPalm && input.isTouch && input.pressure === undefined;
}
