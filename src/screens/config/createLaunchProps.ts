import { createMapRoutes } from './routePaths';
import type { LaunchProps } from './types';

/** Opens `lastOpenMapId`, else the map list. */
export function createLaunchProps(lastOpenMapId: string | null): LaunchProps {
  return { initialState: { routes: createMapRoutes(lastOpenMapId) } };
}
