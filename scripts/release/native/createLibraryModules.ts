import type { Clock } from '@data/clock/Clock';
import { createStubModule } from './createStubModule';

/** Returns fakes of the stateless native modules outside React Native. */
export function createLibraryModules(clock: Clock): object {
  return {
    // The native method returns a double, which has a fraction on iOS.
    NativeUptime: { getUptimeMs: () => clock.getUptimeMs() + 0.25 },
    OPSQLite: {},
    ReactNativeKCKeepAwake: createStubModule('activate', 'deactivate'),
    RNCSafeAreaContext: {},
    RNGestureHandlerModule: createStubModule(
      'attachGestureHandler',
      'createGestureHandler',
      'dropGestureHandler',
      'flushOperations',
      'handleClearJSResponder',
      'handleSetJSResponder',
      'install',
      'updateGestureHandler',
    ),
    RNSModule: {},
  };
}
