import type { PropsWithChildren } from 'react';

/** In a browser the outlet is `document.body`, which a DOM portal reaches. */
export function OverlayOutlet({ children }: PropsWithChildren) {
  return children;
}
