import fs from 'node:fs';
import vm from 'node:vm';

import { name as appName } from '../../../app.json';
import { NATIVE_OUTPUT_DIRECTORY } from '../../../scripts/bundles/buildBundles';
import { ignoreCall } from '../modules/ignoreCall';
import { createViewTree, ROOT_TAG } from '../views/createViewTree';
import { createEventLoop } from './createEventLoop';
import { copyToRealm, createHermesGlobal } from './createHermesGlobal';
import { createModuleRegistry } from './createModuleRegistry';
import { createSkiaBindings } from './createSkiaBindings';
import { installWorklets } from './installWorklets';

const ERROR_LOG_LEVEL = 3;
const scripts = {};

function compileBundle(platform) {
  const filename = `${NATIVE_OUTPUT_DIRECTORY}/${platform}.js`;
  return (scripts[platform] ??= new vm.Script(
    fs.readFileSync(filename, 'utf8'),
    { filename },
  ));
}

/** Prepares one launch of the release bundle on `device`. */
export function createAppProcess(device, canvasKit) {
  const reportError = message => device.errors.push(message);
  const global = createHermesGlobal();
  const eventLoop = createEventLoop(reportError);
  const uiEventLoop = createEventLoop(reportError);
  const viewTree = createViewTree(device, global, eventLoop);
  const skia = createSkiaBindings(canvasKit);
  const worklets = installWorklets(
    global,
    { eventLoop, uiEventLoop },
    viewTree,
    reportError,
  );
  const callableModules = {};
  const termination = new AbortController();

  global.Date.now = () => Date.now() + device.clockOffset;
  Object.assign(global, eventLoop.globals, {
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, getModule) =>
      (callableModules[name] = getModule),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: viewTree.uiManager,
    nativeLoggingHook: (message, level) =>
      level === ERROR_LOG_LEVEL && reportError(message),
    nativeModuleProxy: createModuleRegistry(
      device.modules,
      global,
      eventLoop,
      reportError,
    ),
    // These modules pass references, which the registry would copy.
    __turboModuleProxy: name => boundModules[name],
  });
  const boundModules = {
    NativeDOMCxx: viewTree.domModule,
    NativeIdleCallbacksCxx: {
      requestIdleCallback: callback =>
        global.setTimeout(() => callback({ timeRemaining: () => 50 })),
      cancelIdleCallback: global.clearTimeout,
    },
    // Every flag takes its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => ignoreCall }),
    RNSkiaModule: { install: () => !!Object.assign(global, skia.globals) },
    WorkletsModule: {
      installTurboModule: () =>
        (global.__workletsModuleProxy = worklets.moduleProxy),
      start: () => true,
    },
  };

  return {
    viewTree,
    emitWorkletEvent: worklets.emitWorkletEvent,
    captureView: skia.captureView,
    readViewTransform: skia.readViewTransform,
    blockJavaScriptThread: eventLoop.blockThread,
    touchSequence: { touchesById: new Map(), state: 0 },
    scheduleTask: eventLoop.scheduleTask,
    terminationSignal: termination.signal,
    terminateProcess() {
      eventLoop.stopLoop();
      uiEventLoop.stopLoop();
      termination.abort();
    },
    runBundle() {
      compileBundle(device.platform).runInContext(global);
      global.RN$AppRegistry.runApplication(appName, {
        rootTag: ROOT_TAG,
        initialProps: {},
        fabric: true,
      });
    },
    emitDeviceEvent: (name, payload) =>
      eventLoop.scheduleTask(() =>
        callableModules
          .RCTDeviceEventEmitter()
          .emit(name, copyToRealm(global, payload)),
      ),
  };
}
