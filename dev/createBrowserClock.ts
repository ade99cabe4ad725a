import type { Clock } from '@data/clock/Clock';
import { MINUTE_MS } from '@domain/duration';
import { emitForegroundEvent } from './panel';

/**
 * Returns the getter of an offset that survives a reload. Each panel button
 * with `attribute` adds that many minutes to it.
 */
function createOffset(attribute: string, storageKey: string): () => number {
  let offsetMs = Number(localStorage.getItem(storageKey));
  document.querySelectorAll(`[${attribute}]`).forEach(button =>
    button.addEventListener('click', () => {
      offsetMs += Number(button.getAttribute(attribute)) * MINUTE_MS;
      localStorage.setItem(storageKey, String(offsetMs));
      emitForegroundEvent();
    }),
  );
  return () => offsetMs;
}

/** Returns system time plus the panel's offsets, as a phone that never reboots. */
export function createBrowserClock(): Clock {
  const getPassedMs = createOffset('data-minutes', 'clockOffsetMs');
  const getWallOffsetMs = createOffset(
    'data-wall-clock-minutes',
    'wallClockOffsetMs',
  );
  const getUptimeMs = (): number => Date.now() + getPassedMs();
  return {
    getUptimeMs,
    getWallTimeMs: () => getUptimeMs() + getWallOffsetMs(),
  };
}
