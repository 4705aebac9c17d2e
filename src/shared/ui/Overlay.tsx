import { useIsScreenFocused } from '@shared/lib/hooks/useIsScreenFocused';

import {
  QueuedOverlay,
  type QueuedOverlayProps,
} from './overlay/QueuedOverlay';

type Props = QueuedOverlayProps & { isOpen: boolean };

/** A modal layer that is hidden while another screen covers its own. */
export function Overlay({ isOpen, ...overlayProps }: Props) {
  const isScreenFocused = useIsScreenFocused();

  return isOpen && isScreenFocused && <QueuedOverlay {...overlayProps} />;
}
