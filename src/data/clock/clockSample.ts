import * as z from 'zod';
import { SECOND_MS } from '@domain/duration';
import type { Clock } from './Clock';

/** Three readings of one instant, from which monotonic time continues. */
export const clockSampleSchema = z.object({
  /** The wall time at kick-off, plus the time that has passed since. */
  monotonicEpochMs: z.int(),
  wallTimeMs: z.int(),
  uptimeMs: z.int(),
});

export type ClockSample = z.output<typeof clockSampleSchema>;

/** Returns a sample whose monotonic time starts at the current wall time. */
export function createClockSample(clock: Clock): ClockSample {
  const wallTimeMs = clock.getWallTimeMs();
  return {
    monotonicEpochMs: wallTimeMs,
    wallTimeMs,
    uptimeMs: clock.getUptimeMs(),
  };
}

/** Returns the monotonic time at `uptimeMs`, in the boot that took `sample`. */
export function getMonotonicMs(sample: ClockSample, uptimeMs: number): number {
  return sample.monotonicEpochMs + uptimeMs - sample.uptimeMs;
}

/** Returns a current sample that continues one taken by this process. */
export function renewClockSample(
  sample: ClockSample,
  clock: Clock,
): ClockSample {
  const current = createClockSample(clock);
  return {
    ...current,
    monotonicEpochMs: getMonotonicMs(sample, current.uptimeMs),
  };
}

/**
 * Returns the time between two samples. Uptime restarts at a reboot, so if
 * there may have been one, the wall time counts instead.
 */
function getIntervalMs(earlier: ClockSample, later: ClockSample): number {
  const bootedAtMs = later.wallTimeMs - later.uptimeMs;
  return later.uptimeMs < earlier.uptimeMs || bootedAtMs > earlier.wallTimeMs
    ? Math.max(0, later.wallTimeMs - earlier.wallTimeMs)
    : later.uptimeMs - earlier.uptimeMs;
}

/**
 * Returns a current sample that continues `stored`, or the wall time if that
 * is null. Its monotonic time is no earlier than `lastEventAtMs`.
 */
export function resumeClockSample(
  stored: ClockSample | null,
  clock: Clock,
  lastEventAtMs: number,
): ClockSample {
  const sample = createClockSample(clock);
  const resumedMs = stored
    ? stored.monotonicEpochMs + getIntervalMs(stored, sample)
    : sample.wallTimeMs;
  return { ...sample, monotonicEpochMs: Math.max(resumedMs, lastEventAtMs) };
}

export function convertToWallTime(
  sample: ClockSample,
  monotonicMs: number,
): number {
  return monotonicMs + sample.wallTimeMs - sample.monotonicEpochMs;
}

/** True if the phone's time has been changed since `sample`. */
export function hasWallTimeChanged(sample: ClockSample, clock: Clock): boolean {
  const expectedMs = sample.wallTimeMs + clock.getUptimeMs() - sample.uptimeMs;
  return Math.abs(clock.getWallTimeMs() - expectedMs) > SECOND_MS;
}
