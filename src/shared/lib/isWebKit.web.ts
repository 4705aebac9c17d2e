/** True in Safari, and in every browser on iOS. Chromium also names WebKit. */
export function isWebKit(): boolean {
  return /AppleWebKit(?!.*Chrome\/)/.test(navigator.userAgent);
}
