export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

/** From this many hours on, `mm:ss` is too long to read at a glance. */
const MAX_CLOCK_HOURS = 10;

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats `durationMs` as `2:30`, `12h 05m` or `7d 2h`, rounding down. */
export function formatDuration(durationMs: number): string {
  const minutes = Math.floor(durationMs / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) {
    return `${Math.floor(hours / 24)}d ${hours % 24}h`;
  }
  return hours >= MAX_CLOCK_HOURS
    ? `${hours}h ${padDigits(minutes % 60)}m`
    : `${minutes}:${padDigits(Math.floor(durationMs / SECOND_MS) % 60)}`;
}

/** As `formatDuration`, with at least two digits of minutes: `02:30`. */
export function formatClock(durationMs: number): string {
  return formatDuration(durationMs).padStart(5, '0');
}

/** Formats the time left of a countdown, which reads `00:00` only at its end. */
export function formatCountdown(remainingMs: number): string {
  return formatClock(Math.ceil(remainingMs / SECOND_MS) * SECOND_MS);
}
