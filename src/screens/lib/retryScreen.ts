export function retryScreen(resetBoundary: () => void): void {
  resetBoundary();
}
