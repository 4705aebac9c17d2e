import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  useTheme,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

function StackNavigator(props: { children: ReactNode }) {
  const { colors } = useTheme();
  const { state, descriptors, render } = useNavigationBuilder(
    StackRouter,
    props,
  );

  return render(
    <View style={styles.stack}>
      {state.routes.map(({ key }, index) => (
        <View
          key={key}
          aria-hidden={index !== state.index}
          style={[
            StyleSheet.absoluteFill,
            {
              backgroundColor: colors.background,
              display: index === state.index ? 'flex' : 'none',
            },
          ]}
        >
          {descriptors[key]?.render()}
        </View>
      ))}
    </View>,
  );
}

/** The native stack would add its unused header, 15 kB gzipped, to the entry chunk. */
export const createStackNavigator = createNavigatorFactory(StackNavigator);

const styles = StyleSheet.create({ stack: { flex: 1 } });
