import { createApp } from '@app/createApp';
import { createPlatformServices } from '@app/model/createPlatformServices';
import { registerApp } from '@app/registerApp';
import { enableOfflineUse } from '@jobs/enableOfflineUse.web';
import { readFirebaseSettings } from '@shared/services/firebase/readFirebaseSettings';
import { createIdentityService } from '@shared/services/identity/createIdentityService';

const app = createApp({
  ...createPlatformServices(),
  billing: null,
  firebase: readFirebaseSettings(),
  identity: createIdentityService(),
});

registerApp(app);
void app.runtimePromise.then(({ store, dependencies }) =>
  enableOfflineUse(store, dependencies),
);
