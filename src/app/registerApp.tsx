import { AppRegistry } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { name } from '../../app.json';
import type { App } from './createApp';

export function registerApp({ RootComponent }: App): void {
  AppRegistry.registerComponent(name, () => () => (
    <KeyboardProvider>
      <RootComponent />
    </KeyboardProvider>
  ));
}
