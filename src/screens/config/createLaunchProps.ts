import type { InitialState, LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { RootStackParamList } from '@shared/config/routes';

import { createMapRoutes, formatRoutePath, parseRoutePath } from './routePaths';

type LaunchProps = {
  initialState?: InitialState;
  linking?: LinkingOptions<RootStackParamList>;
};

/** Opens the screen of the URL, else `lastOpenMapId`, else the map list. */
export function createLaunchProps(lastOpenMapId: string | null): LaunchProps {
  const launchRoutes = createMapRoutes(lastOpenMapId);
  if (Platform.OS !== 'web') {
    return { initialState: { routes: launchRoutes } };
  }
  return {
    linking: {
      prefixes: [],
      getStateFromPath: path => ({
        routes: parseRoutePath(path) ?? launchRoutes,
      }),
      getPathFromState: ({ routes, index = routes.length - 1 }) =>
        formatRoutePath(routes[index] ?? { name: 'MapList' }),
    },
  };
}
