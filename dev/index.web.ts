import { registerApp } from '@app/registerApp';

import { createDevelopmentApp } from './createDevelopmentApp';

registerApp(createDevelopmentApp());
