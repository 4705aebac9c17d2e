import type { ReactNode } from 'react';

export type OverlayPortalProps = {
  label: string;
  onClose: () => void;
  children: ReactNode;
};
