import { randomBytes } from 'node:crypto';

import { ignoreCall } from './ignoreCall';

/** The libraries whose doubles need no file of their own. */
export function createLibraryModules(device) {
  let clipboardText = '';

  return {
    KeyboardController: {
      dismiss: ignoreCall,
      preload: ignoreCall,
      setDefaultMode: ignoreCall,
      setInputMode: ignoreCall,
    },
    ReanimatedModule: {},
    RNCClipboard: {
      getImage: async () => '',
      getImagePNG: async () => null,
      getString: async () => clipboardText,
      setString: text => void (clipboardText = text),
    },
    RNCConfigModule: { getConfig: () => ({ config: device.environment }) },
    RNCNetInfo: {
      configure: ignoreCall,
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    },
    RNCSafeAreaContext: {
      getConstants: () => ({
        initialWindowMetrics: {
          frame: { x: 0, y: 0, ...device.windowSize },
          insets: { top: 47, right: 0, bottom: 34, left: 0 },
        },
      }),
    },
    RNDeviceInfo: { appVersion: '1.0.0', getDeviceName: async () => 'Phone' },
    RNEdgeToEdge: null,
    RNGestureHandlerModule: {
      configureRelations: ignoreCall,
      createGestureHandler: ignoreCall,
      dropGestureHandler: ignoreCall,
      flushOperations: ignoreCall,
      getModuleId: () => 1,
      installUIRuntimeBindings: () => true,
      setGestureHandlerConfig: (handlerTag, config) =>
        void device.gestureConfigs.set(handlerTag, config),
      updateGestureHandlerConfig: ignoreCall,
    },
    RNGetRandomValues: {
      getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
    },
    RNLocalize: { getLocales: () => [{ languageTag: 'en-US' }] },
    RNSModule: {},
  };
}
