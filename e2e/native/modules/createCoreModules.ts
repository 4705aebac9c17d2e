import { ignoreCall } from './ignoreCall';

const ANIMATED_METHOD_NAMES =
  'createAnimatedNode connectAnimatedNodes disconnectAnimatedNodes connectAnimatedNodeToView connectAnimatedNodeToShadowNodeFamily disconnectAnimatedNodeFromView dropAnimatedNode restoreDefaultValues setAnimatedNodeValue updateAnimatedNodeConfig stopAnimation getValue startOperationBatch finishOperationBatch addAnimatedEventToView removeAnimatedEventFromView startListeningToAnimatedNodeValue stopListeningToAnimatedNodeValue';

/** React Native's own modules. `null` marks an optional one that is left out. */
export function createCoreModules(device) {
  const getMetrics = () => ({ ...device.windowSize, scale: 1, fontScale: 1 });
  const reportDisabled = callback => device.scheduleTask(() => callback(false));
  const animatedModule = {
    ...Object.fromEntries(
      ANIMATED_METHOD_NAMES.split(' ').map(name => [name, ignoreCall]),
    ),
    queueAndExecuteBatchedOperations: undefined,
    startAnimatingNode: (_animationId, _nodeTag, { toValue }, onEnd) =>
      device.scheduleTask(() => onEnd({ finished: true, value: toValue })),
  };

  return {
    AccessibilityInfo: {
      announceForAccessibility: ignoreCall,
      isReduceMotionEnabled: reportDisabled,
      isTouchExplorationEnabled: reportDisabled,
    },
    AccessibilityManager: {
      announceForAccessibility: ignoreCall,
      getCurrentReduceMotionState: reportDisabled,
      getCurrentVoiceOverState: reportDisabled,
    },
    Appearance: { getColorScheme: () => 'light', setColorScheme: ignoreCall },
    AppState: {
      getConstants: () => ({ initialAppState: 'active' }),
      getCurrentAppState: ignoreCall,
    },
    BlobModule: null,
    DeviceEventManager: { invokeDefaultBackPressHandler: ignoreCall },
    DeviceInfo: {
      getConstants: () => ({
        Dimensions: { window: getMetrics(), screen: getMetrics() },
        isEdgeToEdge: true,
      }),
    },
    ExceptionsManager: {
      reportException: ({ message }) => void device.errors.push(message),
    },
    FrameRateLogger: null,
    HeadlessJsTaskSupport: null,
    I18nManager: { getConstants: () => ({ isRTL: false }) },
    ImageLoader: {},
    IntentAndroid: { getInitialURL: async () => null },
    KeyboardObserver: {},
    LinkingManager: { getInitialURL: async () => null },
    ModalManager: null,
    NativeAnimatedModule: animatedModule,
    NativeAnimatedTurboModule: animatedModule,
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: null,
    PermissionsAndroid: {},
    PlatformConstants: {
      getConstants: () => ({
        osVersion: '18.0',
        Version: 30,
        reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      }),
    },
    SoundManager: { playTouchSound: ignoreCall },
    SourceCode: {
      getConstants: () => ({ scriptURL: 'file:///main.jsbundle' }),
    },
    StatusBarManager: {
      setColor: ignoreCall,
      setHidden: ignoreCall,
      setNetworkActivityIndicatorVisible: ignoreCall,
      setStyle: ignoreCall,
      setTranslucent: ignoreCall,
    },
    UIManager: null,
    Vibration: { vibrate: ignoreCall },
  };
}
