import type { Platform } from '../buildBundle';
import { WINDOW_FRAME } from './createFakeUIManager';
import { createStubEmitter, createStubModule } from './createStubModule';

export const ANDROID_API_LEVEL = 36;

const DISPLAY_METRICS = { ...WINDOW_FRAME, scale: 3, fontScale: 1 };

const ANIMATED_MODULE = createStubEmitter(
  'addAnimatedEventToView',
  'connectAnimatedNodes',
  'connectAnimatedNodeToView',
  'createAnimatedNode',
  'disconnectAnimatedNodeFromView',
  'disconnectAnimatedNodes',
  'dropAnimatedNode',
  'finishOperationBatch',
  'getValue',
  'removeAnimatedEventFromView',
  'restoreDefaultValues',
  'setAnimatedNodeValue',
  'startAnimatingNode',
  'startListeningToAnimatedNodeValue',
  'startOperationBatch',
  'stopAnimation',
  'stopListeningToAnimatedNodeValue',
);

const PLATFORM_MODULES: Record<Platform, object> = {
  android: {
    AccessibilityInfo: createStubModule('announceForAccessibility'),
    IntentAndroid: { getInitialURL: async () => null },
    NativeAnimatedModule: ANIMATED_MODULE,
    PlatformConstants: { getConstants: () => ({ Version: ANDROID_API_LEVEL }) },
    SoundManager: createStubModule('playTouchSound'),
  },
  ios: {
    AccessibilityManager: createStubModule('announceForAccessibility'),
    KeyboardObserver: createStubEmitter(),
    LinkingManager: { ...createStubEmitter(), getInitialURL: async () => null },
    NativeAnimatedTurboModule: ANIMATED_MODULE,
    PlatformConstants: {
      getConstants: () => ({ osVersion: '26.0', interfaceIdiom: 'phone' }),
    },
  },
};

/** Returns fakes of React Native's own native modules, by module name. */
export function createCoreModules(platform: Platform): object {
  return {
    ...PLATFORM_MODULES[platform],
    Appearance: { ...createStubEmitter(), getColorScheme: () => 'light' },
    AppState: {
      ...createStubEmitter('getCurrentAppState'),
      getConstants: () => ({ initialAppState: 'active' }),
    },
    DeviceInfo: {
      getConstants: () => ({
        Dimensions: { window: DISPLAY_METRICS, screen: DISPLAY_METRICS },
      }),
    },
    // React Native also passes each reported exception to `console.error`.
    ExceptionsManager: createStubModule('reportException'),
    ImageLoader: {},
    NativeDOMCxx: createStubModule(
      'linkRootNode',
      'measure',
      'measureLayout',
      'setNativeProps',
    ),
    NativeMicrotasksCxx: { queueMicrotask },
    // Without a method, a flag has its default value.
    NativeReactNativeFeatureFlagsCxx: {},
    SourceCode: { getConstants: () => ({ scriptURL: null }) },
    StatusBarManager: {
      ...createStubEmitter(
        'setColor',
        'setHidden',
        'setStyle',
        'setTranslucent',
        'setNetworkActivityIndicatorVisible',
      ),
      getConstants: () => ({ HEIGHT: 47 }),
    },
    Vibration: createStubModule('vibrate', 'vibrateByPattern'),
  };
}
