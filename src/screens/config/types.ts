import type { InitialState, LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from '@shared/config/routes';

/** The props of `NavigationContainer` that select the first screen. */
export type LaunchProps = {
  initialState?: InitialState;
  linking?: LinkingOptions<RootStackParamList>;
};
