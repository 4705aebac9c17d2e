import 'intl-pluralrules';
import 'react-native-get-random-values';

import { createApp } from '@app/createApp';
import { createPlatformServices } from '@app/model/createPlatformServices';
import { registerApp } from '@app/registerApp';
import { createBillingService } from '@shared/services/billing/createBillingService';
import { readFirebaseSettings } from '@shared/services/firebase/readFirebaseSettings';
import { createIdentityService } from '@shared/services/identity/createIdentityService';

const platformServices = createPlatformServices();

registerApp(
  createApp({
    ...platformServices,
    billing: createBillingService(platformServices),
    firebase: readFirebaseSettings(),
    identity: createIdentityService(),
  }),
);
