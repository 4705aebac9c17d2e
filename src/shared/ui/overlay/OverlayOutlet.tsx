import { FiberProvider } from 'its-fine';
import { type PropsWithChildren, useCallback, useState } from 'react';
import { View } from 'react-native';

import { LayerContext, type SetLayer } from './LayerContext';
import { OverlayLayer } from './OverlayLayer';
import type { OverlayPortalProps } from './types';

/**
 * Stacks the overlays as plain views above `children`. React Native's `Modal`
 * is not used: iOS refuses to present one over another modal, a share sheet or
 * a picker, and the refused one then blocks every touch.
 */
export function OverlayOutlet({ children }: PropsWithChildren) {
  const [layers, setLayers] = useState(new Map<string, OverlayPortalProps>());
  const setLayer = useCallback<SetLayer>(
    (id, layer) =>
      setLayers(previousLayers =>
        layer
          ? new Map(previousLayers).set(id, layer)
          : new Map([...previousLayers].filter(([layerId]) => layerId !== id)),
      ),
    [],
  );

  return (
    <FiberProvider>
      <LayerContext value={setLayer}>
        <View
          style={{ flex: 1 }}
          collapsable={false}
          aria-hidden={layers.size > 0}
        >
          {children}
        </View>
        {[...layers].map(([id, layer], index) => (
          <OverlayLayer
            key={id}
            isTopmost={index === layers.size - 1}
            {...layer}
          />
        ))}
      </LayerContext>
    </FiberProvider>
  );
}
