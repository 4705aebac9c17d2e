/** Hermes runs precompiled bytecode, which needs no warm-up. */
export function CanvasWarmUp() {
  return null;
}
