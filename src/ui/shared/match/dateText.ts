import { format } from 'date-fns/format';

/** Returns `Sat 6 Mar 2027` in the device's time zone. */
export function formatDate(time: string | number): string {
  return format(time, 'EEE d MMM yyyy');
}

/** Returns `14:05` in the device's time zone. */
export function formatTimeOfDay(time: string | number): string {
  return format(time, 'HH:mm');
}
