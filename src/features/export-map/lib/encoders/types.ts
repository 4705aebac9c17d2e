export type ProgressOptions = {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
  /** The export rejects soon after `aborted` becomes true. */
  signal?: { readonly aborted: boolean };
};
