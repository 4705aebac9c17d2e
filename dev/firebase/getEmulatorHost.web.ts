/** The emulators run on the machine that serves the page. */
export function getEmulatorHost(): string {
  return window.location.hostname;
}
