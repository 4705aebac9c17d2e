import { createMapRoutes, formatRoutePath, parseRoutePath } from './routePaths';
import type { LaunchProps } from './types';

/** Opens the screen of the URL, else `lastOpenMapId`, else the map list. */
export function createLaunchProps(lastOpenMapId: string | null): LaunchProps {
  return {
    linking: {
      prefixes: [],
      getStateFromPath: path => ({
        routes: parseRoutePath(path) ?? createMapRoutes(lastOpenMapId),
      }),
      // On Back, React Navigation remounts every screen unless the path of the
      // history entry equals `location.pathname + location.search`.
      getPathFromState: ({ routes, index = routes.length - 1 }) =>
        window.location.pathname +
        formatRoutePath(routes[index] ?? { name: 'MapList' }),
    },
  };
}
