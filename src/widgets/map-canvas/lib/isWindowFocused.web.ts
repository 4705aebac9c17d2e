export function isWindowFocused(): boolean {
  return document.hasFocus();
}
