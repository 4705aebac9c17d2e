import { useContextBridge } from 'its-fine';
import { Suspense, use, useId, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { ErrorForwarder } from './ErrorForwarder';
import { LayerContext } from './LayerContext';
import type { OverlayPortalProps } from './types';

/**
 * Renders `children` in the `OverlayOutlet`. As with a DOM portal, they keep
 * the contexts and the error boundary of this component.
 */
export function OverlayPortal({
  label,
  onClose,
  children,
}: OverlayPortalProps) {
  const id = useId();
  const setLayer = use(LayerContext);
  const ContextBridge = useContextBridge();
  const [error, setError] = useState<Error | null>(null);
  if (error) {
    throw error;
  }

  useLayoutEffect(() => {
    // An input below the overlay must not keep receiving keystrokes.
    Keyboard.dismiss();
    return () => setLayer?.(id, null);
  }, [id, setLayer]);

  useLayoutEffect(() => {
    setLayer?.(id, {
      label,
      onClose,
      children: (
        <ContextBridge>
          <ErrorForwarder onError={setError}>
            <Suspense>{children}</Suspense>
          </ErrorForwarder>
        </ContextBridge>
      ),
    });
  }, [id, label, onClose, children, setLayer, ContextBridge]);

  return null;
}
