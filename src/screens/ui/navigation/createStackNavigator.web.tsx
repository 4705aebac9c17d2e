import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  useTheme,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hiddenLayoutStyle } from '@shared/ui/hiddenLayoutStyle';

/**
 * A jump in the browser's history resets the state to an earlier one. Its
 * preloaded route can have been used since, and would keep that screen's state.
 */
const createRouter: typeof StackRouter = options => {
  const router = StackRouter(options);
  return {
    ...router,
    getStateForAction(state, action, config) {
      const nextState = router.getStateForAction(state, action, config);
      return nextState && action.type === 'RESET'
        ? { ...nextState, preloadedRoutes: [] }
        : nextState;
    },
  };
};

function StackNavigator(props: { children: ReactNode }) {
  const { colors } = useTheme();
  const { state, describe, render } = useNavigationBuilder(createRouter, props);
  // Other screens can open a map, to which a preloaded editor must not react.
  const preloadedRoutes = state.index === 0 ? state.preloadedRoutes : [];

  return render(
    <View style={styles.stack}>
      {[...state.routes, ...preloadedRoutes].map((route, index) => (
        <View
          key={route.key}
          aria-hidden={index !== state.index}
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.background },
            index < state.index && styles.covered,
            index > state.index && hiddenLayoutStyle,
          ]}
        >
          {describe(route, index > state.index)?.render()}
        </View>
      ))}
    </View>,
  );
}

/** The native stack would add its unused header, 15 kB gzipped, to the entry chunk. */
export const createStackNavigator = createNavigatorFactory(StackNavigator);

const styles = StyleSheet.create({
  stack: { flex: 1 },
  covered: { display: 'none' },
});
