import Config from 'react-native-config';

import type { Environment } from './types';

export function readEnvironment(): Environment {
  return Config;
}
