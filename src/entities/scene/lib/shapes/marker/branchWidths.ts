/** The widths of a branch, in the order in which they occur along it. */
export type BranchWidths = {
  /** Equals the parent's `end`, so that one taper runs out to the leaves. */
  start: number;
  /** Of a line that siblings share. */
  shared: number;
  label: number;
  end: number;
  /** Replaces `end` where no branch continues the line. */
  tip: number;
};

/** Replaces `start` for a major branch that has a port of its own. */
export const ROOT_PORT_WIDTH = 45;

const WIDTHS_BY_DEPTH: Record<number, BranchWidths> = {
  1: { start: 30, shared: 19, label: 18, end: 12, tip: 7 },
  2: { start: 12, shared: 9, label: 8, end: 6, tip: 3.2 },
  3: { start: 6, shared: 5.2, label: 4.8, end: 4.2, tip: 2.4 },
};
const DEEP_WIDTHS: BranchWidths = {
  start: 4.2,
  shared: 4.2,
  label: 4.2,
  end: 4.2,
  tip: 2.2,
};

export function getBranchWidths(depth: number): BranchWidths {
  return WIDTHS_BY_DEPTH[depth] ?? DEEP_WIDTHS;
}
