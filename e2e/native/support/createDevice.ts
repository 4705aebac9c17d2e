import { DEVELOPMENT_PROJECT_ID } from '../../../dev/functions/src/constants';
import { createAccountModules } from '../modules/createAccountModules';
import { createCoreModules } from '../modules/createCoreModules';
import { createFileModules } from '../modules/createFileModules';
import { createLibraryModules } from '../modules/createLibraryModules';
import { createNetworkModules } from '../modules/createNetworkModules';
import { createStorageModule } from '../modules/createStorageModule';
import { createAppProcess } from '../runtime/createAppProcess';

/** A simulated phone: what outlasts a launch, and the native modules' doubles. */
export function createDevice(platform, { canvasKit, yoga }) {
  const device = {
    platform,
    yoga,
    windowSize: { width: 390, height: 844 },
    /** The build's `.env` values. */
    environment: {
      INKSPRIG_FIREBASE_API_KEY: 'emulator',
      INKSPRIG_FIREBASE_APP_ID: 'emulator',
      INKSPRIG_FIREBASE_PROJECT_ID: DEVELOPMENT_PROJECT_ID,
      INKSPRIG_GOOGLE_WEB_CLIENT_ID: 'web-client',
      INKSPRIG_GOOGLE_IOS_CLIENT_ID: 'ios-client',
      INKSPRIG_APPLE_SERVICES_ID: 'services-id',
      INKSPRIG_APPLE_REDIRECT_URI: 'http://127.0.0.1/',
    },
    allowRequest: _request => false,
    /** Added to `Date.now()` in the app. */
    clockOffset: 0,
    storage: new Map(),
    gestureConfigs: new Map(),
    sharedFiles: [],
    pickedFiles: [],
    errors: [],
    appProcess: null,
    emitEvent: (name, payload) =>
      device.appProcess.emitDeviceEvent(name, payload),
    scheduleTask: callback => void device.appProcess.scheduleTask(callback),
    setAppState: appState =>
      device.emitEvent('appStateDidChange', { app_state: appState }),
    /** Kills the running app, if any, without notice, and starts it. */
    launchApp() {
      device.appProcess?.terminateProcess();
      device.appProcess = createAppProcess(device, canvasKit);
      device.appProcess.runBundle();
    },
  };
  device.modules = {
    ...createCoreModules(device),
    ...createLibraryModules(device),
    ...createFileModules(device),
    ...createNetworkModules(device),
    ...createAccountModules(),
    RNAsyncStorage: createStorageModule(device),
  };
  return device;
}
