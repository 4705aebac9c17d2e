import 'intl-pluralrules';
import 'react-native-get-random-values';

import { registerApp } from '@app/registerApp';

import { createDevelopmentApp } from './createDevelopmentApp';

registerApp(createDevelopmentApp());
