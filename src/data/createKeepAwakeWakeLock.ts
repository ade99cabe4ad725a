import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { WakeLock } from './Services';

/**
 * Returns the phone's wake lock. It sets `FLAG_KEEP_SCREEN_ON` on Android and
 * `idleTimerDisabled` on iOS, which apply only while the app is visible.
 */
export function createKeepAwakeWakeLock(): WakeLock {
  return {
    setEnabled(isEnabled) {
      if (isEnabled) {
        activateKeepAwake();
      } else {
        deactivateKeepAwake();
      }
    },
  };
}
