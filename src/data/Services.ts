import type { SqlConnection } from './db/SqlConnection';
import type { Notifier } from './notifications/Notifier';

export interface Clock {
  /** Returns wall-clock time in epoch milliseconds. */
  getNowMs(): number;
}

/** The subset of React Native's `Vibration` that the app uses. */
export interface Haptics {
  vibrate(pattern: number | number[]): void;
}

/** Everything platform-specific. An entry point creates it and passes it in. */
export interface Services {
  sqlConnection: SqlConnection;
  notifier: Notifier;
  haptics: Haptics;
  clock: Clock;
}
