import vm from 'node:vm';

import { ignoreCall } from '../modules/ignoreCall';
import { copyToRealm, createHermesGlobal } from './createHermesGlobal';
import { createReanimatedProxy } from './createReanimatedProxy';
import { createSerializables } from './createSerializables';

/**
 * Replaces the C++ halves of Worklets and Reanimated. Worklets run in a second
 * realm with its own event loop, so one that calls a plain function throws, as
 * it does on a phone.
 */
export function installWorklets(
  mainGlobal,
  { eventLoop, uiEventLoop },
  viewTree,
  reportError,
) {
  const uiGlobal = createHermesGlobal();
  const { factories, readValue } = createSerializables(
    mainGlobal,
    uiGlobal,
    reportError,
  );
  const readOnUi = reference => readValue(reference, uiGlobal);

  const createModuleProxy = global => {
    const runOnUISync = worklet => readValue(readOnUi(worklet)(), global);
    const readSynchronizable = ({ state }) =>
      state.isFixed ? state.value : readValue(state.value, global);
    const writeSynchronizable = ({ state }, value) => (state.value = value);
    return {
      ...factories,
      // Each unpacker is three arguments: code, location and source map.
      loadUnpackersWithCode: (...args) =>
        args
          .filter((_argument, index) => index % 3 === 0)
          .forEach(code => vm.runInContext(code, uiGlobal)()),
      registerCustomSerializable: (determine, pack, unpack) =>
        uiGlobal.__customSerializationRegistry.push({
          determine: readOnUi(determine),
          pack: readOnUi(pack),
          unpack: readOnUi(unpack),
        }),
      runOnUISync,
      getUIRuntimeHolder: ignoreCall,
      runOnRuntimeSyncWithId: (_runtimeId, worklet) => runOnUISync(worklet),
      scheduleOnUI: (worklets, argumentLists) =>
        uiEventLoop.scheduleTask(() => {
          const args = readOnUi(argumentLists);
          readOnUi(worklets).forEach((run, index) => run(...args[index]));
        }),
      scheduleOnRN: (callback, args) =>
        eventLoop.scheduleTask(() =>
          readValue(
            callback,
            mainGlobal,
          )(...(args ? readValue(args, mainGlobal) : [])),
        ),
      synchronizableGetDirty: readSynchronizable,
      synchronizableGetBlocking: readSynchronizable,
      synchronizableSetDirty: writeSynchronizable,
      synchronizableSetBlocking: writeSynchronizable,
      getStaticFeatureFlag: () => false,
      setDynamicFeatureFlag: ignoreCall,
    };
  };

  Object.assign(uiGlobal, {
    ...Object.fromEntries(
      Object.entries(factories).map(([name, create]) => [`_${name}`, create]),
    ),
    __DEV__: false,
    __RUNTIME_KIND: 2,
    __RUNTIME_NAME: 'UI',
    _WORKLET: true,
    __workletsModuleProxy: createModuleProxy(uiGlobal),
    __nativeRequestAnimationFrame: uiEventLoop.globals.requestAnimationFrame,
    __drainMicrotasks: ignoreCall,
    performance: { now: () => performance.now() },
    _getAnimationTimestamp: () => performance.now(),
    _maybeFlushUIUpdatesQueue: ignoreCall,
    _updateProps: operations =>
      operations.forEach(({ shadowNodeWrapper, updates }) =>
        viewTree.setNativeProps(shadowNodeWrapper, updates),
      ),
  });
  uiGlobal.HermesInternal.enqueueJob = queueMicrotask;
  const { proxy, emitWorkletEvent } = createReanimatedProxy(
    (worklet, time, event) =>
      uiEventLoop.scheduleTask(() =>
        readOnUi(worklet)(time, copyToRealm(uiGlobal, event)),
      ),
  );
  mainGlobal.__reanimatedModuleProxy = proxy;
  return { moduleProxy: createModuleProxy(mainGlobal), emitWorkletEvent };
}
