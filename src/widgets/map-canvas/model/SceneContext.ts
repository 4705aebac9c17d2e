import { createContext } from 'react';

import type { Scene } from '@entities/scene/model/types';

/** Passes the scene through the gesture detector without rendering it. */
export const SceneContext = createContext<Scene | null>(null);
