import { AppRegistry } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { App } from './createApp';
import { name } from '../../app.json';

export function registerApp({ RootComponent }: App): void {
  AppRegistry.registerComponent(name, () => () => (
    <KeyboardProvider>
      <RootComponent />
    </KeyboardProvider>
  ));
}
