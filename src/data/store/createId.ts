/**
 * Returns an id that is unique on this device. The time prefix keeps new rows
 * at the end of each index.
 */
export function createId(nowMs: number): string {
  return `${nowMs.toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
}
