import { createContext } from 'react';

import type { OverlayPortalProps } from './types';

/** Adds or updates the layer with `id`; `null` removes it. */
export type SetLayer = (id: string, layer: OverlayPortalProps | null) => void;

export const LayerContext = createContext<SetLayer | null>(null);
