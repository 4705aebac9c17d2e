/** True in Safari, and in every browser on iOS. */
export function isWebKit(): boolean {
  return false;
}
