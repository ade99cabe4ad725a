import type { FakeClock } from '@test/createFakeClock';
import { flushPromises } from '@test/flushPromises';

const FRAME_INTERVAL_MS = 16;

type TimerCallback = (...callbackArguments: unknown[]) => void;

interface Timer {
  dueUptimeMs: number;
  runCallback(): void;
}

export interface FakeTimers {
  /** The timer functions that React Native's host installs. */
  globals: object;
  /** Advances the clock, running each due timer and then its microtasks. */
  advanceTime(durationMs: number): Promise<void>;
}

/** Returns timers on the uptime of `clock`, so they ignore its wall time. */
export function createFakeTimers(clock: FakeClock): FakeTimers {
  const timers = new Map<number, Timer>();
  let lastTimerId = 0;

  function startTimer(
    isRepeating: boolean,
    callback: TimerCallback,
    delayMs = 0,
    ...callbackArguments: unknown[]
  ): number {
    const timerId = ++lastTimerId;
    const timer: Timer = {
      dueUptimeMs: clock.getUptimeMs() + Math.ceil(delayMs),
      runCallback() {
        if (isRepeating) {
          timer.dueUptimeMs = clock.getUptimeMs() + Math.max(1, delayMs);
        } else {
          timers.delete(timerId);
        }
        callback(...callbackArguments);
      },
    };
    timers.set(timerId, timer);
    return timerId;
  }

  function clearTimer(timerId: number): void {
    timers.delete(timerId);
  }

  async function advanceTime(durationMs: number): Promise<void> {
    const endUptimeMs = clock.getUptimeMs() + durationMs;
    for (;;) {
      await flushPromises();
      const [timer] = [...timers.values()].sort(
        (first, second) => first.dueUptimeMs - second.dueUptimeMs,
      );
      if (!timer || timer.dueUptimeMs > endUptimeMs) {
        break;
      }
      clock.advanceTime(Math.max(0, timer.dueUptimeMs - clock.getUptimeMs()));
      timer.runCallback();
    }
    clock.advanceTime(endUptimeMs - clock.getUptimeMs());
  }

  return {
    globals: {
      setTimeout: startTimer.bind(null, false),
      setInterval: startTimer.bind(null, true),
      requestAnimationFrame: (callback: TimerCallback) =>
        startTimer(
          false,
          () => callback(clock.getUptimeMs()),
          FRAME_INTERVAL_MS,
        ),
      clearTimeout: clearTimer,
      clearInterval: clearTimer,
      cancelAnimationFrame: clearTimer,
      nativePerformanceNow: clock.getUptimeMs,
    },
    advanceTime,
  };
}
