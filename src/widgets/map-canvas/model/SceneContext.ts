import { createContext } from 'react';

import type { Scene } from '@entities/scene/lib/layout/types';

/** Passes the scene through the gesture detector without rendering it. */
export const SceneContext = createContext<Scene | null>(null);
