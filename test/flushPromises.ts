import { setImmediate } from 'node:timers/promises';

/** Resolves once every pending promise callback has run. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}
