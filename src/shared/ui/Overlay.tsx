import { useIsScreenFocused } from '@shared/lib/hooks/useIsScreenFocused';

import { OverlayModal, type OverlayModalProps } from './OverlayModal';

type Props = OverlayModalProps & { isOpen: boolean };

/** A modal layer that is hidden while another screen covers its own. */
export function Overlay({ isOpen, ...modalProps }: Props) {
  const isScreenFocused = useIsScreenFocused();

  return isOpen && isScreenFocused && <OverlayModal {...modalProps} />;
}
