import { type App, createApp } from '@app/createApp';
import { createPlatformServices } from '@app/model/createPlatformServices';

import { createFakeBilling } from './billing/createFakeBilling';
import { createEmulatorSettings } from './firebase/createEmulatorSettings';
import { createTestIdentityService } from './identity/createTestIdentityService';
import { DeveloperPanel } from './panel/DeveloperPanel';

/** The app with a fake store, test identities and the Firebase emulators. */
export function createDevelopmentApp(): App {
  const platformServices = createPlatformServices();
  const billing = createFakeBilling(platformServices);
  const identity = createTestIdentityService();

  return createApp(
    {
      ...platformServices,
      billing,
      identity,
      firebase: createEmulatorSettings(),
    },
    <DeveloperPanel billing={billing} identity={identity} />,
  );
}
