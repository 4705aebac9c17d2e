/** Reloads the page, since a browser keeps a failed `import()` until then. */
export function retryScreen(_resetBoundary: () => void): void {
  window.location.reload();
}
