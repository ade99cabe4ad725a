import { format } from 'date-fns/format';

/** Returns `Sat 6 Mar 2027` in the device's time zone. */
export function formatDate(timeMs: number): string {
  return format(timeMs, 'EEE d MMM yyyy');
}

/** Returns `14:05` in the device's time zone. */
export function formatTimeOfDay(timeMs: number): string {
  return format(timeMs, 'HH:mm');
}

/** Returns `Sat 6 Mar 2027 · 14:00–15:49`, with the end's day if it differs. */
export function formatTimeRange(startMs: number, endMs: number): string {
  const start = `${formatDate(startMs)} · ${formatTimeOfDay(startMs)}`;
  return formatDate(startMs) === formatDate(endMs)
    ? `${start}–${formatTimeOfDay(endMs)}`
    : `${start} to ${format(endMs, 'EEE d MMM')}, ${formatTimeOfDay(endMs)}`;
}
