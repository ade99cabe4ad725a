import type { Clock } from './clock/Clock';
import type { SqlConnection } from './db/SqlConnection';
import type { Notifier } from './notifications/Notifier';

/** The subset of React Native's `Vibration` that the app uses. */
export interface Haptics {
  vibrate(pattern: number | number[]): void;
}

export interface Clipboard {
  setString(text: string): void;
}

export interface WakeLock {
  /** While `isEnabled` is true, the screen does not turn off by itself. */
  setEnabled(isEnabled: boolean): void;
}

/** Everything platform-specific. An entry point creates it and passes it in. */
export interface Services {
  sqlConnection: SqlConnection;
  clock: Clock;
  notifier: Notifier;
  haptics: Haptics;
  clipboard: Clipboard;
  wakeLock: WakeLock;
}
