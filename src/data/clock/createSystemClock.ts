import type { Clock } from './Clock';
import NativeUptime from './NativeUptime';

/** Returns the phone's clock. */
export function createSystemClock(): Clock {
  return {
    // eslint-disable-next-line no-restricted-properties -- This is services.clock.
    getWallTimeMs: () => Date.now(),
    // The native return type is a double, and timestamps are stored as INTEGER.
    getUptimeMs: () => Math.floor(NativeUptime.getUptimeMs()),
  };
}
