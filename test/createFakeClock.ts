import type { Clock } from '@data/clock/Clock';

export interface FakeClock extends Clock {
  /** Lets `durationMs` pass, awake or asleep. */
  advanceTime(durationMs: number): void;
  /** Changes only the phone's time, as the user or the network can. */
  shiftWallTime(offsetMs: number): void;
  /** Switches the phone off for `durationMs`, which restarts its uptime. */
  rebootPhone(durationMs: number): void;
  addListener(listener: () => void): void;
}

export const START_TIME_MS = Date.parse('2027-03-06T14:00:00Z');

const INITIAL_UPTIME_MS = 3 * 24 * 60 * 60 * 1000;

export function createFakeClock(startMs = START_TIME_MS): FakeClock {
  const listeners: (() => void)[] = [];
  let wallTimeMs = startMs;
  let uptimeMs = INITIAL_UPTIME_MS;

  function shiftWallTime(offsetMs: number): void {
    wallTimeMs += offsetMs;
    listeners.forEach(listener => listener());
  }

  return {
    getWallTimeMs: () => wallTimeMs,
    getUptimeMs: () => uptimeMs,
    shiftWallTime,
    advanceTime(durationMs) {
      uptimeMs += durationMs;
      shiftWallTime(durationMs);
    },
    rebootPhone(durationMs) {
      uptimeMs = 0;
      shiftWallTime(durationMs);
    },
    addListener(listener) {
      listeners.push(listener);
    },
  };
}
